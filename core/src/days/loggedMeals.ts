import { emptyDay, type DailyMetrics, type LoggedDay } from '../model';
import { distinctSources } from './sources';

const withLog = (day: DailyMetrics, log: LoggedDay): DailyMetrics => ({
  ...day,
  dietKcal: (day.dietKcal ?? 0) + log.kcal,
  protein: (day.protein ?? 0) + log.protein,
  carbs: (day.carbs ?? 0) + log.carbs,
  fat: (day.fat ?? 0) + log.fat,
  lastMealMinute: Math.max(day.lastMealMinute ?? 0, log.lastMealMinute),
  sources: distinctSources([...day.sources, 'manual']),
  sourcesByGroup: {
    ...day.sourcesByGroup,
    diet: distinctSources([...(day.sourcesByGroup.diet ?? []), 'manual']),
  },
});

/** Adds the meal log to other apps' food, in date order. A date with only logged meals has a `syncedAt` of 0. */
export function withLoggedMeals(days: readonly DailyMetrics[], logged: readonly LoggedDay[]): DailyMetrics[] {
  const byDate = new Map(days.map((day) => [day.date, day]));
  for (const log of logged) byDate.set(log.date, withLog(byDate.get(log.date) ?? emptyDay(log.date, 0), log));
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}
