import type { AppFood, Nutrition } from '../model';
import type { LocalDate } from '../time';
import type { LoggedMeal, UnreadableMeal } from './meal';
import { asShown, nutritionOf, perNutrient, totalsOf } from './totals';

/** What one other app has put in Health for a date. */
export type FoodElsewhere = Nutrition & Pick<AppFood, 'app' | 'isMuted'>;

export interface DayElsewhere {
  date: LocalDate;
  foodByApp: readonly AppFood[];
}

export interface LogDay {
  date: LocalDate;
  meals: LoggedMeal[];
  unreadable: UnreadableMeal[];
  elsewhere: FoodElsewhere[];
  totals: Nutrition;
}

const shownFood = (food: AppFood): FoodElsewhere => ({
  app: food.app,
  isMuted: food.isMuted,
  ...perNutrient((nutrient) => asShown(nutrient, food[nutrient] ?? 0)),
});

/** Groups meals by the date on which they were eaten, newest date first. Meals keep their order. */
export function logDays(
  meals: readonly (LoggedMeal | UnreadableMeal)[],
  elsewhere: readonly DayElsewhere[],
): LogDay[] {
  const byDate = new Map<LocalDate, Omit<LogDay, 'totals'>>();
  function dayOn(date: LocalDate) {
    const day = byDate.get(date) ?? { date, meals: [], unreadable: [], elsewhere: [] };
    byDate.set(date, day);
    return day;
  }
  for (const { date, foodByApp } of elsewhere) dayOn(date).elsewhere = foodByApp.map(shownFood);
  for (const meal of meals) {
    if (!('isUnreadable' in meal)) dayOn(meal.date).meals.push(meal);
    else if (meal.date) dayOn(meal.date).unreadable.push(meal);
  }
  return [...byDate.values()]
    .map((day) => ({
      ...day,
      totals: totalsOf([
        ...[...day.meals, ...day.unreadable].map(nutritionOf),
        ...day.elsewhere.filter(({ isMuted }) => !isMuted),
      ]),
    }))
    .sort((a, b) => (a.date < b.date ? 1 : -1));
}
