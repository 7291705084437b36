import { MAX_DECIMALS } from '@health-trends/core/fields';
import { WEIGHT_RULES, fromGrams, type MealTime } from '@health-trends/core/meals';
import type { MealType, Nutrient, Units } from '@health-trends/core/model';
import type { LocalDate } from '@health-trends/core/time';
import { formatDay, formatTime } from './dates';
import { countOf, formatNumber } from './numbers';

export const MEAL_TYPE_NAMES: Record<MealType, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export const NUTRIENT_NAMES: Record<Nutrient, string> = {
  kcal: 'Calories',
  protein: 'Protein',
  carbs: 'Carbs',
  fat: 'Fat',
};

/** With every decimal that is stored and no others, so that a total is the sum of what is shown. */
export const formatFigure = (value: number): string =>
  formatNumber(value, MAX_DECIMALS).replace(/\.?0+$/, '');

export const formatKcal = (kcal: number): string => `${formatFigure(kcal)}\u00a0kcal`;

export const formatWeight = (grams: number, units: Units): string =>
  `${formatFigure(fromGrams(grams, units))}\u00a0${WEIGHT_RULES[units].unit}`;

/** "Today, 07:42", on the clock of the place where it was eaten. */
export const formatMealTime = ({ date, minute }: MealTime, today: LocalDate): string =>
  `${formatDay(date, today)}, ${formatTime(minute)}`;

export const describeInbox = (waiting: number): string =>
  waiting > 0 ? `${countOf(waiting, 'photo')} waiting` : 'Nothing waiting';
