import { QUANTITIES, QUANTITY_IDS, VITAL_IDS, type SleepStage } from '../../model';

/** How many of our unit one of the named unit is, or undefined for a unit that does not fit the type. */
type UnitFactor = (unit: string) => number | undefined;

function units(factors: Record<string, number>): UnitFactor {
  const known = new Map(Object.entries(factors));
  return (unit) => known.get(unit);
}

const KJ_PER_KCAL = 4.184;

/** The other units that an export can use, by the unit that we keep. */
const CONVERSIONS: Partial<Record<string, UnitFactor>> = {
  kcal: units({ kcal: 1, Cal: 1, cal: 0.001, kJ: 1 / KJ_PER_KCAL, J: 0.001 / KJ_PER_KCAL }),
  g: units({ g: 1, mcg: 1e-6, mg: 0.001, kg: 1000, oz: 28.349523125, lb: 453.59237 }),
  km: units({ km: 1, m: 0.001, mi: 1.609344, yd: 0.0009144, ft: 0.0003048 }),
  min: units({ min: 1, s: 1 / 60, sec: 1 / 60, hr: 60, h: 60 }),
  ms: units({ ms: 1, s: 1000 }),
  'count/min': units({ 'count/min': 1, 'count/s': 60 }),
  // Also written as `mL/min·kg`.
  'ml/(kg*min)': (unit) => (/^ml\W+(min\W+kg|kg\W+min)\W*$/i.test(unit) ? 1 : undefined),
};

export const factorTo = (unit: string): UnitFactor => CONVERSIONS[unit] ?? units({ [unit]: 1 });

/** By a record's `type`. */
export const RECORD_QUANTITIES = new Map(
  QUANTITY_IDS.map((id) => {
    const { healthId, unit } = QUANTITIES[id];
    const isVital = VITAL_IDS.some((vital) => vital === id);
    return [healthId as string, { id, factorOf: factorTo(unit), isVital }];
  }),
);

export const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
export const MINDFUL_SESSION = 'HKCategoryTypeIdentifierMindfulSession';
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

export const WANTED_TYPES = [...RECORD_QUANTITIES.keys(), SLEEP_ANALYSIS, MINDFUL_SESSION];
