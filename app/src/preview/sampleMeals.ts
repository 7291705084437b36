import type { Food } from '@health-trends/core/foods';
import { mealOf, mealTimeAt, mealTypeAt, usualItemOf, type Meal } from '@health-trends/core/meals';
import { addDays } from '@health-trends/core/time';
import { putMeal } from '@/data/meals.repo';
import { loadCatalogue } from '@/device/foods/loadCatalogue';
import { useClock } from '@/stores/clock.store';
import { reloadLoggedMeals } from '@/stores/health.store';
import { loadMeals } from '@/stores/meals.store';
import { context } from '@/stores/runtime';
import { whenLaunched } from './phone';

const MENU = [
  { hour: 19, groups: ['main', 'side', 'vegetable'] },
  { hour: 13, groups: ['main', 'salad'] },
  { hour: 8, groups: ['breakfast', 'fruit'] },
];

function mealsOfDay(daysAgo: number, byGroup: ReadonlyMap<string, Food[]>): Meal[] {
  const { now, today, calendar } = useClock.getState();
  return MENU.map(({ hour, groups }) => {
    const time = mealTimeAt(calendar.instantAt(addDays(today, -daysAgo), hour * 60), calendar);
    const items = groups
      .map((group) => byGroup.get(group) ?? [])
      .flatMap((foods) => foods[(daysAgo * 7 + hour) % foods.length] ?? [])
      .map(usualItemOf);
    return mealOf(
      { id: `sample ${time.takenAt}`, photoUri: null, origin: 'manual', aiConfidence: null },
      { name: '', note: '', mealType: mealTypeAt(time.minute), time, items, isForHealth: false },
      now,
    );
  });
}

/** Logs made-up meals, three a day back from yesterday. Doing it again adds no second copy. */
export async function loadSampleMeals(count: number): Promise<void> {
  await whenLaunched();
  const foods = (await loadCatalogue()).plainFoods();
  const byGroup = new Map(
    MENU.flatMap(({ groups }) => groups).map((name) => [name, foods.filter(({ group }) => group === name)]),
  );
  const days = Array.from({ length: Math.ceil(count / MENU.length) }, (_, index) =>
    mealsOfDay(index + 1, byGroup),
  );
  await context().db.write(async (sql) => {
    for (const meal of days.flat().slice(0, count)) await putMeal(sql, meal);
    // None is meant for Health, so there is nothing to replay.
    await sql.runAsync(
      `UPDATE meals SET isHealthPending = 0 WHERE id LIKE 'sample %' AND healthNutrients = '[]'`,
    );
  });
  await Promise.all([loadMeals(), reloadLoggedMeals()]);
}
