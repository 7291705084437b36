import type { SourceKind } from '@health-trends/core/model';
import type { MetricId } from '@health-trends/core/scores';
import { METRIC_DESCRIPTORS } from './metricDescriptors';
import { NO_BREAK, UNKNOWN } from './numbers';

export const shortNameOf = (id: MetricId): string =>
  METRIC_DESCRIPTORS[id].shortName ?? METRIC_DESCRIPTORS[id].name;

/** "62 ms", "7h 21m" or "91%". */
export function formatMetric(id: MetricId, value: number | null): string {
  const { figure, unit } = METRIC_DESCRIPTORS[id];
  if (value === null) return UNKNOWN;
  return unit ? `${figure(value)}${NO_BREAK}${unit}` : figure(value);
}

const SOURCE_NAMES: Record<SourceKind, string> = {
  watch: 'Watch',
  phone: 'Phone',
  manual: 'Manual',
  other: 'Other apps',
};

export const formatSources = (sources: readonly SourceKind[]): string =>
  sources.map((source) => SOURCE_NAMES[source]).join(', ');
