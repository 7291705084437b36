import { PLAIN_IDS, type DailyMetrics } from '../model';

/** Whether Health or the meal log has anything for the date, even if only a nap or a workout's copy. */
export const hasData = (day: DailyMetrics): boolean =>
  day.sources.length + day.otherSleep.length + day.workouts.length + day.foodByApp.length > 0 ||
  PLAIN_IDS.some((id) => day[id] !== null);
