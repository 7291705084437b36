import type { Instant } from '../time';

export type Tier = 'free' | 'pro';

export const WINDOWS = [7, 30, 90] as const;
export type WindowDays = (typeof WINDOWS)[number];

export const REPORT_SECTION_TITLES = [
  'Summary',
  'Activity',
  'Heart',
  'Sleep',
  'Nutrition',
  'Suggestions for reflection',
] as const;
export type SectionTitle = (typeof REPORT_SECTION_TITLES)[number];

export const REPORT_CHART_METRICS = [
  'recovery',
  'loadRatio',
  'activityScore',
  'steps',
  'activeKcal',
  'workoutMinutes',
  'hrv',
  'restingHr',
  'sleepMinutes',
  'dietKcal',
  'protein',
] as const;

/** Kept with its report, so that it shows what the words were written from, whatever Health holds later. */
export interface ReportChart {
  metric: (typeof REPORT_CHART_METRICS)[number];
  /** One for each date of the window. Null is a gap. */
  values: (number | null)[];
  /** The places in `values` of those that do not count. */
  leftOut: number[];
  guide: { kind: 'usual' | 'target'; value: number } | null;
}

export interface ReportSection {
  title: string;
  body: string;
  /** Whether a language model worded it, or it states the facts in fixed sentences. */
  writtenBy: 'model' | 'facts';
  /** The body's last paragraph says what is missing or left out. */
  endsWithCaveat?: boolean | undefined;
  chart?: ReportChart | undefined;
}

export interface Report {
  id: string;
  createdAt: Instant;
  windowDays: WindowDays;
  tier: Tier;
  sections: ReportSection[];
  inputsDigest: string;
  status: 'pending' | 'done' | 'failed';
  error: string | null;
}

export const DISCLAIMER =
  'This app is for personal wellness and reflection: it is not a medical device and gives no diagnosis, treatment or emergency advice.';
