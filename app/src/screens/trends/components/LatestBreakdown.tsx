import { dayOn, type ScoreId } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { Card, CardHeading } from '@/components/Card';
import { InputColumns } from '@/components/InputColumns';
import { formatDay } from '@/format/dates';
import { scoreInputs } from '@/format/scoreInputs';
import { useRootNavigation } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { useTargets } from '@/stores/days.store';
import { useHealth } from '@/stores/health.store';

/** What made the score on its latest finished day. */
export function LatestBreakdown({ score, date }: { score: ScoreId; date: LocalDate }) {
  const navigation = useRootNavigation();
  const today = useToday();
  const targets = useTargets();
  const day = useHealth((state) => dayOn(state.days, date));
  if (!day) return null;
  return (
    <Card>
      <CardHeading title="What went into it" caption={formatDay(date, today)} />
      <InputColumns
        inputs={scoreInputs(score, day, targets)}
        onOpen={(metric) => navigation.push('MetricDetail', { metric })}
      />
    </Card>
  );
}
