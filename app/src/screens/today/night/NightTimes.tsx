import type { DailyMetrics } from '@health-trends/core/model';
import type { UsualNight } from '@health-trends/core/today';
import { Card } from '@/components/Card';
import { Columns, Statistic } from '@/components/Columns';
import { formatTime } from '@/format/dates';
import { formatMetric } from '@/format/metrics';
import { formatDuration } from '@/format/numbers';

const FIGURES = [
  { field: 'bedMinute', label: 'Fell asleep', format: formatTime },
  { field: 'wakeMinute', label: 'Woke', format: formatTime },
  { field: 'inBedMinutes', label: 'In bed', format: formatDuration },
  {
    field: 'sleepEfficiency',
    label: 'Efficiency',
    format: (share: number) => formatMetric('sleepEfficiency', share),
  },
] as const;

/** Where the tracker missed part of the night, its first and last sleep say nothing of the sleeper's. */
const PARTLY_TRACKED: Record<string, string | undefined> = {
  bedMinute: 'Tracked from',
  wakeMinute: 'Tracked to',
};

export function NightTimes({ metrics, usual }: { metrics: DailyMetrics; usual: UsualNight }) {
  const statistics = FIGURES.flatMap(({ field, label, format }) => {
    const [value, usualValue] = [metrics[field], usual[field]];
    const name = metrics.isNightIncomplete ? PARTLY_TRACKED[field] : undefined;
    const note = usualValue === null || metrics.isNightIncomplete ? undefined : `usual ${format(usualValue)}`;
    return value === null
      ? []
      : [<Statistic key={field} figure={format(value)} label={name ?? label} note={note} />];
  });
  return (
    <Card>
      <Columns>{statistics}</Columns>
    </Card>
  );
}
