import { BASELINE, MAX_SCORE, recoveryBandOf, recoveryStandingOf } from '@health-trends/core/scores';
import { Text } from '@/components/Text';
import { RECOVERY_BANDS } from '@/format/recovery';
import { useHealth } from '@/stores/health.store';
import { useSilentInputs } from '../useSilentInputs';
import { describeCaveats, describeRecoveryGap, describeStanding } from '../wording/recovery';
import { AllowAccess } from './AllowAccess';
import type { DayCardProps } from './card.types';
import { RecoveryInputs } from './RecoveryInputs';
import { NEEDS_DATA, NEEDS_WATCH, NeedsData, ScoreCard } from './ScoreCard';
import { ScoreRing } from './ScoreRing';

const CARD = { score: 'recovery', title: 'Recovery' } as const;

export function RecoveryCard({ day, isToday }: DayCardProps) {
  const days = useHealth((state) => state.days);
  const silent = useSilentInputs(day.date, ['hrv', 'restingHr', 'sleep']);
  const score = day.derived.recovery;

  function scored(value: number) {
    const { word, color } = RECOVERY_BANDS[recoveryBandOf(value)];
    const standing = recoveryStandingOf(days, day.date);
    const place = standing && describeStanding(standing);
    return {
      ring: <ScoreRing score={value} color={color} />,
      result: (
        <>
          <Text variant="figure">{word}</Text>
          <Text variant="secondary">{place ?? `Out of ${MAX_SCORE}`}</Text>
        </>
      ),
      spokenResult: `${Math.round(value)} of ${MAX_SCORE}, ${word}${place ? `. ${place}` : ''}`,
    };
  }

  function unscored() {
    const reason = describeRecoveryGap(days, day, isToday);
    return { result: <NeedsData reason={reason} />, spokenResult: `${NEEDS_DATA}. ${reason}` };
  }

  const caveats = score === null ? '' : describeCaveats(days, day);
  return (
    <ScoreCard
      {...CARD}
      {...(score === null ? unscored() : scored(score))}
      date={day.date}
      footnote={`Against your last ${BASELINE.windowDays} days`}
    >
      <RecoveryInputs day={day} isToday={isToday} />
      {caveats !== '' && <Text variant="caption">{caveats}</Text>}
      <AllowAccess inputs={silent} />
    </ScoreCard>
  );
}

/** For someone whose heart nothing measures, where three empty columns would only take room. */
export function RecoveryTile({ day }: DayCardProps) {
  const silent = useSilentInputs(day.date, ['hrv', 'restingHr']);
  return (
    <ScoreCard
      {...CARD}
      isTile
      date={day.date}
      result={<NeedsData reason={NEEDS_WATCH} />}
      spokenResult={`${NEEDS_DATA}. ${NEEDS_WATCH}`}
    >
      <AllowAccess inputs={silent} />
    </ScoreCard>
  );
}
