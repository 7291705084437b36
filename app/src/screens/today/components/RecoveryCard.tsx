import { BASELINE, MAX_SCORE, isShortNight, type ScoredDay } from '@health-trends/core/scores';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { Ring } from '@/components/charts/Ring';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatDuration } from '@/format/numbers';
import { describeSum } from '@/format/scoreInputs';
import { hasHeartSignals, recoveryCaveats, recoveryGap } from '../wording';
import { Inputs } from './Inputs';
import { AllowAccess, NEEDS_DATA, NeedsData } from './NeedsData';
import { ScoreCard } from './ScoreCard';

function thirdOf(score: number) {
  if (score >= (2 * MAX_SCORE) / 3) return { word: 'High', color: 'success' } as const;
  return score >= MAX_SCORE / 3
    ? ({ word: 'Moderate', color: 'accent' } as const)
    : ({ word: 'Low', color: 'warning' } as const);
}

function Score({ score }: { score: number }) {
  const { word, color } = thirdOf(score);
  return (
    <Ring
      share={score / MAX_SCORE}
      color={color}
      summary={`${score} of ${MAX_SCORE}`}
      footer={<Text variant="strong">{word}</Text>}
    >
      <Text variant="hero">{score}</Text>
      <Text variant="secondary">of {MAX_SCORE}</Text>
    </Ring>
  );
}

interface RecoveryCardProps {
  day: ScoredDay;
  /** Without a watch, three empty columns would only take room. */
  isCompact: boolean;
}

export function RecoveryCard({ day, isCompact }: RecoveryCardProps) {
  const { recovery, metrics } = day;
  const score = recovery.score === null ? null : Math.round(recovery.score);
  const notes = [describeSum(recovery), ...recoveryCaveats(day)].filter(Boolean).join(' ');

  return (
    <ScoreCard
      score="recovery"
      title="Recovery"
      caption={`Compared with your last ${BASELINE.windowDays} days`}
      result={score === null ? <NeedsData reason={recoveryGap(day)} /> : <Score score={score} />}
      showsIntake={score !== null}
      spokenResult={
        score === null
          ? `${NEEDS_DATA}. ${recoveryGap(day)}`
          : `${score} of ${MAX_SCORE}, ${thirdOf(score).word}`
      }
    >
      {!isCompact && <Inputs score="recovery" day={day} />}
      {notes !== '' && <Text variant="secondary">{notes}</Text>}
      {isShortNight(metrics) && (
        <Notice
          tone="warning"
          icon={MoonStar}
          title={`A short night: ${formatDuration(metrics.sleepMinutes ?? 0)} asleep`}
          message="Recovery counts how soundly you slept, not how long."
        />
      )}
      {!hasHeartSignals(day) && <AllowAccess />}
    </ScoreCard>
  );
}
