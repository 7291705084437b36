import { logDays, type LogDay, type Meal } from '@health-trends/core/meals';
import { MINUTE_MS } from '@health-trends/core/time';
import { deleteDraft } from '@/data/mealDrafts.repo';
import { latestMealDates, mealsSince, purgeMeals, putMeal, setDeletedAt } from '@/data/meals.repo';
import { latestFoodElsewhere } from '@/data/mealsElsewhere.repo';
import { countStrandedMeals } from '@/data/mealsHealth.repo';
import type { Context } from './context';

/** Well past the time for which Undo is on offer. */
const UNDO_SPAN_MS = MINUTE_MS;

export interface MealLog {
  /** Newest first. */
  days: LogDay[];
  hasOlderDays: boolean;
  /** Deleted meals that are still in Health. */
  strandedMeals: number;
}

/** Reads the newest days with any food through an index, so its cost does not grow with the log. */
export const readLog = ({ db }: Pick<Context, 'db'>, dayCount: number): Promise<MealLog> =>
  db.read(async (sql) => {
    const elsewhere = await latestFoodElsewhere(sql, dayCount + 1);
    const mealDates = await latestMealDates(sql, dayCount + 1);
    const dates = [...new Set([...mealDates, ...elsewhere.map(({ date }) => date)])].sort();
    const [first = ''] = dates.slice(-dayCount);
    return {
      days: logDays(
        await mealsSince(sql, first),
        elsewhere.filter(({ date }) => date >= first),
      ),
      hasOlderDays: dates.length > dayCount,
      strandedMeals: await countStrandedMeals(sql),
    };
  });

/** The meal, its intent for Health and the end of its draft are one transaction. */
export const storeMeal = ({ db }: Context, meal: Meal): Promise<void> =>
  db.write(async (sql) => {
    await putMeal(sql, meal);
    await deleteDraft(sql, meal.id);
  });

export const removeMeal = ({ db, devices }: Context, id: string): Promise<void> =>
  db.write((sql) => setDeletedAt(sql, id, devices.clock.now()));

export const restoreMeal = ({ db }: Context, id: string): Promise<void> =>
  db.write((sql) => setDeletedAt(sql, id, null));

/** The photos go before the commit, so a kill leaves rows to purge again and no photo without a row. */
export const purgeDeletedMeals = ({ db, devices }: Context): Promise<void> =>
  db.write(async (sql) => {
    for (const photo of await purgeMeals(sql, devices.clock.now() - UNDO_SPAN_MS))
      await devices.files.remove(photo);
  });
