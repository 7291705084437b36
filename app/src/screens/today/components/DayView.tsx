import { dayOn } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Later } from '@/components/Later';
import { useToday } from '@/stores/clock.store';
import { useHealth } from '@/stores/health.store';
import { ActivityCard } from '../cards/ActivityCard';
import type { DayCardProps } from '../cards/card.types';
import { FoodCard } from '../cards/FoodCard';
import { LoadCard } from '../cards/LoadCard';
import { NoteCard } from '../cards/NoteCard';
import { RecoveryCard, RecoveryTile } from '../cards/RecoveryCard';
import { SleepCard } from '../cards/SleepCard';
import { StressCard } from '../cards/StressCard';
import { WorkoutsCard } from '../cards/WorkoutsCard';
import { useWearsTracker } from '../useSilentInputs';
import { DayGate } from './DayGate';
import { DaySummary } from './DaySummary';
import { MissingInputBanner } from './MissingInputBanner';
import { NewTypesNotice } from './NewTypesNotice';
import { WeekStrip } from './WeekStrip';

const TILES = 'flex-row flex-wrap gap-3';

function Scores(props: DayCardProps) {
  if (useWearsTracker(props.day.date)) {
    return (
      <>
        <RecoveryCard {...props} />
        <View className={TILES}>
          <LoadCard {...props} />
          <StressCard {...props} />
        </View>
      </>
    );
  }
  // Someone without a watch is led by what they have.
  return (
    <>
      <View className={TILES}>
        <LoadCard {...props} />
        <ActivityCard {...props} isTile />
      </View>
      <View className={TILES}>
        <RecoveryTile {...props} />
        <StressCard {...props} />
      </View>
    </>
  );
}

const Details = memo(function Details({ date }: { date: LocalDate }) {
  const day = useHealth((state) => dayOn(state.days, date));
  const isToday = useToday() === date;
  const wearsTracker = useWearsTracker(date);
  return (
    <>
      {day && (
        <>
          <SleepCard day={day} isToday={isToday} />
          <WorkoutsCard day={day} isToday={isToday} />
          {wearsTracker && <ActivityCard day={day} isToday={isToday} />}
          <FoodCard day={day} isToday={isToday} />
        </>
      )}
      <NoteCard date={date} />
      {isToday && wearsTracker && <NewTypesNotice />}
    </>
  );
});

interface DayViewProps {
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Any day. Its scores fill the first screenful, and the rest follows a change of day a frame later. */
export function DayView({ date, onSelect }: DayViewProps) {
  const day = useHealth((state) => dayOn(state.days, date));
  const isToday = useToday() === date;
  const detailsDate = useDeferredValue(date);
  return (
    <View className="gap-3">
      <WeekStrip selected={date} onSelect={onSelect} />
      <DayGate date={date}>
        <DaySummary date={date} day={day} isToday={isToday} />
        {day && isToday && <MissingInputBanner today={day} />}
        {day && <Scores day={day} isToday={isToday} />}
        <Later>
          <Details date={detailsDate} />
        </Later>
      </DayGate>
    </View>
  );
}
