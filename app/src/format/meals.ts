import { MAX_DECIMALS } from '@health-trends/core/fields';
import { unitNameFor, withoutState } from '@health-trends/core/foods';
import {
  WEIGHT_UNITS,
  fromGrams,
  isWeightUnit,
  type Estimate,
  type MealTime,
  type OwnFood,
} from '@health-trends/core/meals';
import type { FoodItem, MealType, Nutrient, Units } from '@health-trends/core/model';
import { roundTo } from '@health-trends/core/numbers';
import { daysBetween, type LocalDate } from '@health-trends/core/time';
import { formatDate, formatDay, formatOnDay, formatTime } from './dates';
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

export const OWN_KIND_NAMES: Record<OwnFood['kind'], string> = {
  food: 'Food',
  recipe: 'Recipe',
  meal: 'Favourite',
};

export const NOTE_HINTS: Record<Units, string> = {
  metric: 'Such as: half, or 200 g salmon',
  imperial: 'Such as: half, or 6 oz salmon',
};

/** With every decimal that is stored and no others, so that a total is the sum of what is shown. */
export const formatFigure = (value: number): string =>
  formatNumber(value, MAX_DECIMALS).replace(/\.?0+$/, '');

export const formatKcal = (kcal: number): string => `${formatFigure(kcal)}\u00a0kcal`;

export const formatWeight = (grams: number, units: Units): string =>
  `${formatFigure(fromGrams(grams, WEIGHT_UNITS[units]))}\u00a0${WEIGHT_UNITS[units].name}`;

/** For a weight that is itself an estimate. */
export function formatRoughWeight(grams: number, units: Units): string {
  const count = fromGrams(grams, WEIGHT_UNITS[units]);
  return `${formatFigure(roundTo(count, count < 10 ? 1 : 0))}\u00a0${WEIGHT_UNITS[units].name}`;
}

/** A unit's name as it stands after this count: "slice" or "slices". */
export const formatUnit = (count: number, name: string): string => unitNameFor({ name, grams: 0 }, count);

/** Such as "2 slices" and "56 g", of which either may be unknown, or "3 foods". */
export function describeAmounts(items: readonly FoodItem[], units: Units): string[] {
  const [only] = items;
  if (!only || items.length > 1) return [countOf(items.length, 'food')];
  const { measure, grams } = only;
  const isCounted = measure && !isWeightUnit({ name: measure.unit });
  return [
    ...(isCounted ? [`${formatFigure(measure.count)}\u00a0${formatUnit(measure.count, measure.unit)}`] : []),
    ...(grams > 0 ? [formatWeight(grams, units)] : []),
  ];
}

export const quoted = (texts: readonly string[]): string => texts.map((text) => `“${text}”`).join(', ');

/** "Like your lunch on 3 May". */
export function describeBasis(basis: NonNullable<Estimate['basis']>, today: LocalDate): string {
  if (basis.kind === 'portions')
    return `Your usual portion of ${basis.foods.map((food) => withoutState(food).toLowerCase()).join(', ')}`;
  const { date, mealType } = basis.meal;
  const pattern = date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy';
  const when =
    Math.abs(daysBetween(date, today)) <= 1 ? formatOnDay(date, today) : `on ${formatDate(date, pattern)}`;
  return `${basis.kind === 'same' ? 'Like' : 'Adjusted from meals like'} your ${mealType} ${when}`;
}

/** "Today, 07:42", on the clock of the place where it was eaten. */
export const formatMealTime = ({ date, minute }: MealTime, today: LocalDate): string =>
  `${formatDay(date, today)}, ${formatTime(minute)}`;

export const describeInbox = (waiting: number): string =>
  waiting > 0 ? `${countOf(waiting, 'photo')} waiting` : 'Nothing waiting';
