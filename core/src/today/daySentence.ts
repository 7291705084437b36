import type { LoadLabel } from '../model';
import {
  isShortNight,
  recoveryBandOf,
  stressLevelOf,
  type RecoveryBand,
  type ScoredDay,
  type StressLevel,
} from '../scores';

/** How the screen writes figures, so that the sentence's match the cards'. */
export interface FigureFormats {
  duration(minutes: number): string;
  count(count: number, noun: string): string;
}

const RECOVERED: Record<RecoveryBand, string> = {
  high: 'Well recovered',
  moderate: 'Moderately recovered',
  low: 'Low on recovery',
};

const WEEKS: Record<LoadLabel, string> = {
  low: 'a lighter week than usual',
  optimal: 'a typical week',
  high: 'a heavier week than usual',
  'very high': 'a much heavier week than usual',
};

// The level, since the trend moves on most days. An ordinary or low level is not worth the words.
const STRESSED: Partial<Record<StressLevel, string>> = {
  above: 'stress above your usual',
  wellAbove: 'stress well above your usual',
};

function describeNight({ metrics, derived }: ScoredDay, formats: FigureFormats): string | null {
  if (metrics.sleepMinutes === null) return null;
  // What the tracker saw of such a night is not how long it was.
  if (metrics.isNightIncomplete) return 'a partly tracked night';
  const length = `${isShortNight(metrics) ? 'only ' : ''}${formats.duration(metrics.sleepMinutes)}`;
  return derived.recovery === null ? `you slept ${length}` : `${length} of sleep`;
}

function describeSteps(day: ScoredDay, isToday: boolean, formats: FigureFormats): string | null {
  if (day.metrics.steps === null) return null;
  const steps = formats.count(day.metrics.steps, 'step');
  if (isToday) return `${steps} so far`;
  return day.isUnfinished ? `${steps} by the last sync` : steps;
}

/** The most telling thing that is known: Recovery, else the night, else the steps. */
function opening(day: ScoredDay, isToday: boolean, formats: FigureFormats): string | null {
  const night = describeNight(day, formats);
  if (day.derived.recovery === null) return night ?? describeSteps(day, isToday, formats);
  const recovered = RECOVERED[recoveryBandOf(day.derived.recovery)];
  return night ? `${recovered} after ${night}` : recovered;
}

/** One sentence that joins a day's Recovery, sleep, load and stress. It describes, and says nothing of what is unknown. */
export function daySentence(day: ScoredDay, isToday: boolean, formats: FigureFormats): string {
  const { label } = day.shownLoad;
  const { recovery, stressIndex } = day.derived;
  const lead = opening(day, isToday, formats);
  const week = label && WEEKS[label];
  const stress = stressIndex === null ? undefined : STRESSED[stressLevelOf(stressIndex)];
  // The index spans three days, so it can still be high on the first good morning.
  const link = recovery !== null && recoveryBandOf(recovery) === 'high' ? 'despite recent' : 'with';
  const sentence = [lead, week && (lead ? `in ${week}` : week), stress && `${link} ${stress}`]
    .filter(Boolean)
    .join(', ');
  if (sentence === '') return `No Recovery or Training Load ${isToday ? 'yet today' : 'for this day'}.`;
  return `${sentence.charAt(0).toUpperCase()}${sentence.slice(1)}.`;
}
