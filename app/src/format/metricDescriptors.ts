import { MAX_SCORE, type MetricId } from '@health-trends/core/scores';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beef from 'lucide-react-native/icons/beef';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Timer from 'lucide-react-native/icons/timer';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import Wind from 'lucide-react-native/icons/wind';
import { formatDuration, formatNumber, formatSigned } from './numbers';

export const METRIC_SECTIONS = ['Heart and sleep', 'Activity', 'Food'] as const;
type MetricSection = (typeof METRIC_SECTIONS)[number];

export interface PlotStyle {
  /** A bar stands on zero. Unless this says otherwise, a day's total is a bar and anything else a dot. */
  mark: 'bar' | 'dot';
  /** Values that the axis always reaches. */
  includes: number[];
  /** The smallest step between two axis values. */
  grain: number;
  tickLabel(value: number): string;
}

interface MetricDescriptor {
  name: string;
  /** For a narrow column. */
  shortName?: string;
  icon: LucideIcon;
  unit?: string;
  /** The value without its unit. */
  figure(value: number): string;
  /** The list on Trends that shows it, in the order of the entries here. Scores have tiles and cards instead. */
  section?: MetricSection;
  /** Differences are smaller than values, so they may show more digits, or another unit. */
  difference?: { decimals?: number; unit?: string; factor?: number };
  plot?: Partial<PlotStyle>;
}

const whole = (value: number) => formatNumber(value);
const heartAndSleep = { section: 'Heart and sleep', figure: whole, difference: { decimals: 1 } } as const;
const activity = { section: 'Activity', figure: whole } as const;
const food = { section: 'Food', figure: whole, unit: 'g' } as const;
const score = {
  figure: whole,
  plot: { mark: 'dot', includes: [0, MAX_SCORE] },
} satisfies Partial<MetricDescriptor>;

/** All that the app knows of each metric beyond core's `METRICS`. Its row, chart and comparisons follow from this. */
export const METRIC_DESCRIPTORS: Record<MetricId, MetricDescriptor> = {
  hrv: { ...heartAndSleep, name: 'HRV', icon: Activity, unit: 'ms' },
  restingHr: { ...heartAndSleep, name: 'Resting HR', icon: Heart, unit: 'bpm' },
  vo2max: {
    ...heartAndSleep,
    name: 'VO2max',
    icon: Wind,
    unit: 'ml/kg/min',
    figure: (value) => formatNumber(value, 1),
    plot: { tickLabel: String },
  },
  sleepMinutes: {
    ...heartAndSleep,
    name: 'Sleep duration',
    shortName: 'Asleep',
    icon: MoonStar,
    figure: formatDuration,
    difference: { unit: 'min' },
    plot: { mark: 'bar', grain: 120, tickLabel: (value) => `${value / 60}h` },
  },
  sleepEfficiency: {
    ...heartAndSleep,
    name: 'Sleep efficiency',
    shortName: 'Efficiency',
    icon: BedDouble,
    figure: (value) => `${whole(value * 100)}%`,
    difference: { decimals: 1, unit: 'points', factor: 100 },
    plot: { grain: 0.01 },
  },
  steps: {
    ...activity,
    name: 'Steps',
    icon: Footprints,
    difference: { unit: 'steps' },
    plot: { grain: 1000, tickLabel: (value) => (value === 0 ? '0' : `${value / 1000}k`) },
  },
  activeKcal: { ...activity, name: 'Active energy', shortName: 'Energy', icon: Flame, unit: 'kcal' },
  workoutMinutes: { ...activity, name: 'Workouts', icon: Timer, unit: 'min' },
  dietKcal: { ...food, name: 'Calories', icon: Utensils, unit: 'kcal' },
  protein: { ...food, name: 'Protein', icon: Beef },
  carbs: { ...food, name: 'Carbs', icon: Wheat },
  fat: { ...food, name: 'Fat', icon: Droplet },
  recovery: { ...score, name: 'Recovery', icon: BatteryCharging, plot: { ...score.plot, mark: 'bar' } },
  loadRatio: {
    name: 'Training Load',
    icon: Dumbbell,
    figure: (value) => formatNumber(value, 2),
    difference: { decimals: 2 },
    plot: { mark: 'dot', includes: [0.5, 1.5], grain: 0.1 },
  },
  stressIndex: {
    name: 'Stress index',
    icon: Gauge,
    figure: (value) => formatSigned(value, 1),
    difference: { decimals: 1 },
    plot: { includes: [-1, 1] },
  },
  activityScore: { ...score, name: 'Activity score', shortName: 'Activity', icon: Footprints },
  heartScore: { ...score, name: 'Heart score', shortName: 'Heart', icon: Heart },
  sleepScore: { ...score, name: 'Sleep score', shortName: 'Sleep', icon: MoonStar },
  nutritionScore: { ...score, name: 'Nutrition score', shortName: 'Nutrition', icon: Utensils },
};

export const metricsIn = (section: MetricSection): MetricId[] =>
  (Object.keys(METRIC_DESCRIPTORS) as MetricId[]).filter((id) => METRIC_DESCRIPTORS[id].section === section);
