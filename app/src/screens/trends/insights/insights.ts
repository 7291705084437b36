import { CHANGE, HISTORY_DAYS, MEASURED_PAIRS, PATTERN, USUAL_RANGE } from '@health-trends/core/insights';
import { LOAD, METRICS, type MetricId } from '@health-trends/core/scores';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Clock from 'lucide-react-native/icons/clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Utensils from 'lucide-react-native/icons/utensils';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { FULL_DAY_RULE } from '@/format/leftOut';
import { formatNumber } from '@/format/numbers';
import type { InsightId } from '@/routes/health.routes';

interface Insight {
  title: string;
  icon: LucideIcon;
  /** What it is, without any of the user's figures. */
  purpose: string;
  method: string[];
  /** Whether a metric's detail screen offers it. */
  concerns(metric: MetricId): boolean;
}

const percent = (share: number) => `${formatNumber(100 * share)}%`;
const oneIn = (rate: number) => `1 in ${formatNumber(1 / rate)}`;

export const INSIGHTS: Record<InsightId, Insight> = {
  changes: {
    title: 'What changed',
    icon: ArrowUpDown,
    purpose: 'Your usual range, and real changes told apart from noise',
    method: [
      `Your usual range holds the middle ${percent(USUAL_RANGE.share)} of your last ${HISTORY_DAYS} days.`,
      `A difference is called a change only when your day-to-day variation would make one so large about ${oneIn(CHANGE.falseAlarmRate)} times. Small real changes can go unnoticed, most of all over 7 days.`,
      `The values that a chart draws hollow are left out here too, so both give one average. ${FULL_DAY_RULE}`,
    ],
    concerns: () => true,
  },
  patterns: {
    title: 'Recovery patterns',
    icon: Waypoints,
    purpose: 'What goes with better recovery, and what is only chance',
    method: [
      'Your days are split in two, such as earlier and later dinners, or days with and without a tag, and the mornings after them are compared.',
      `The averages allow for weekdays, slow drift and one day carrying over into the next. Each likely range is widened for the number of pairs tried, so only about ${oneIn(PATTERN.falseAlarmRate)} people with no real link see a pattern.`,
      `A pair needs ${PATTERN.minDays} days, and a tag ${PATTERN.minTaggedDays} days with it. Days from before your first tag are not taken for untagged ones.`,
      `“No clear pattern” does not mean no link: a small one takes more days to show.`,
      'Bedtime and sleep duration are not compared with sleep itself, since they are worked out from the same times.',
      'Two things can go together because of something else, such as an evening out.',
    ],
    concerns: (metric) =>
      ['recovery', 'heartScore', 'stressIndex', 'loadRatio', 'sleepScore'].includes(metric) ||
      MEASURED_PAIRS.some(({ driver, outcome }) => driver === metric || outcome === metric),
  },
  fuel: {
    title: 'Fuel and training',
    icon: Utensils,
    purpose: 'What you eat on hard days and on easy days',
    method: [
      'A day’s load is its workout minutes plus a tenth of its active kcal. Your days are split where training days part from rest days, or else in half.',
      `${FULL_DAY_RULE} The figures are only as complete as your log.`,
    ],
    concerns: (metric) => metric === 'loadRatio' || METRICS[metric].groups.includes('diet'),
  },
  planner: {
    title: 'Load planner',
    icon: SlidersHorizontal,
    purpose: 'Where today’s workout minutes would put your load',
    method: [
      `It is the ratio on Today, ${LOAD.acuteDays} days against ${LOAD.chronicDays}, as it would stand at the end of the day.`,
      `“Optimal” is only the name of the band from ${LOAD.optimalFrom} to ${LOAD.optimalUpTo}. It compares you with your own recent weeks, and is not advice to train or to rest.`,
    ],
    concerns: (metric) => ['loadRatio', 'workoutMinutes', 'activeKcal', 'activityScore'].includes(metric),
  },
  regularity: {
    title: 'Sleep regularity',
    icon: Clock,
    purpose: 'When you fall asleep and wake, and how much that varies',
    method: [
      'Each bar runs from falling asleep to waking, by the clock where you were. Naps and partly tracked nights are left out.',
      'The spread is a standard deviation: about two nights in three lie that close to your average.',
    ],
    concerns: (metric) => metric.startsWith('sleep'),
  },
};
