import { nutritionOf } from '@health-trends/core/meals';
import { NUTRIENTS, type Nutrient } from '@health-trends/core/model';
import { runInQueue } from '@/data/runInQueue';
import {
  beginAttempt,
  endAttempt,
  heldNutrients,
  isHealthPending,
  mealForHealth,
  pendingMealIds,
  reopenPartialMeals,
  type AttemptOutcome,
  type HealthMeal,
} from '@/data/mealsHealth.repo';
import type { HealthDevice } from '@/device/health/health.types';
import type { Context } from './context';

interface Attempt {
  id: string;
  version: number;
  meal: HealthMeal | null;
  held: Nutrient[];
  wanted: Nutrient[];
}

const prepare = ({ db, devices }: Context, id: string): Promise<Attempt> =>
  db.write(async (sql) => {
    const meal = await mealForHealth(sql, id);
    const held = await heldNutrients(sql, id);
    const wanted = meal ? devices.health.writableNutrients() : [];
    const version = await beginAttempt(sql, id, [...new Set([...held, ...wanted])]);
    return { id, version, meal, held, wanted };
  });

/** Each nutrient has its own permission, so one that fails does not hold up the others. */
async function replay(
  health: HealthDevice,
  { id, version, meal, held, wanted }: Attempt,
): Promise<AttemptOutcome> {
  const healthSampleIds: string[] = [];
  const failed: Nutrient[] = [];
  for (const nutrient of NUTRIENTS) {
    try {
      if (held.includes(nutrient)) await health.deleteNutrient(id, nutrient);
      if (!meal || !wanted.includes(nutrient)) continue;
      const value = nutritionOf(meal)[nutrient];
      const { name: mealName, takenAt } = meal;
      healthSampleIds.push(
        await health.saveNutrient({ entryId: id, mealName, nutrient, value, takenAt, version }),
      );
    } catch {
      failed.push(nutrient);
    }
  }
  const hasFailed = failed.length > 0 || (meal !== null && wanted.length === 0);
  return {
    healthSync: hasFailed ? 'failed' : meal ? 'saved' : 'local',
    healthSampleIds,
    held: [...new Set([...wanted, ...failed])],
  };
}

/** Makes Health match every meal with a stored intent, and tells whether it now does. Safe to stop at any step. */
export const writeBack = (context: Context): Promise<boolean> =>
  // Two replays of one meal must not interleave, or one's write could follow the other's delete.
  runInQueue(context.db, async () => {
    await context.db.write((sql) => reopenPartialMeals(sql, context.devices.health.writableNutrients()));
    let isInStep = true;
    for (const id of await context.db.read(pendingMealIds)) {
      const attempt = await prepare(context, id);
      const outcome = await replay(context.devices.health, attempt);
      await context.db.write((sql) => endAttempt(sql, id, attempt.version, outcome));
      isInStep &&= outcome.healthSync !== 'failed';
    }
    return isInStep;
  });

/** Waits for the replays under way, and tells whether Health still differs from this meal. */
export const isLeftPending = ({ db }: Context, id: string): Promise<boolean> =>
  runInQueue(db, () => db.read((sql) => isHealthPending(sql, id)));
