import { ACTIVITY, type ScoredDay } from '@health-trends/core/scores';
import { Ring } from '@/components/charts/Ring';
import { Text } from '@/components/Text';
import { formatNumber } from '@/format/numbers';
import { describeSum } from '@/format/scoreInputs';
import { useSeries } from '@/stores/days.store';
import { Inputs } from './Inputs';
import { NEEDS_DATA, NeedsData } from './NeedsData';
import { ScoreCard } from './ScoreCard';

const WEEK = 7;
const NO_STEPS = 'No steps yet today. Your iPhone counts them while you carry it.';

export function ActivityCard({ day }: { day: ScoredDay }) {
  const { steps } = day.metrics;
  const week = useSeries('steps', WEEK).summary;
  const spoken = steps === null ? `${NEEDS_DATA}. ${NO_STEPS}` : `${formatNumber(steps)} steps so far`;
  const notes = [
    describeSum(day.activity),
    week && !week.isSoFar && `This past week you averaged ${formatNumber(week.average)} steps a day.`,
  ];

  return (
    <ScoreCard
      score="activityScore"
      title="Activity"
      caption="Today so far"
      spokenResult={spoken}
      result={
        steps === null ? (
          <NeedsData reason={NO_STEPS} />
        ) : (
          <Ring
            share={steps / ACTIVITY.steps}
            summary={spoken}
            footer={<Text variant="secondary">of {formatNumber(ACTIVITY.steps)}</Text>}
          >
            <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit className="text-[44px]">
              {formatNumber(steps)}
            </Text>
            <Text variant="secondary">steps</Text>
          </Ring>
        )
      }
    >
      {steps !== null && <Inputs score="activityScore" day={day} />}
      {notes.some(Boolean) && <Text variant="secondary">{notes.filter(Boolean).join(' ')}</Text>}
    </ScoreCard>
  );
}
