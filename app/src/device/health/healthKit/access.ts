import { HEALTH_TYPES, NUTRIENTS, QUANTITIES, type HealthType } from '@health-trends/core/model';
import { AuthorizationRequestStatus } from '@kingstinct/react-native-healthkit/types';
import { KIT_QUANTITIES, MINDFUL, SLEEP, type HealthKit } from './library';

/** The food correlation is left out: asking for one fails the whole request. */
const NUTRIENT_IDS = NUTRIENTS.map((nutrient) => QUANTITIES[nutrient].healthId);

function identifiersOf(type: HealthType) {
  if (type === 'diet') return NUTRIENT_IDS;
  if (type === 'sleep') return [SLEEP] as const;
  if (type === 'mindful') return [MINDFUL] as const;
  if (type === 'workouts') return ['HKWorkoutTypeIdentifier'] as const;
  return [KIT_QUANTITIES[type].healthId];
}

export const accessTo = (types: readonly HealthType[]) => ({
  toRead: types.flatMap((type) => [...identifiersOf(type)]),
  toShare: types.includes('diet') ? NUTRIENT_IDS : [],
});

export async function isAsked(kit: HealthKit, ...types: HealthType[]): Promise<boolean> {
  if (!kit.isHealthDataAvailable()) return false;
  const status = await kit.getRequestStatusForAuthorization(accessTo(types));
  // Reading this as "not asked" would replace the cached days with empty ones.
  if (status === AuthorizationRequestStatus.unknown) throw new Error('Health did not answer.');
  return status === AuthorizationRequestStatus.unnecessary;
}

/** Health answers for a whole set at once, so where one type is new each is checked by itself. */
export async function askedTypes(kit: HealthKit): Promise<readonly HealthType[]> {
  if (await isAsked(kit, ...HEALTH_TYPES)) return HEALTH_TYPES;
  const answers = await Promise.all(HEALTH_TYPES.map((type) => isAsked(kit, type)));
  return HEALTH_TYPES.filter((_, index) => answers[index]);
}
