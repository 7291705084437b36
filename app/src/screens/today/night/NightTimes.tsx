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

export function NightTimes({ metrics, usual }: { metrics: DailyMetrics; usual: UsualNight }) {
  const statistics = FIGURES.flatMap(({ field, label, format }) => {
    const [value, usualValue] = [metrics[field], usual[field]];
    const note = usualValue === null ? undefined : `usual ${format(usualValue)}`;
    return value === null ? [] : [<Statistic key={field} figure={format(value)} label={label} note={note} />];
  });
  return (
    <Card>
      <Columns>{statistics}</Columns>
    </Card>
  );
}
