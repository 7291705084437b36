import type { Nutrition } from '../model';
import type { LocalDate } from '../time';
import type { LoggedMeal } from './meal';
import { asShown, nutritionOf, perNutrient, totalsOf } from './totals';

export interface LogDay {
  date: LocalDate;
  meals: LoggedMeal[];
  /** What other apps have put in Health for this date. */
  elsewhere: Nutrition | null;
  totals: Nutrition;
}

/** Groups meals by the date on which they were eaten, newest date first. Meals keep their order. */
export function logDays(
  meals: readonly LoggedMeal[],
  elsewhere: readonly (Nutrition & { date: LocalDate })[],
): LogDay[] {
  const byDate = new Map<LocalDate, Omit<LogDay, 'totals'>>();
  for (const food of elsewhere) {
    const shown = perNutrient((nutrient) => asShown(nutrient, food[nutrient]));
    byDate.set(food.date, { date: food.date, meals: [], elsewhere: shown });
  }
  for (const meal of meals) {
    const day = byDate.get(meal.date) ?? { date: meal.date, meals: [], elsewhere: null };
    day.meals.push(meal);
    byDate.set(meal.date, day);
  }
  return [...byDate.values()]
    .map((day) => ({
      ...day,
      totals: totalsOf([...day.meals.map(nutritionOf), ...(day.elsewhere ? [day.elsewhere] : [])]),
    }))
    .sort((a, b) => (a.date < b.date ? 1 : -1));
}
