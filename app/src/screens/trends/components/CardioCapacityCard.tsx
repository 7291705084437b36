import { CARDIO_CAPACITY_DAYS, type Series } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, CardHeading } from '@/components/Card';
import { Legend } from '@/components/charts/Legend';
import { MetricChart } from '@/components/charts/MetricChart';
import { Readout, shownPointOf } from '@/components/charts/Readout';
import { Figure } from '@/components/Columns';
import { Text } from '@/components/Text';
import { formatDay } from '@/format/dates';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { useToday } from '@/stores/clock.store';
import { useHealth } from '@/stores/health.store';
import { useUsualRange } from '@/stores/insights.store';
import { useTags } from '@/stores/tags.store';
import { MethodButton } from './MethodButton';

const TITLE = 'Cardio Capacity';
const { figure, unit } = METRIC_DESCRIPTORS.vo2max;

function RecentReadings({ series }: { series: Series }) {
  const today = useToday();
  const tags = useTags((state) => state.tags);
  const usual = useUsualRange('vo2max', CARDIO_CAPACITY_DAYS);
  const [selected, setSelected] = useState<LocalDate | null>(null);
  const { points } = series;
  const shown = shownPointOf(points, selected);
  const isTagged = points.some(({ date }) => tags.has(date));
  return (
    <>
      {shown && (
        <Readout
          metric="vo2max"
          points={points.filter(({ value }) => value !== null)}
          shown={shown}
          tags={tags}
          today={today}
          hasAverage={false}
        />
      )}
      <MetricChart
        metric="vo2max"
        series={series}
        tags={tags}
        line="readings"
        band={usual}
        height={110}
        selected={selected}
        onSelect={setSelected}
      />
      {(usual || isTagged) && <Legend band={usual && 'Usual range'} tag={isTagged && 'Tagged'} />}
    </>
  );
}

export function CardioCapacityCard() {
  const capacity = useHealth((state) => state.cardioCapacity);
  const today = useToday();
  return (
    <Card>
      <View className="pr-7">
        <CardHeading title={TITLE} caption={`VO2max, last ${CARDIO_CAPACITY_DAYS} days`} />
      </View>
      {capacity.kind === 'recent' && <RecentReadings series={capacity.series} />}
      {capacity.kind === 'older' && (
        <View>
          <Figure variant="statistic" figure={figure(capacity.latest.value)} unit={unit} />
          <Text variant="secondary">No reading since {formatDay(capacity.latest.date, today)}.</Text>
        </View>
      )}
      {capacity.kind === 'none' && (
        <Text variant="secondary">
          No readings yet. A watch records one during a brisk outdoor walk or run.
        </Text>
      )}
      <MethodButton score="vo2max" title={TITLE} />
    </Card>
  );
}
