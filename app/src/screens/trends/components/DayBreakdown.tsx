import {
  breakdownsOf,
  dayOn,
  type Breakdown,
  type ScoreId,
  type ScoredDay,
} from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { memo } from 'react';
import { Card, CardHeading } from '@/components/Card';
import { InputColumns } from '@/components/InputColumns';
import { Text } from '@/components/Text';
import { formatDay } from '@/format/dates';
import { describeSum, scoreInputs } from '@/format/scoreInputs';
import { useRootNavigation } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { useHealth } from '@/stores/health.store';
import { LoadWindows } from './LoadWindows';
import { StressWindows } from './StressWindows';

function sumOf(score: ScoreId, day: ScoredDay): string | null {
  const breakdowns: Partial<Record<ScoreId, Breakdown<string>>> = breakdownsOf(day);
  const breakdown = breakdowns[score];
  return breakdown ? describeSum(breakdown) : null;
}

/** What made the score on the day that its chart shows. */
export const DayBreakdown = memo(function DayBreakdown({ score, date }: { score: ScoreId; date: LocalDate }) {
  const navigation = useRootNavigation();
  const today = useToday();
  const day = useHealth((state) => dayOn(state.days, date));
  if (!day) return null;
  const sum = sumOf(score, day);
  return (
    <Card>
      <CardHeading title="What went into it" caption={formatDay(date, today)} />
      {score === 'loadRatio' && <LoadWindows day={day} today={today} />}
      {score === 'stressIndex' && <StressWindows day={day} />}
      <InputColumns
        inputs={scoreInputs(score, day)}
        onOpen={(metric) => navigation.push('MetricDetail', { metric, date })}
      />
      {sum && (
        <Text variant="caption" className="text-center">
          {sum}
        </Text>
      )}
    </Card>
  );
});
