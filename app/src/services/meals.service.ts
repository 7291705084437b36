import type { KeptEstimate } from '@health-trends/core/learning';
import {
  logDays,
  type DayElsewhere,
  type EarlierMeal,
  type LogDay,
  type LoggedMeal,
  type Meal,
  type OwnFood,
} from '@health-trends/core/meals';
import { MINUTE_MS, type LocalDate } from '@health-trends/core/time';
import { deleteDraft } from '@/data/mealDrafts.repo';
import { deleteEdit } from '@/data/mealEdits.repo';
import { putMemory, rememberedMeals } from '@/data/mealMemories.repo';
import {
  latestMealDates,
  mealsSince,
  purgeMeals,
  putMeal,
  setDeletedAt,
  setMealAsset,
} from '@/data/meals.repo';
import {
  countHeldBackMeals,
  countStrandedMeals,
  keepHeldBackLocal,
  markForHealth,
} from '@/data/mealsHealth.repo';
import { putOwnFood } from '@/data/ownFoods.repo';
import type { Context } from './context';

/** Well past the time for which Undo is on offer. */
const UNDO_SPAN_MS = MINUTE_MS;

const MOST_REMEMBERED = 5000;

export interface MealLog {
  /** Newest first. */
  days: LogDay[];
  hasOlderDays: boolean;
  /** Deleted meals that are still in Health. */
  strandedMeals: number;
  heldBackMeals: number;
  /** Among the days that were read. */
  unreadableMeals: number;
}

/** Reads the newest days with any food through an index, so its cost does not grow with the log. */
export const readLog = (
  { db }: Pick<Context, 'db'>,
  dayCount: number,
  elsewhere: readonly DayElsewhere[] = [],
): Promise<MealLog> =>
  db.read(async (sql) => {
    const mealDates = await latestMealDates(sql, dayCount + 1);
    const dates = [...new Set([...mealDates, ...elsewhere.map(({ date }) => date)])].sort();
    const [first = ''] = dates.slice(-dayCount);
    const meals = await mealsSince(sql, first);
    return {
      days: logDays(
        meals,
        elsewhere.filter(({ date }) => date >= first),
      ),
      hasOlderDays: dates.length > dayCount,
      strandedMeals: await countStrandedMeals(sql),
      heldBackMeals: await countHeldBackMeals(sql),
      unreadableMeals: meals.filter((meal) => 'isUnreadable' in meal).length,
    };
  });

export const readMealsOn = async ({ db }: Context, date: LocalDate): Promise<LoggedMeal[]> =>
  logDays(await db.read((sql) => mealsSince(sql, date, date)), [])[0]?.meals ?? [];

export const readEarlierMeals = ({ db }: Context): Promise<EarlierMeal[]> =>
  db.read((sql) => rememberedMeals(sql, MOST_REMEMBERED));

export interface KeptWithMeal {
  ownFoods?: readonly OwnFood[];
  /** What its photo was estimated as, to learn from. */
  estimate?: KeptEstimate;
}

/** The meal, its intent for Health, all that is kept with it and the end of its draft are one transaction. */
export const storeMeal = (
  { db, devices }: Context,
  meal: Meal,
  { ownFoods = [], estimate }: KeptWithMeal = {},
): Promise<void> =>
  db.write(async (sql) => {
    await putMeal(sql, meal, !meal.isForHealth && devices.health.writableNutrients().length === 0);
    for (const own of ownFoods) await putOwnFood(sql, own);
    await deleteEdit(sql, meal.id);
    const draft = await deleteDraft(sql, meal.id);
    if (draft?.assetId) await setMealAsset(sql, meal.id, draft.assetId);
    if (draft && estimate) await putMemory(sql, meal.id, draft.analysis?.fingerprint, estimate);
  });

/** Null stands for every meal that was held back. */
export const sendToHealth = ({ db }: Context, id: string | null): Promise<void> =>
  db.write((sql) => markForHealth(sql, id));

export const keepLocal = ({ db }: Context): Promise<void> => db.write(keepHeldBackLocal);

export const removeMeal = ({ db, devices }: Context, id: string): Promise<void> =>
  db.write(async (sql) => {
    await setDeletedAt(sql, id, devices.clock.now());
    await deleteEdit(sql, id);
  });

export const restoreMeal = ({ db }: Context, id: string): Promise<void> =>
  db.write((sql) => setDeletedAt(sql, id, null));

/** The photos go before the commit, so a kill leaves rows to purge again and no photo without a row. */
export const purgeDeletedMeals = ({ db, devices }: Context): Promise<void> =>
  db.write(async (sql) => {
    for (const photo of await purgeMeals(sql, devices.clock.now() - UNDO_SPAN_MS))
      await devices.files.remove(photo);
  });
