import type { DailyMetrics } from '../model';
import { sourceFields } from './daySources';
import { foodFields } from './foodFields';
import { groupBy } from './groupBy';
import { countWorkouts, workoutFields } from './workouts';

/** What the user has taken out of Health's days. */
export interface Choices {
  /** By `DayWorkout.id`. */
  leftOutWorkouts: ReadonlySet<string>;
  /** By `AppFood.app`. */
  mutedFoodApps: ReadonlySet<string>;
}

const changed = (day: DailyMetrics, fields: Partial<DailyMetrics>): DailyMetrics => {
  const next = { ...day, ...fields };
  return { ...next, ...sourceFields(next, day.sourcesByGroup) };
};

/** All days' workouts are counted again together, since one may have covered another past midnight. */
function withoutWorkouts(days: readonly DailyMetrics[], ids: ReadonlySet<string>): readonly DailyMetrics[] {
  if (ids.size === 0) return days;
  const all = days.flatMap((day) => day.workouts.map((one) => ({ ...one, isLeftOut: ids.has(one.id) })));
  const dateOf = new Map(days.flatMap((day) => day.workouts.map(({ id }) => [id, day.date] as const)));
  const byDate = groupBy(countWorkouts(all), ({ id }) => dateOf.get(id));
  return days.map((day) => {
    const workouts = byDate.get(day.date) ?? [];
    const isSame = workouts.every(
      (one, index) => !one.isLeftOut && one.countedMinutes === day.workouts[index]?.countedMinutes,
    );
    return isSame ? day : changed(day, workoutFields(workouts));
  });
}

function withoutApps(day: DailyMetrics, apps: ReadonlySet<string>): DailyMetrics {
  if (!day.foodByApp.some(({ app }) => apps.has(app))) return day;
  return changed(day, foodFields(day.foodByApp.map((food) => ({ ...food, isMuted: apps.has(food.app) }))));
}

/** Health's days as the user wants them counted. Apply it before `withLoggedMeals`. */
export const withChoices = (days: readonly DailyMetrics[], choices: Choices): DailyMetrics[] =>
  withoutWorkouts(days, choices.leftOutWorkouts).map((day) => withoutApps(day, choices.mutedFoodApps));
