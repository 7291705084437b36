import { METRICS, type MetricId } from '@health-trends/core/scores';
import { METRIC_DESCRIPTORS, type PlotStyle } from '@/format/metricDescriptors';

export function plotStyleOf(metric: MetricId): PlotStyle {
  const { figure, plot } = METRIC_DESCRIPTORS[metric];
  const mark = plot?.mark ?? (METRICS[metric].accrues ? 'bar' : 'dot');
  return { mark, includes: mark === 'bar' ? [0] : [], grain: 1, tickLabel: figure, ...plot };
}
