import type { WindowDays } from '../../model';
import { mean, sum } from '../../numbers';
import { dayLoadOf } from '../../scores';
import { daysBetween } from '../../time';
import { valuesOf, type Reading, type ReportFacts } from '../facts';
import type { Run } from './finding';

const MAX_DAYS: Record<WindowDays, number> = { 7: 3, 30: 5, 90: 7 };
/** Its days must carry this many times the load of the others. */
const MIN_FACTOR = 1.3;
const MIN_OTHER_DAYS = 2;

function dailyLoads({ days }: ReportFacts): Reading[] {
  return days.flatMap(({ date, steps = null, activeKcal = null, workoutMinutes, leftOut = [] }) => {
    const isLeftOut = (['steps', 'activeKcal', 'workoutMinutes'] as const).some((one) =>
      leftOut.includes(one),
    );
    const load = isLeftOut ? null : dayLoadOf({ steps, activeKcal, workoutMinutes: workoutMinutes ?? 0 });
    return load ? [{ date, value: load.total }] : [];
  });
}

/** The neighbouring days whose load is furthest above the window's average in all, if they stand out. */
export function hardestStretch(report: ReportFacts): Run | null {
  const loads = dailyLoads(report);
  const average = mean(valuesOf(loads)) ?? 0;
  const stretches = loads.flatMap((first, start) =>
    loads
      .slice(start)
      .filter((last) => daysBetween(first.date, last.date) < MAX_DAYS[report.windowDays])
      .map((last, extra) => {
        const readings = loads.slice(start, start + extra + 1);
        const excess = sum(valuesOf(readings)) - average * readings.length;
        return { first: first.date, last: last.date, readings, excess };
      }),
  );
  const [hardest] = stretches.sort((a, b) => b.excess - a.excess);
  if (!hardest) return null;

  const others = valuesOf(loads.filter((load) => !hardest.readings.includes(load)));
  const standsOut = (mean(valuesOf(hardest.readings)) ?? 0) > MIN_FACTOR * (mean(others) ?? 0);
  return standsOut && others.length >= MIN_OTHER_DAYS ? hardest : null;
}
