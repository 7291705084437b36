import { LOAD } from '@health-trends/core/scores';
import { LoadGauge } from '@/components/LoadGauge';
import { Text } from '@/components/Text';
import { formatMetric } from '@/format/metrics';
import { useToday } from '@/stores/clock.store';
import { useSilentInputs } from '../useSilentInputs';
import { describeLoadBasis, describeLoadGap, formatLoad } from '../wording/load';
import { AllowAccess } from './AllowAccess';
import type { DayCardProps } from './card.types';
import { InputRows } from './InputRows';
import { NEEDS_DATA, NeedsData, ScoreCard } from './ScoreCard';

export function LoadCard({ day, isToday }: DayCardProps) {
  const { ratio, label, acute, chronic, chronicDays } = day.shownLoad;
  const silent = useSilentInputs(day.date, ['steps', 'activeKcal']);
  const basis = describeLoadBasis(day, useToday());
  const hasRatio = ratio !== null && label !== null;
  const gap = describeLoadGap(day.shownLoad);
  const ownName = isToday ? 'Today so far' : day.isUnfinished ? 'Part of the day' : 'That day';

  return (
    <ScoreCard
      isTile
      score="loadRatio"
      date={day.date}
      title="Training Load"
      result={hasRatio ? <LoadGauge ratio={ratio} label={label} isCompact /> : <NeedsData reason={gap} />}
      spokenResult={hasRatio ? `${formatMetric('loadRatio', ratio)}, ${label}` : `${NEEDS_DATA}. ${gap}`}
    >
      {chronicDays > 0 && (
        <InputRows
          rows={[
            [`${LOAD.acuteDays}-day load`, formatLoad(acute)],
            [`${LOAD.chronicDays}-day load`, formatLoad(chronic)],
            [ownName, formatLoad(day.load.day?.total)],
          ]}
        />
      )}
      {hasRatio && basis !== '' && <Text variant="caption">{basis}</Text>}
      {/* Steps matter here only in place of energy. The Activity card names them otherwise. */}
      {silent.includes('activeKcal') && <AllowAccess inputs={silent} />}
    </ScoreCard>
  );
}
