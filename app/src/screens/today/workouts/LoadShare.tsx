import type { DayWorkout } from '@health-trends/core/model';
import type { ScoredDay } from '@health-trends/core/scores';
import { Card, CardHeading } from '@/components/Card';
import { Figure } from '@/components/Columns';
import { ListSection, SwitchRow } from '@/components/List';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { formatSigned } from '@/format/numbers';
import { setWorkoutLeftOut } from '@/stores/choices.store';
import { ProgressBar } from '../cards/ProgressBar';
import { formatLoad } from '../wording/load';
import { describeCounting } from './wording';

/** What a workout added to its day's load, and the way to take that back. */
export function LoadShare({ day, workout }: { day: ScoredDay; workout: DayWorkout }) {
  const total = day.load.day?.total;
  const leaveOut = (isLeftOut: boolean) =>
    void setWorkoutLeftOut(workout.id, isLeftOut).catch(() =>
      showToast('That could not be saved. Try again.'),
    );
  return (
    <>
      <Card className="gap-2">
        <CardHeading title="Added to your load" />
        <Figure
          variant="statistic"
          figure={formatSigned(workout.countedMinutes)}
          unit={total ? `of the day’s ${formatLoad(total)}${day.isUnfinished ? ' so far' : ''}` : undefined}
        />
        <ProgressBar share={total ? workout.countedMinutes / total : 0} />
        <Text variant="secondary">{describeCounting(workout)}</Text>
      </Card>
      <ListSection footnote="It stays in Health. The day’s active energy counts towards the load either way.">
        <SwitchRow title="Leave this workout out" isOn={workout.isLeftOut} onChange={leaveOut} />
      </ListSection>
    </>
  );
}
