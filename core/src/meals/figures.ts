import { parseNumber, type NumberRule } from '../fields';
import { ITEM_LIMITS, type Nutrient, type Nutrition } from '../model';
import { roundTo, sum } from '../numbers';
import { MACROS, asShown, perNutrient } from './totals';

export const ENERGY_UNITS = ['kcal', 'kJ'] as const;
export type EnergyUnit = (typeof ENERGY_UNITS)[number];

const KJ_PER_KCAL = 4.184;

/** Energy and macros as their fields hold them, which may be half typed. `kcal` is in `energyUnit`. */
export interface FigureFields extends Record<Nutrient, string> {
  energyUnit: EnergyUnit;
}

const isInKj = (nutrient: Nutrient, energyUnit: EnergyUnit) => nutrient === 'kcal' && energyUnit === 'kJ';

export const figureRule = (nutrient: Nutrient, energyUnit: EnergyUnit): NumberRule => ({
  max: Math.floor(ITEM_LIMITS[nutrient] * (isInKj(nutrient, energyUnit) ? KJ_PER_KCAL : 1)),
  unit: nutrient === 'kcal' ? energyUnit : 'g',
});

/** Unrounded. A field that holds no number counts as 0. */
export const exactFiguresOf = (fields: FigureFields): Nutrition =>
  perNutrient((nutrient) => {
    const { value = 0 } = parseNumber(fields[nutrient], { max: Infinity });
    return isInKj(nutrient, fields.energyUnit) ? value / KJ_PER_KCAL : value;
  });

/** What the fields add to the totals, and what is stored. */
export function figuresOf(fields: FigureFields): Nutrition {
  const figures = exactFiguresOf(fields);
  return fields.energyUnit === 'kJ' ? { ...figures, kcal: asShown('kcal', figures.kcal) } : figures;
}

/** A figure that was worked out, as its field shows it. */
export const figureText = (nutrient: Nutrient, value: number, energyUnit: EnergyUnit): string =>
  String(isInKj(nutrient, energyUnit) ? roundTo(value * KJ_PER_KCAL, 0) : asShown(nutrient, value));

/** The energy field's text in another unit. What is no number stays as it is. */
export const energyIn = (fields: FigureFields, energyUnit: EnergyUnit): string =>
  figureErrors(fields).kcal ? fields.kcal : figureText('kcal', exactFiguresOf(fields).kcal, energyUnit);

export function figureErrors(fields: FigureFields): Partial<Record<Nutrient, string>> {
  return perNutrient(
    (nutrient) => parseNumber(fields[nutrient], figureRule(nutrient, fields.energyUnit)).error,
  );
}

/** Pure fat has 9 kcal a gram, and British tables count 105 g of carbohydrate in 100 g of sugar. */
const MOST_PER_GRAM = { kcal: 9.2, macros: 1.1 };
/** Labels and tables round small amounts. */
const ROUNDING = { kcal: 5, macros: 1 };

/** Why no food of this weight can have these figures, if none can. */
export function whyImpossible(figures: Nutrition, grams: number): string | undefined {
  if (sum(MACROS.map((macro) => figures[macro])) > grams * MOST_PER_GRAM.macros + ROUNDING.macros)
    return 'Protein, carbs and fat weigh more than the food itself';
  if (figures.kcal > grams * MOST_PER_GRAM.kcal + ROUNDING.kcal)
    return 'No food of this weight has so many calories';
  return undefined;
}
