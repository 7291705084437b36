import type { Nutrition } from '../model';
import type { LocalDate } from '../time';
import type { LoggedMeal, UnreadableMeal } from './meal';
import { asShown, nutritionOf, perNutrient, totalsOf } from './totals';

export interface LogDay {
  date: LocalDate;
  meals: LoggedMeal[];
  unreadable: UnreadableMeal[];
  /** What other apps have put in Health for this date. */
  elsewhere: Nutrition | null;
  totals: Nutrition;
}

/** Groups meals by the date on which they were eaten, newest date first. Meals keep their order. */
export function logDays(
  meals: readonly (LoggedMeal | UnreadableMeal)[],
  elsewhere: readonly (Nutrition & { date: LocalDate })[],
): LogDay[] {
  const byDate = new Map<LocalDate, Omit<LogDay, 'totals'>>();
  for (const food of elsewhere) {
    const shown = perNutrient((nutrient) => asShown(nutrient, food[nutrient]));
    byDate.set(food.date, { date: food.date, meals: [], unreadable: [], elsewhere: shown });
  }
  for (const meal of meals) {
    if (meal.date === null) continue;
    const day = byDate.get(meal.date) ?? { date: meal.date, meals: [], unreadable: [], elsewhere: null };
    if ('isUnreadable' in meal) day.unreadable.push(meal);
    else day.meals.push(meal);
    byDate.set(meal.date, day);
  }
  return [...byDate.values()]
    .map((day) => ({
      ...day,
      totals: totalsOf([...[...day.meals, ...day.unreadable].map(nutritionOf), ...(day.elsewhere ? [day.elsewhere] : [])]),
    }))
    .sort((a, b) => (a.date < b.date ? 1 : -1));
}
