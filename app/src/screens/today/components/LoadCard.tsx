import { LOAD, type ScoredDay } from '@health-trends/core/scores';
import { Columns, Statistic } from '@/components/Columns';
import { LoadGauge } from '@/components/LoadGauge';
import { Text } from '@/components/Text';
import { formatMetric } from '@/format/metrics';
import { UNKNOWN, countOf, formatNumber } from '@/format/numbers';
import { loadGap } from '../wording';
import { AllowAccess, NEEDS_DATA, NeedsData } from './NeedsData';
import { ScoreCard } from './ScoreCard';

// One decimal, so that dividing the shown loads gives the shown ratio.
const loadFigure = (load: number | null | undefined) =>
  typeof load === 'number' ? formatNumber(load, 1) : UNKNOWN;
const coverage = (known: number, days: number) =>
  known === days ? 'daily load' : `from ${countOf(known, 'day')}`;

function describeToday({ load: { day }, metrics }: ScoredDay): string {
  if (!day) return 'No activity recorded yet today.';
  const energy = `${loadFigure(day.energyPoints)} for ${formatNumber(day.kcal)} active kcal`;
  const workouts =
    metrics.workoutMinutes > 0
      ? `plus ${countOf(metrics.workoutMinutes, 'workout minute')}`
      : 'and no workout yet';
  return `Today’s load: ${energy}, ${workouts}.`;
}

interface LoadCardProps {
  today: ScoredDay;
  /** The day on which the windows end: yesterday, until today has caught up. */
  shown: ScoredDay;
}

export function LoadCard({ today, shown }: LoadCardProps) {
  const { loadRatio, loadLabel, acuteLoad, chronicLoad } = shown.derived;
  const { acuteDays, chronicDays, estimatedDays } = shown.load;
  const hasRatio = loadRatio !== null && loadLabel !== null;
  const isEstimated = estimatedDays > 0 || today.load.day?.isEstimated;

  return (
    <ScoreCard
      score="loadRatio"
      title="Training Load"
      caption={`${LOAD.acuteDays} days against ${LOAD.chronicDays}, ${shown === today ? 'including today' : 'up to yesterday'}`}
      result={
        hasRatio ? <LoadGauge ratio={loadRatio} label={loadLabel} /> : <NeedsData reason={loadGap(shown)} />
      }
      showsIntake={hasRatio}
      spokenResult={
        hasRatio
          ? `${formatMetric('loadRatio', loadRatio)}, ${loadLabel}`
          : `${NEEDS_DATA}. ${loadGap(shown)}`
      }
    >
      {chronicDays === 0 ? (
        <AllowAccess />
      ) : (
        <>
          <Columns>
            <Statistic
              figure={loadFigure(acuteLoad)}
              label={`${LOAD.acuteDays} days`}
              note={coverage(acuteDays, LOAD.acuteDays)}
            />
            <Statistic
              figure={loadFigure(chronicLoad)}
              label={`${LOAD.chronicDays} days`}
              note={coverage(chronicDays, LOAD.chronicDays)}
            />
            <Statistic figure={loadFigure(today.load.day?.total)} label="Today" note="so far" />
          </Columns>
          <Text variant="secondary">
            {describeToday(today)}
            {isEstimated && ' Where no active energy was recorded, it is estimated from your steps.'}
          </Text>
        </>
      )}
    </ScoreCard>
  );
}
