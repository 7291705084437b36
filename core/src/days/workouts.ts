import type { WorkoutSample } from '../model';
import { byStart, clusters, uncoveredShare, union, type Span } from './spans';

/**
 * Counts a workout that several apps recorded once. The longest comes first, and each of the others
 * keeps the share of its minutes that those before it do not cover. Full copies are dropped.
 */
export function withoutOverlaps(workouts: readonly WorkoutSample[]): WorkoutSample[] {
  return clusters(workouts).flatMap(({ members }) => {
    let cover: Span[] = [];
    return members
      .sort((a, b) => b.minutes - a.minutes || byStart(a, b) || a.end - b.end)
      .flatMap((workout) => {
        const share = uncoveredShare(workout, cover);
        cover = union([...cover, workout]);
        return share > 0 ? [{ ...workout, minutes: workout.minutes * share }] : [];
      });
  });
}
