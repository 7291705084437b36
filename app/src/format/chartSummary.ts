import type { MetricId, Series, SeriesPoint } from '@health-trends/core/scores';
import type { TagsByDate } from '@health-trends/core/tags';
import { formatDate } from './dates';
import { LEFT_OUT } from './leftOut';
import { METRIC_DESCRIPTORS } from './metricDescriptors';
import { formatMetric } from './metrics';

/** Up to this many readings are read out one by one. */
const FEW_READINGS = 7;

/** What VoiceOver says in place of a chart. */
export function chartSummary(id: MetricId, { points, summary }: Series, tags?: TagsByDate): string {
  const subject = `${METRIC_DESCRIPTORS[id].name} over ${points.length} days`;
  if (!summary) return `${subject}: no data.`;
  const show = (value: number | null) => formatMetric(id, value);

  function describe({ date, value, leftOut }: SeriesPoint): string {
    const names = tags?.get(date);
    const notes = [show(value), leftOut && LEFT_OUT[leftOut].label, names && `tagged ${names.join(', ')}`];
    return `${formatDate(date, 'd MMMM')}: ${notes.filter(Boolean).join(', ')}.`;
  }

  const readings = points.filter((point) => point.value !== null);
  return [
    `${subject}, ${readings.length} with data.`,
    `Average ${show(summary.average)}, from ${show(summary.min)} to ${show(summary.max)}.`,
    ...(readings.length <= FEW_READINGS ? readings : readings.slice(-1)).map(describe),
  ].join(' ');
}
