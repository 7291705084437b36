import { rarerHrvTiming } from '../days';
import { isKnown, quantile } from '../numbers';
import { METRICS, type MetricId, type ScoredDay } from '../scores';
import { daysBetween, type LocalDate } from '../time';
import { FULL_LOG } from './rules';

/** One value for each of a run of consecutive dates. Null is a gap. */
export type Column = readonly (number | null)[];

/** One entry for each of a run of consecutive dates, of which some may lie outside the history. */
export type Run = readonly (ScoredDay | undefined)[];

/** The `length` dates that end on `last`, from the result of `scoreDays`. */
export function runEnding(days: readonly ScoredDay[], last: LocalDate, length: number): Run {
  const start = days[0] ? daysBetween(days[0].date, last) + 1 - length : 0;
  return Array.from({ length }, (_, index) => days[start + index]);
}

export const columnOf = (run: Run, read: (day: ScoredDay) => number | null): Column =>
  run.map((day) => (day ? read(day) : null));

export const knownIn = (column: Column): number[] => column.filter(isKnown);

/** Blanks the days whose food log looks unfinished: a forgotten dinner is not a small appetite. */
export function fullyLogged(run: Run): Run {
  const logged = knownIn(columnOf(run, (day) => day.metrics.dietKcal));
  const least = Math.max(FULL_LOG.minKcal, FULL_LOG.minShare * (quantile(logged, 0.75) ?? 0));
  return run.map((day) => ((day?.metrics.dietKcal ?? 0) >= least ? day : undefined));
}

/** The commoner kind of HRV reading, less its artefacts. */
function likeHrv(run: Run): Run {
  const unlike = rarerHrvTiming(run.map((day) => day?.metrics.hrvTiming));
  return run.map((day) =>
    day?.metrics.hrvTiming === unlike || day?.hrv.status === 'artefact' ? undefined : day,
  );
}

/** A night that the tracker partly missed is not a short night. */
const wholeNights = (run: Run): Run => run.map((day) => (day?.metrics.isNightIncomplete ? undefined : day));

/** The days on which a metric can be compared with its other days. */
export function comparableDays(run: Run, metric: MetricId): Run {
  if (metric === 'hrv') return likeHrv(run);
  if (metric === 'sleepMinutes') return wholeNights(run);
  return METRICS[metric].groups.includes('diet') ? fullyLogged(run) : run;
}

export const comparable = (run: Run, metric: MetricId): Column =>
  columnOf(comparableDays(run, metric), METRICS[metric].read);

/** `comparable` for a run that ends today, where today's unfinished value is left out. */
export const finished = (run: Run, metric: MetricId): Column =>
  comparable(METRICS[metric].accrues ? [...run.slice(0, -1), undefined] : run, metric);

export const totalLoadOf = ({ load }: ScoredDay): number | null => load.day && load.day.total;
