import { seriesOf } from '@health-trends/core/scores';
import { rangeEnding } from '@health-trends/core/time';
import { Text } from '@/components/Text';
import { formatMetric } from '@/format/metrics';
import { countOf } from '@/format/numbers';
import { useHealth } from '@/stores/health.store';
import { useSilentInputs } from '../useSilentInputs';
import { AllowAccess } from './AllowAccess';
import type { DayCardProps } from './card.types';
import { InputRows } from './InputRows';
import { NeedsData, ScoreCard } from './ScoreCard';
import { WeekBars } from './WeekBars';

const WEEK = 7;

export function ActivityCard({ day, isToday, isTile = false }: DayCardProps & { isTile?: boolean }) {
  const { steps, activeKcal } = day.metrics;
  const score = day.derived.activityScore;
  const days = useHealth((state) => state.days);
  const silent = useSilentInputs(day.date, ['steps']);
  const { points, summary: week } = seriesOf(days, 'steps', rangeEnding(day.date, WEEK));
  const extent = isToday ? ' so far' : day.isUnfinished ? ' by the last sync' : '';
  const noSteps = isToday && silent.length === 0 ? 'No steps yet' : 'No steps recorded';
  const rows: [string, string][] = [];
  if (score !== null)
    rows.push([`Score${day.isUnfinished ? ' so far' : ''}`, formatMetric('activityScore', score)]);
  if (activeKcal !== null) rows.push(['Active energy', formatMetric('activeKcal', activeKcal)]);
  if (week?.despite.length === 0) rows.unshift([`${WEEK}-day average`, formatMetric('steps', week.average)]);

  return (
    <ScoreCard
      isTile={isTile}
      score="activityScore"
      date={day.date}
      title="Activity"
      result={
        steps === null ? (
          <NeedsData title={noSteps} reason="Your iPhone counts them while you carry it." />
        ) : (
          <Text variant="title" className="font-bold">
            {formatMetric('steps', steps)}
            <Text variant="caption" className="tracking-normal">{` steps${extent}`}</Text>
          </Text>
        )
      }
      spokenResult={steps === null ? noSteps : `${countOf(steps, 'step')}${extent}`}
    >
      {week && <WeekBars points={points} />}
      <InputRows rows={rows} />
      <AllowAccess inputs={silent} />
    </ScoreCard>
  );
}
