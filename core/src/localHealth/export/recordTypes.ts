import type { SleepStage } from '../../model';
import type { QuantityType } from '../sampleSet';

/** How many of our unit one of the named unit is, or undefined for a unit that does not fit the type. */
type UnitFactor = (unit: string) => number | undefined;

function units(factors: Record<string, number>): UnitFactor {
  const known = new Map(Object.entries(factors));
  return (unit) => known.get(unit);
}

const KJ_PER_KCAL = 4.184;
const energy = units({ kcal: 1, Cal: 1, cal: 0.001, kJ: 1 / KJ_PER_KCAL, J: 0.001 / KJ_PER_KCAL });
const mass = units({ g: 1, mcg: 1e-6, mg: 0.001, kg: 1000, oz: 28.349523125, lb: 453.59237 });
/** Written as `mL/min·kg` or as `ml/(kg*min)`. */
const oxygenUptake: UnitFactor = (unit) => (/^ml\W+(min\W+kg|kg\W+min)\W*$/i.test(unit) ? 1 : undefined);

export const minutesPer = units({ min: 1, s: 1 / 60, sec: 1 / 60, hr: 60, h: 60 });

interface Quantity {
  type: QuantityType;
  factorOf: UnitFactor;
  /** A vital sign of 0 is a failed measurement. */
  isVital?: true;
}

const BY_NAME: Record<string, Quantity> = {
  StepCount: { type: 'steps', factorOf: units({ count: 1 }) },
  ActiveEnergyBurned: { type: 'activeKcal', factorOf: energy },
  RestingHeartRate: { type: 'restingHr', factorOf: units({ 'count/min': 1, 'count/s': 60 }), isVital: true },
  HeartRateVariabilitySDNN: { type: 'hrv', factorOf: units({ ms: 1, s: 1000 }), isVital: true },
  VO2Max: { type: 'vo2max', factorOf: oxygenUptake, isVital: true },
  DietaryEnergyConsumed: { type: 'kcal', factorOf: energy },
  DietaryProtein: { type: 'protein', factorOf: mass },
  DietaryCarbohydrates: { type: 'carbs', factorOf: mass },
  DietaryFatTotal: { type: 'fat', factorOf: mass },
};

export const QUANTITIES = new Map(
  Object.entries(BY_NAME).map(([name, quantity]) => [`HKQuantityTypeIdentifier${name}`, quantity]),
);

export const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
export const SLEEP_ANALYSIS = 'HKCategoryTypeIdentifierSleepAnalysis';

export const SLEEP_VALUES = new Map<string, SleepStage>([
  ['HKCategoryValueSleepAnalysisInBed', 'inBed'],
  ['HKCategoryValueSleepAnalysisAsleep', 'asleep'],
  ['HKCategoryValueSleepAnalysisAsleepUnspecified', 'asleep'],
  ['HKCategoryValueSleepAnalysisAwake', 'awake'],
  ['HKCategoryValueSleepAnalysisAsleepCore', 'core'],
  ['HKCategoryValueSleepAnalysisAsleepDeep', 'deep'],
  ['HKCategoryValueSleepAnalysisAsleepREM', 'rem'],
]);

export const isWantedType = (type: string): boolean => QUANTITIES.has(type) || type === SLEEP_ANALYSIS;
