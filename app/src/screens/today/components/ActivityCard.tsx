import { ACTIVITY, type ScoredDay } from '@health-trends/core/scores';
import { Ring } from '@/components/charts/Ring';
import { Columns, Statistic } from '@/components/Columns';
import { Text } from '@/components/Text';
import { formatMetric } from '@/format/metrics';
import { formatNumber } from '@/format/numbers';
import { describeInput, scoreInputs } from '@/format/scoreInputs';
import { useSeries, useTargets } from '@/stores/days.store';
import { NEEDS_DATA, NeedsData } from './NeedsData';
import { ScoreCard } from './ScoreCard';

const WEEK = 7;
const NO_STEPS = 'No steps yet today. Your iPhone counts them while you carry it.';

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
  const inputs = scoreInputs('activityScore', day, useTargets());

  return (
    <ScoreCard
      score="activityScore"
      title="Activity"
      caption="Today so far"
      result={steps === null ? <NeedsData reason={NO_STEPS} /> : <Steps steps={steps} />}
      spokenResult={steps === null ? `${NEEDS_DATA}. ${NO_STEPS}` : `${formatNumber(steps)} steps so far`}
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
      {steps !== null && <Text variant="secondary">{inputs.map(describeInput).join('. ')}.</Text>}
    </ScoreCard>
  );
}
