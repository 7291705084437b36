import type { HrvTiming, Tracker } from '../model';
import { BaselineWindow, type HeartMetric } from './baselineWindow';
import type { Comparison } from './types';

type NextComparison = (
  value: number | null,
  tracker: Tracker | null,
  timing: HrvTiming | null,
  isSick: boolean,
) => Comparison;

interface Kind {
  tracker: Tracker | null;
  timing: HrvTiming | null;
  window: BaselineWindow;
}

/** Returns a function to call once for each consecutive day. It compares a reading with its like among the 28 before. */
export function baselineTracker(metric: HeartMetric): NextComparison {
  const kinds: Kind[] = [];
  let day = 0;
  let latest: Kind = { tracker: null, timing: null, window: new BaselineWindow(metric) };
  kinds.push(latest);

  function windowFor(tracker: Tracker | null, timing: HrvTiming | null): BaselineWindow {
    if (latest.tracker === tracker && latest.timing === timing) return latest.window;
    const known = kinds.find((kind) => kind.tracker === tracker && kind.timing === timing);
    latest = known ?? { tracker, timing, window: new BaselineWindow(metric) };
    if (!known) kinds.push(latest);
    return latest.window;
  }

  function fullest(): BaselineWindow {
    for (const { window } of kinds) window.moveTo(day);
    return kinds.reduce((a, b) => (b.window.size > a.window.size ? b : a)).window;
  }

  return (value, tracker, timing, isSick) => {
    day++;
    // Without a reading, the usual that is shown is the kind that the user has most of.
    const window = value === null ? fullest() : windowFor(tracker, timing);
    window.moveTo(day);
    const comparison = window.compare(value);
    if (value !== null && !isSick) window.add(day, value);
    return comparison;
  };
}
