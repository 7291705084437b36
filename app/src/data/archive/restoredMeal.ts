import type { Row } from '@health-trends/core/archive';
import { NUTRIENTS } from '@health-trends/core/model';

/** What the phone knows of Health's samples for a meal that it has already. */
export interface HealthTrace {
  healthVersion: number;
  healthNutrients: string;
}

const NONE = '[]';

/**
 * Gives a saved meal the state that fits this phone's Health, to which iCloud may or may not have brought its
 * samples. A restore adds no meal to Health. One that is there with other figures is replaced, by its ID.
 */
export function restoredMeal(saved: Row, isInHealth: boolean, own: HealthTrace | undefined): Row {
  const mayHold = [saved.healthNutrients, own?.healthNutrients].find((held) => held && held !== NONE);
  const healthVersion = Math.max(Number(saved.healthVersion), own ? own.healthVersion + 1 : 0);
  if (!isInHealth) {
    return {
      ...saved,
      isForHealth: 0,
      isHeldBack: saved.isForHealth || saved.isHeldBack ? 1 : 0,
      isHealthPending: 0,
      healthSync: 'local',
      healthSampleIds: NONE,
      // Should the samples arrive later, saving or deleting the meal still removes them first.
      healthNutrients: mayHold ?? NONE,
      healthVersion,
    };
  }
  const isInStep = !own && saved.healthSync === 'saved' && !saved.isHealthPending;
  if (isInStep) return saved;
  return {
    ...saved,
    isForHealth: 1,
    isHeldBack: 0,
    isHealthPending: 1,
    healthSync: 'local',
    healthNutrients: mayHold ?? JSON.stringify(NUTRIENTS),
    healthVersion,
  };
}
