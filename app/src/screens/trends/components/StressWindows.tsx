import { STRESS, type ScoredDay } from '@health-trends/core/scores';
import { Divider } from '@/components/Card';
import { Columns, Statistic } from '@/components/Columns';
import { Text } from '@/components/Text';
import { formatMetric } from '@/format/metrics';
import { formatSigned } from '@/format/numbers';

/** The two averages of the index behind a day's trend. */
export function StressWindows({ day: { stress, derived } }: { day: ScoredDay }) {
  const { priorMean, recentMean, change, isWithinUsualSwing } = stress;
  if (change === null) return null;
  return (
    <>
      <Columns>
        <Statistic
          figure={formatMetric('stressIndex', priorMean)}
          label={`${STRESS.priorDays} days before`}
        />
        <Statistic
          figure={formatMetric('stressIndex', recentMean)}
          label={`Last ${STRESS.recentDays} days`}
        />
      </Columns>
      <Text variant="secondary">
        The change, {formatSigned(change, 2)}, reads as {derived.stressTrend}
        {isWithinUsualSwing && derived.stressTrend !== 'steady' && ', but lies within your usual swing'}.
      </Text>
      <Divider />
    </>
  );
}
