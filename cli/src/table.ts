import { DEFAULT_TARGETS } from '@health-trends/core/model';
import type { ScoredDay } from '@health-trends/core/scores';

const UNKNOWN = '-';

const whole = (value: number | null) => (value === null ? UNKNOWN : String(Math.round(value)));

const hours = (minutes: number | null) =>
  minutes === null ? UNKNOWN : `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

interface Column {
  title: string;
  isText?: true;
  cell(day: ScoredDay): string;
}

const COLUMNS: Column[] = [
  { title: 'Date', isText: true, cell: (day) => day.date },
  { title: 'Recovery', cell: ({ derived }) => whole(derived.recovery) },
  {
    title: 'Load',
    isText: true,
    cell: ({ shownLoad: { ratio, label } }) => (ratio === null ? UNKNOWN : `${ratio.toFixed(2)} ${label}`),
  },
  {
    title: 'Stress',
    isText: true,
    cell: ({ derived }) => (derived.stressTrend === 'unknown' ? UNKNOWN : derived.stressTrend),
  },
  { title: 'Activity', cell: ({ derived }) => whole(derived.activityScore) },
  { title: 'Heart', cell: ({ derived }) => whole(derived.heartScore) },
  { title: 'Sleep', cell: ({ derived }) => whole(derived.sleepScore) },
  { title: 'Nutrition', cell: ({ derived }) => whole(derived.nutritionScore) },
  { title: 'Steps', cell: ({ metrics }) => whole(metrics.steps) },
  { title: 'HRV', cell: ({ metrics }) => whole(metrics.hrvMs) },
  { title: 'RHR', cell: ({ metrics }) => whole(metrics.restingHr) },
  { title: 'Asleep', cell: ({ metrics }) => hours(metrics.sleepMinutes) },
  { title: 'Eaten', cell: ({ metrics }) => whole(metrics.dietKcal) },
];

/** The last `count` days as aligned text, with a legend. */
export function tableOf(days: readonly ScoredDay[], count: number, zone: string): string {
  const recent = days.slice(-count);
  const columns = COLUMNS.map(({ title, isText, cell }) => {
    const cells = [title, ...recent.map(cell)];
    const width = Math.max(...cells.map((text) => text.length));
    return cells.map((text) => (isText ? text.padEnd(width) : text.padStart(width)));
  });
  const lines = Array.from({ length: recent.length + 1 }, (_, row) =>
    columns.map((cells) => cells[row]).join('  '),
  );
  const { kcalTarget, proteinTarget } = DEFAULT_TARGETS;
  return [
    ...lines,
    '',
    `${recent.length} of ${days.length} ${days.length === 1 ? 'day' : 'days'} since ${days[0]?.date}, in ${zone}; --json gives all. "${UNKNOWN}" is unknown.`,
    `HRV is in ms, resting heart rate (RHR) in bpm, eaten in kcal. Nutrition is scored against ${kcalTarget} kcal and ${proteinTarget} g of protein.`,
  ].join('\n');
}
