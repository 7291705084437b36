import { View } from 'react-native';
import { Text } from '@/components/Text';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { formatMetric } from '@/format/metrics';
import { UNKNOWN, formatNumber } from '@/format/numbers';
import { ProgressBar } from './ProgressBar';

interface TargetBarProps {
  metric: 'dietKcal' | 'protein';
  value: number | null;
  target: number;
}

export function TargetBar({ metric, value, target }: TargetBarProps) {
  const figure = value === null ? UNKNOWN : formatNumber(value);
  const aim = `of ${formatMetric(metric, target)}`;
  const { name } = METRIC_DESCRIPTORS[metric];
  return (
    <View accessible role="img" aria-label={`${name}: ${figure} ${aim}`} className="min-w-[40%] grow gap-1">
      <Text variant="caption">{name}</Text>
      <ProgressBar share={(value ?? 0) / target} color={metric === 'protein' ? 'protein' : 'accent'} />
      <Text variant="strong" className="font-bold">
        {figure}
        <Text variant="caption">{` ${aim}`}</Text>
      </Text>
    </View>
  );
}
