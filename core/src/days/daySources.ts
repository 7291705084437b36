import type { DailyMetrics, Tracker } from '../model';
import { distinctSources, sourceOfTracker, sourcesOf } from './sources';

type SourceFields = Pick<DailyMetrics, 'sources' | 'sourcesByGroup'>;

const kindsOf = (tracker: Tracker | null | undefined) => (tracker ? [sourceOfTracker(tracker).source] : []);

/** A day's source fields. `plain` has the sources of the quantities that the day's own fields do not tell. */
export function sourceFields(
  day: Omit<DailyMetrics, keyof SourceFields>,
  plain: DailyMetrics['sourcesByGroup'],
): SourceFields {
  const groups = Object.entries({
    ...plain,
    restingHr: kindsOf(day.restingHrTracker),
    hrv: kindsOf(day.hrvTracker),
    sleep: kindsOf(day.night?.tracker),
    workouts: sourcesOf(day.workouts.filter((workout) => workout.countedMinutes > 0)),
    diet: distinctSources(day.foodByApp.flatMap((food) => (food.isMuted ? [] : food.sources))),
  }).filter(([, kinds]) => kinds.length > 0);
  return {
    sources: distinctSources(groups.flatMap(([, kinds]) => kinds)),
    sourcesByGroup: Object.fromEntries(groups),
  };
}
