import type { MeasuredRegularity } from '@health-trends/core/insights';
import { Card, CardHeading, Divider } from '@/components/Card';
import { Columns, Statistic } from '@/components/Columns';
import { formatTime } from '@/format/dates';
import { formatDuration } from '@/format/numbers';
import { useToday } from '@/stores/clock.store';
import { useRegularity } from '@/stores/insights.store';
import { useWindow } from '@/stores/window.store';
import { WindowChoice } from '../components/WindowChoice';
import { NightBars } from './charts/NightBars';
import { NoResult } from './NoResult';
import { needsDays } from './wording';

function Nights({ nights, trackedNights, average, spread }: MeasuredRegularity) {
  const today = useToday();
  return (
    <Card>
      <CardHeading
        title="Bed and wake times"
        caption={`From ${trackedNights} of the last ${nights.length} nights`}
      />
      <NightBars nights={nights} average={average} today={today} />
      <Divider />
      <Columns>
        <Statistic
          figure={formatTime(average.bed)}
          label="Fall asleep"
          note={`give or take ${formatDuration(spread.bed)}`}
        />
        <Statistic
          figure={formatTime(average.wake)}
          label="Wake"
          note={`give or take ${formatDuration(spread.wake)}`}
        />
      </Columns>
    </Card>
  );
}

export function Regularity() {
  const regularity = useRegularity(useWindow());
  return (
    <>
      <WindowChoice />
      {regularity?.status === 'measured' && <Nights {...regularity} />}
      {regularity?.status === 'needsDays' && (
        <NoResult
          insight="regularity"
          title={needsDays(regularity.missingDays, 'night')}
          message="It takes fully tracked nights from Health. A longer window may hold more."
        />
      )}
    </>
  );
}
