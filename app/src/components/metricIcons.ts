import { recordOf } from '@health-trends/core/model';
import type { MetricId } from '@health-trends/core/scores';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';

export const METRIC_ICONS = recordOf(
  Object.keys(METRIC_DESCRIPTORS) as MetricId[],
  (id) => METRIC_DESCRIPTORS[id].icon,
);
