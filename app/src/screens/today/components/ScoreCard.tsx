import { dayOn, type ScoreId } from '@health-trends/core/scores';
import { addDays } from '@health-trends/core/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/Button';
import { Card, CardHeading, Divider } from '@/components/Card';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { formatMoment } from '@/format/dates';
import { useRootNavigation } from '@/routes';
import { useClock, useToday } from '@/stores/clock.store';
import { useTargets } from '@/stores/days.store';
import { useHealth } from '@/stores/health.store';
import { describeIntake } from '../wording';

function SyncTime() {
  const today = useToday();
  const calendar = useClock((state) => state.calendar);
  const lastSyncAt = useHealth((state) => state.lastSyncAt);
  return (
    <Text variant="caption">
      {lastSyncAt ? `Synced ${formatMoment(lastSyncAt, today, calendar)}` : 'Not synced yet'}
    </Text>
  );
}

function YesterdaysIntake() {
  const date = addDays(useToday(), -1);
  const yesterday = useHealth((state) => dayOn(state.days, date));
  const targets = useTargets();
  const intake = yesterday && describeIntake(yesterday.metrics, targets);
  return intake ? <Text variant="caption">{intake}</Text> : null;
}

interface ScoreCardProps {
  score: ScoreId;
  title: string;
  caption: string;
  /** The number itself. With the heading, it opens the score's history. */
  result: ReactNode;
  spokenResult: string;
  /** Yesterday's food, as context for a number. */
  showsIntake?: boolean;
  children?: ReactNode;
}

/** What every card on Today shares: the way to its history and its method, and the last sync. */
export function ScoreCard({
  score,
  title,
  caption,
  result,
  spokenResult,
  showsIntake,
  children,
}: ScoreCardProps) {
  const navigation = useRootNavigation();
  return (
    <Card className="pb-1">
      <Tappable
        aria-label={`${title}: ${spokenResult}`}
        accessibilityHint="Opens its history"
        onPress={() => navigation.navigate('MetricDetail', { metric: score })}
        className="gap-3"
      >
        <CardHeading title={title} caption={caption} hasChevron />
        {result}
      </Tappable>
      {children}
      {showsIntake && <YesterdaysIntake />}
      <View>
        <Divider />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <LinkButton
            label="How this is calculated"
            spokenLabel={`How this is calculated: ${title}`}
            onPress={() => navigation.navigate('Method', { score })}
          />
          <SyncTime />
        </View>
      </View>
    </Card>
  );
}
