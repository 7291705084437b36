import type { ScoredDay } from '@health-trends/core/scores';
import { cn } from 'heroui-native/utils';
import { View } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatMetric, shortNameOf } from '@/format/metrics';
import { formatSigned } from '@/format/numbers';
import { describeInput, scoreInputs } from '@/format/scoreInputs';
import { useRootNavigation } from '@/routes';
import { toneOfPoints } from '@/theme/colors';

/** Each input against the usual, with the points that it added or took. Each leads to its own chart. */
export function RecoveryInputs({ day, isToday }: { day: ScoredDay; isToday: boolean }) {
  const navigation = useRootNavigation();
  const isStacked = useIsTextLarge();
  return (
    <View className={isStacked ? 'gap-2' : 'mb-0.5 mt-1.5 flex-row'}>
      {scoreInputs('recovery', day).map((input, index) => {
        const { metric, value, note, points } = input;
        return (
          <Tappable
            key={metric}
            aria-label={describeInput(input)}
            onPress={() =>
              navigation.navigate('MetricDetail', { metric, date: isToday ? undefined : day.date })
            }
            className={cn(
              'items-center border-border',
              !isStacked && 'flex-1',
              index > 0 && (isStacked ? 'border-t pt-2' : 'border-l'),
            )}
          >
            <Text variant="caption">{shortNameOf(metric)}</Text>
            <Text variant="strong" className="text-center font-bold tracking-tight">
              {formatMetric(metric, value)}
              {points !== null && (
                <Text variant="caption" tone={toneOfPoints(points)} className="font-bold">
                  {` ${formatSigned(points)}`}
                </Text>
              )}
            </Text>
            <Text variant="caption" className="text-center">
              {note}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
