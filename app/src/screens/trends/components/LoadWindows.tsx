import { LOAD, type ScoredDay } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { Divider } from '@/components/Card';
import { Columns, Statistic } from '@/components/Columns';
import { LoadGauge } from '@/components/LoadGauge';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { UNKNOWN, countOf, formatNumber } from '@/format/numbers';

const figureOf = (load: number | null) => (load === null ? UNKNOWN : formatNumber(load, 1));

function describeOwnLoad({ date, load, shownLoad, isUnfinished }: ScoredDay, today: LocalDate): string {
  const subject = date === today ? 'Today’s load' : 'This day’s load';
  if (!load.day && !isUnfinished) return 'This day recorded no activity, so neither average counts it.';
  const own = load.day
    ? `${subject} is ${formatNumber(load.day.total)}${isUnfinished ? ' so far' : ''}.`
    : `${subject} is not known yet.`;
  return shownLoad.date === date
    ? own
    : `${own} It joins in once it reaches ${figureOf(shownLoad.acute)}, or the whole day is in. Until then, both averages end on ${formatDate(shownLoad.date)}.`;
}

/** The two averages behind a day's ratio, as its card on Today has them. */
export function LoadWindows({ day, today }: { day: ScoredDay; today: LocalDate }) {
  const { ratio, label, acute, chronic, acuteDays, chronicDays } = day.shownLoad;
  return (
    <>
      {ratio !== null && label !== null && <LoadGauge ratio={ratio} label={label} />}
      <Columns>
        <Statistic
          figure={figureOf(acute)}
          label={`${LOAD.acuteDays}-day load`}
          note={`average of ${countOf(acuteDays, 'day')}`}
        />
        <Statistic
          figure={figureOf(chronic)}
          label={`${LOAD.chronicDays}-day load`}
          note={`average of ${countOf(chronicDays, 'day')}`}
        />
      </Columns>
      <Divider />
      <Text variant="secondary">{describeOwnLoad(day, today)}</Text>
    </>
  );
}
