import { ACTIVITY, wholePoints, type ScoredDay } from '@health-trends/core/scores';
import { Ring } from '@/components/charts/Ring';
import { Columns, Statistic } from '@/components/Columns';
import { Text } from '@/components/Text';
import { formatMetric } from '@/format/metrics';
import { countOf, formatNumber } from '@/format/numbers';

import { useSeries } from '@/stores/days.store';
import { NeedsData } from './NeedsData';
import { ScoreCard } from './ScoreCard';

const WEEK = 7;
const NO_STEPS = { title: 'No steps yet today', reason: 'Your iPhone counts them while you carry it.' };

function describePoints({ activity, metrics }: ScoredDay): string {
  const workouts = `${metrics.workoutMinutes} of ${ACTIVITY.workoutMinutes} workout minutes`;
  return `Your steps add ${countOf(wholePoints(activity, 'steps') ?? 0, 'point')} to the score, and ${workouts} add ${wholePoints(activity, 'workoutMinutes') ?? 0}.`;
}

function Steps({ steps }: { steps: number }) {
  const goal = `of ${formatNumber(ACTIVITY.steps)}`;
  return (
    <Ring
      share={steps / ACTIVITY.steps}
      summary={`${formatNumber(steps)} ${goal} steps`}
      footer={<Text variant="secondary">{goal}</Text>}
    >
      <Text variant="hero" maxFontSizeMultiplier={1} className="text-[44px]">
        {formatNumber(steps)}
      </Text>
      <Text variant="secondary">steps</Text>
    </Ring>
  );
}

export function ActivityCard({ day }: { day: ScoredDay }) {
  const { steps } = day.metrics;
  const { points, summary } = useSeries('steps', WEEK);

  return (
    <ScoreCard
      score="activityScore"
      title="Activity"
      caption="Today so far"
      result={steps === null ? <NeedsData {...NO_STEPS} /> : <Steps steps={steps} />}
      spokenResult={steps === null ? NO_STEPS.title : `${formatNumber(steps)} steps so far`}
    >
      {summary && (
        <Columns>
          <Statistic
            figure={formatMetric('steps', points[WEEK - 2]?.value ?? null)}
            label="Yesterday"
            note="steps"
          />
          <Statistic
            figure={formatMetric('steps', summary.isSoFar ? null : summary.average)}
            label="Average"
            note="past week"
          />
          <Statistic figure={formatMetric('activityScore', day.activity.score)} label="Score" note="so far" />
        </Columns>
      )}
      {steps !== null && <Text variant="secondary">{describePoints(day)}</Text>}
    </ScoreCard>
  );
}
