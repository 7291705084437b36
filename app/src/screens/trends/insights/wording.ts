import {
  isTagDriver,
  tagOfDriver,
  type Change,
  type ComparedPair,
  type Driver,
  type MeasuredDriver,
  type UsualRange,
} from '@health-trends/core/insights';
import { METRICS, type MetricId } from '@health-trends/core/scores';
import { formatTime } from '@/format/dates';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { formatMetric } from '@/format/metrics';
import { countOf, formatNumber, formatSigned } from '@/format/numbers';

export const NO_CLEAR_PATTERN = 'No clear pattern';

export const needsDays = (days: number, noun = 'day'): string => `Needs ${countOf(days, `more ${noun}`)}`;

export const formatRange = (metric: MetricId, { low, high }: UsualRange): string =>
  `${METRIC_DESCRIPTORS[metric].figure(low)} to ${formatMetric(metric, high)}`;

/** How to write a metric's differences, and the averages that they lie between. */
export function differenceWording(metric: MetricId) {
  const {
    decimals = 0,
    factor = 1,
    unit = METRIC_DESCRIPTORS[metric].unit,
  } = METRIC_DESCRIPTORS[metric].difference ?? {};
  const withUnit = (figure: string, name = unit) => (name ? `${figure} ${name}` : figure);
  const signed = (value: number) => formatSigned(value * factor, decimals);
  const exact = (value: number) => formatNumber(value * factor, decimals);
  return {
    unit,
    signed,
    signedWithUnit: (value: number) => withUnit(signed(value)),
    size: (value: number) => withUnit(exact(Math.abs(value))),
    average(value: number) {
      if (metric === 'sleepEfficiency') return `${exact(value)}%`;
      return decimals === 0 ? formatMetric(metric, value) : withUnit(exact(value));
    },
  };
}

/** What a metric's values are called when they are counted. */
export function nounOf(metric: MetricId): string {
  if (METRICS[metric].groups.includes('diet')) return 'fully logged day';
  return metric === 'hrv' || metric === 'vo2max' ? 'reading' : 'day';
}

export function verdictOf(change: Change): string {
  if (change.status === 'needsDays') return needsDays(change.missingDays);
  return { higher: 'Higher', lower: 'Lower', steady: 'No clear change' }[change.status];
}

interface DriverWording {
  name: string;
  /** The higher group, as the subject of a sentence. */
  subject: string;
  groups(cut: number): [lower: string, higher: string];
}

const amounts =
  (format: (cut: number) => string) =>
  (cut: number): [string, string] => [`Under ${format(cut)}`, `${format(cut)} or more`];
const times =
  (what: string) =>
  (cut: number): [string, string] => [`${what} before ${formatTime(cut)}`, `${what} from ${formatTime(cut)}`];

const MEASURED_WORDING: Record<MeasuredDriver, DriverWording> = {
  load: {
    name: 'Yesterday’s load',
    subject: 'A harder day',
    groups: (cut) => [`Load under ${formatNumber(cut)}`, `Load of ${formatNumber(cut)} or more`],
  },
  steps: {
    name: 'Yesterday’s steps',
    subject: 'A day with more steps',
    groups: amounts((cut) => countOf(cut, 'step')),
  },
  dietKcal: {
    name: 'Yesterday’s calories',
    subject: 'A day with more calories',
    groups: amounts((cut) => formatMetric('dietKcal', cut)),
  },
  protein: {
    name: 'Yesterday’s protein',
    subject: 'A day with more protein',
    groups: amounts((cut) => formatMetric('protein', cut)),
  },
  lastMeal: { name: 'Late last meal', subject: 'A later last meal', groups: times('Last meal') },
  bedtime: { name: 'Bedtime', subject: 'A later bedtime', groups: times('Asleep') },
  sleepMinutes: {
    name: 'Sleep duration',
    subject: 'A longer night',
    groups: amounts((cut) => formatMetric('sleepMinutes', cut)),
  },
};

export function driverWording(driver: Driver): DriverWording {
  if (!isTagDriver(driver)) return MEASURED_WORDING[driver];
  const tag = `“${tagOfDriver(driver)}”`;
  return {
    name: `Tagged ${tag}`,
    subject: `A day tagged ${tag}`,
    groups: () => ['After other days', `After ${tag}`],
  };
}

export function headlineOf({ driver, outcome, effect }: ComparedPair): string {
  const level = effect > 0 ? 'higher' : 'lower';
  const result = {
    hrv: `${level} HRV`,
    restingHr: `a ${level} resting heart rate`,
    sleepMinutes: effect > 0 ? 'more sleep' : 'less sleep',
    sleepEfficiency: `${level} sleep efficiency`,
  }[outcome];
  return `${driverWording(driver).subject} goes with ${result}`;
}

export function describeInterval({ outcome, interval, days }: ComparedPair): string {
  const { signed, signedWithUnit } = differenceWording(outcome);
  return `Likely ${signed(interval.low)} to ${signedWithUnit(interval.high)}, from ${countOf(days, 'day')}`;
}
