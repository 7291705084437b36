import type { SleepSession } from '@health-trends/core/model';
import { BASELINE } from '@health-trends/core/scores';
import type { UsualNight } from '@health-trends/core/today';
import { View } from 'react-native';
import { Card, CardHeading } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatDuration } from '@/format/numbers';
import { useColor } from '@/theme/colors';
import { STAGES } from './stages';

const TOTALLED = ['awake', 'rem', 'core', 'deep'] as const;

interface Total {
  stage: (typeof TOTALLED)[number];
  minutes: number;
  usual: number | null;
}

function TotalRow({ stage, minutes, usual, longest }: Total & { longest: number }) {
  const { name, color } = STAGES[stage];
  const shareOf = (value: number) => `${(100 * value) / longest}%` as const;
  const against = usual === null ? '' : `usual ${formatDuration(usual)}`;
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="strong">{name}</Text>
        <Text variant="strong" className="grow font-bold">
          {formatDuration(minutes)}
        </Text>
        <Text variant="secondary">{against}</Text>
      </View>
      <View className="h-2 rounded-full bg-fill">
        <View
          className="h-2 rounded-full"
          style={{ width: shareOf(minutes), backgroundColor: useColor(color) }}
        />
        {usual !== null && (
          <View
            className="absolute -top-1 h-4 w-0.5 rounded-full bg-foreground"
            style={{ left: shareOf(usual) }}
          />
        )}
      </View>
    </View>
  );
}

export function StageTotals({ night, usual }: { night: SleepSession; usual: UsualNight }) {
  const totals = TOTALLED.flatMap((stage): Total[] => {
    const minutes = night[`${stage}Minutes`];
    return minutes === null ? [] : [{ stage, minutes, usual: usual[`${stage}Minutes`] }];
  });
  if (totals.length === 0) return null;
  const longest = 1.05 * Math.max(1, ...totals.flatMap((total) => [total.minutes, total.usual ?? 0]));
  return (
    <Card>
      <CardHeading
        title="Stages"
        caption={
          totals.some((total) => total.usual !== null)
            ? `The mark is your usual of the ${BASELINE.windowDays} nights before`
            : `Your usual appears after ${BASELINE.minDays} nights with this tracker`
        }
      />
      {totals.map((total) => (
        <TotalRow key={total.stage} {...total} longest={longest} />
      ))}
    </Card>
  );
}
