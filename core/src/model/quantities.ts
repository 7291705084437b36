/**
 * How a quantity's samples become a day's value. A `total` is summed as Health sums it, and of a `latest`
 * the date's last sample counts: both need no code beyond their entry here. The others have rules in `days`.
 */
type DailyRule = 'total' | 'latest' | 'heart' | 'food';

interface Quantity {
  healthId: `HKQuantityTypeIdentifier${string}`;
  /** As HealthKit spells it. Every sample is converted to it. */
  unit: string;
  daily: DailyRule;
}

/** Every quantity read from Health. The readers, the stored day and the charts' metrics all follow from this. */
export const QUANTITIES = {
  steps: { healthId: 'HKQuantityTypeIdentifierStepCount', unit: 'count', daily: 'total' },
  activeKcal: { healthId: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal', daily: 'total' },
  restingHr: { healthId: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min', daily: 'heart' },
  hrv: { healthId: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms', daily: 'heart' },
  vo2max: { healthId: 'HKQuantityTypeIdentifierVO2Max', unit: 'ml/(kg*min)', daily: 'latest' },
  kcal: { healthId: 'HKQuantityTypeIdentifierDietaryEnergyConsumed', unit: 'kcal', daily: 'food' },
  protein: { healthId: 'HKQuantityTypeIdentifierDietaryProtein', unit: 'g', daily: 'food' },
  carbs: { healthId: 'HKQuantityTypeIdentifierDietaryCarbohydrates', unit: 'g', daily: 'food' },
  fat: { healthId: 'HKQuantityTypeIdentifierDietaryFatTotal', unit: 'g', daily: 'food' },
} as const satisfies Record<string, Quantity>;

export type QuantityId = keyof typeof QUANTITIES;

type IdsWith<Rule extends DailyRule> = {
  [Id in QuantityId]: (typeof QUANTITIES)[Id]['daily'] extends Rule ? Id : never;
}[QuantityId];

export const QUANTITY_IDS = Object.keys(QUANTITIES) as QuantityId[];

const idsWith = <Rule extends DailyRule>(...rules: Rule[]) =>
  QUANTITY_IDS.filter((id): id is IdsWith<Rule> => rules.some((rule) => rule === QUANTITIES[id].daily));

export const TOTAL_IDS = idsWith('total');
export type TotalId = (typeof TOTAL_IDS)[number];

export const LATEST_IDS = idsWith('latest');

/** Vital signs, of which a 0 is a failed measurement. */
export const VITAL_IDS = idsWith('heart', 'latest');
export type VitalId = (typeof VITAL_IDS)[number];

/** The quantities that are a day's field, and a metric, under their own ID. */
export const PLAIN_IDS = idsWith('total', 'latest');
export type PlainId = (typeof PLAIN_IDS)[number];

export function recordOf<Key extends string, Value>(keys: readonly Key[], valueOf: (key: Key) => Value) {
  const record = {} as Record<Key, Value>;
  for (const key of keys) record[key] = valueOf(key);
  return record;
}
