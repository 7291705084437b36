import type { MetricId, Series } from '@health-trends/core/scores';
import { formatDate } from './dates';
import { METRIC_WORDING, formatMetric } from './metrics';

/** Up to this many readings are read out one by one. */
const FEW_READINGS = 7;

/** What VoiceOver says in place of a chart. */
export function chartSummary(id: MetricId, { points, summary }: Series): string {
  const subject = `${METRIC_WORDING[id].name} over ${points.length} days`;
  if (!summary) return `${subject}: no data.`;
  const show = (value: number | null) => formatMetric(id, value);
  const readings = points.filter((point) => point.value !== null);
  const spoken = (readings.length <= FEW_READINGS ? readings : readings.slice(-1)).map(
    ({ date, value, isSoFar }) => `${formatDate(date, 'd MMMM')}: ${show(value)}${isSoFar ? ' so far' : ''}.`,
  );
  return [
    `${subject}, ${readings.length} with data.`,
    `Average ${show(summary.average)}, from ${show(summary.min)} to ${show(summary.max)}.`,
    ...spoken,
  ].join(' ');
}
