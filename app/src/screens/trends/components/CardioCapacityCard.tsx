import { CARDIO_CAPACITY_DAYS } from '@health-trends/core/scores';
import { View } from 'react-native';
import { Card, CardHeading } from '@/components/Card';
import { Legend } from '@/components/charts/Legend';
import { MetricChart } from '@/components/charts/MetricChart';
import { Figure } from '@/components/Columns';
import { Text } from '@/components/Text';
import { formatDay } from '@/format/dates';
import { METRIC_WORDING } from '@/format/metrics';
import { useToday } from '@/stores/clock.store';
import { useHealth } from '@/stores/health.store';
import { useUsualRange } from '@/stores/insights.store';
import { MethodButton } from './MethodButton';

const TITLE = 'Cardio Capacity';
const { figure, unit } = METRIC_WORDING.vo2max;

export function CardioCapacityCard() {
  const capacity = useHealth((state) => state.cardioCapacity);
  const today = useToday();
  const usualRange = useUsualRange('vo2max');
  return (
    <Card>
      <View className="pr-7">
        <CardHeading title={TITLE} caption={`VO2max, last ${CARDIO_CAPACITY_DAYS} days`} />
      </View>
      {capacity.kind === 'recent' && (
        <MetricChart
          metric="vo2max"
          series={capacity.series}
          today={today}
          line="readings"
          band={usualRange}
          height={110}
        />
      )}
      {capacity.kind === 'recent' && usualRange && <Legend band="Usual range" />}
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
