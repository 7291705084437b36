import type { ScoreId } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { cn } from 'heroui-native/utils';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatMoment } from '@/format/dates';
import { useRootNavigation } from '@/routes';
import { useClock, useToday } from '@/stores/clock.store';
import { useHealth } from '@/stores/health.store';
import { CardTitle } from './CardTitle';

export const NEEDS_DATA = 'Needs more data';
export const NEEDS_WATCH = 'It needs a watch.';

interface ScoreCardProps {
  score: ScoreId;
  date: LocalDate;
  title: string;
  /** The number itself. With the heading, it opens the score's history. */
  result: ReactNode;
  spokenResult: string;
  /** Stands beside the heading and the result. */
  ring?: ReactNode;
  /** Stands before the sync time. */
  footnote?: string;
  /** Shares a row with another, where there is room. */
  isTile?: boolean;
  children?: ReactNode;
}

const Footer = memo(function Footer({
  score,
  title,
  footnote,
}: Pick<ScoreCardProps, 'score' | 'title' | 'footnote'>) {
  const navigation = useRootNavigation();
  const today = useToday();
  const calendar = useClock((state) => state.calendar);
  const lastSyncAt = useHealth((state) => state.lastSyncAt);
  const sync = lastSyncAt ? `Synced ${formatMoment(lastSyncAt, today, calendar)}` : 'Not synced yet';
  return (
    <View className="mt-auto flex-row items-center">
      <Text variant="caption" className="flex-1">
        {footnote ? `${footnote} · ${sync}` : sync}
      </Text>
      <Tappable
        aria-label={`How this is calculated: ${title}`}
        onPress={() => navigation.navigate('Method', { score })}
        className="-my-3.5 -mr-3.5 items-center justify-center"
      >
        <Icon icon={Info} color="accent-ink" size={17} />
      </Tappable>
    </View>
  );
});

/** What every score on a day shares: the way to its history and its method, and the last sync. */
export function ScoreCard(props: ScoreCardProps) {
  const { score, date, title, result, spokenResult, ring, footnote, isTile = false, children } = props;
  const navigation = useRootNavigation();
  const isToday = useToday() === date;
  const isStacked = useIsTextLarge();
  return (
    <Card className={cn('gap-2 py-3.5', isTile && 'grow', isTile && (isStacked ? 'basis-full' : 'basis-40'))}>
      <Tappable
        aria-label={`${title}: ${spokenResult}`}
        accessibilityHint="Opens its history"
        onPress={() =>
          navigation.navigate('MetricDetail', { metric: score, date: isToday ? undefined : date })
        }
        className={isStacked ? 'gap-2' : 'flex-row items-center gap-4'}
      >
        {ring}
        <View className={cn('gap-0.5', !isStacked && 'flex-1')}>
          <CardTitle title={title} />
          {result}
        </View>
      </Tappable>
      {children}
      <Footer score={score} title={title} footnote={footnote} />
    </Card>
  );
}

export function NeedsData({ title = NEEDS_DATA, reason }: { title?: string; reason: string }) {
  return (
    <>
      <Text variant="strong" className="font-bold tracking-tight">
        {title}
      </Text>
      <Text variant="caption">{reason}</Text>
    </>
  );
}
