import type { DailyMetrics, SleepSession } from '@health-trends/core/model';
import { dayOn, type ScoredDay } from '@health-trends/core/scores';
import { addDays } from '@health-trends/core/time';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { Later } from '@/components/Later';
import { ListRow, ListSection } from '@/components/List';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { formatDuration } from '@/format/numbers';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import { useHealth } from '@/stores/health.store';
import { DayGate } from '../components/DayGate';
import { joinSentences, nameOfTracker } from '../wording/inputs';
import { NightTimes } from './NightTimes';
import { StageChart } from './StageChart';
import { lengthInMinutes } from './StageLanes';
import { StageTotals } from './StageTotals';
import { useUsualNight } from './useUsualNight';
import { describeNight, formatTimes } from './wording';

function describeSource(
  { sleepMinutes, sleepEfficiency, isNightIncomplete }: DailyMetrics,
  night: SleepSession,
) {
  const source = `Source: ${nameOfTracker(night.tracker)}.`;
  if (sleepMinutes === null) return `${source} It recorded time in bed, and no sleep.`;
  return joinSentences([
    source,
    night.deepMinutes === null && 'It recorded no stages.',
    sleepEfficiency === null &&
      !isNightIncomplete &&
      'Efficiency needs at least 4 hours from a tracker that records waking.',
  ]);
}

function Night({ day }: { day: ScoredDay }) {
  const { date, metrics } = day;
  const { night } = metrics;
  const usual = useUsualNight(day);
  const { figure, unit, times, comparison } = describeNight(metrics, usual);
  if (figure === null) return <NoNight />;
  return (
    <>
      <Card>
        <View accessible>
          <Text variant="label">{`${formatDate(addDays(date, -1), 'EEE')} to ${formatDate(date)}`}</Text>
          <Figure variant="statistic" figure={figure} unit={unit} />
          <Text variant="secondary">{comparison ?? times}</Text>
        </View>
        {night && <StageChart session={night} />}
        {night && <Text variant="caption">{describeSource(metrics, night)}</Text>}
      </Card>
      <Later>
        {night && <StageTotals night={night} usual={usual} />}
        {metrics.sleepMinutes !== null && <NightTimes metrics={metrics} usual={usual} />}
      </Later>
    </>
  );
}

const NoNight = () => (
  <EmptyState
    icon={MoonStar}
    title="No night was recorded"
    message="Wear your watch to bed, with Sleep switched on in the Health app."
  />
);

function OtherSleep({ sessions }: { sessions: readonly SleepSession[] }) {
  return (
    <ListSection heading="Other sleep" footnote="It is not part of the night, or of any score.">
      {sessions.map((session) => {
        const { start, tracker, isNap, startMinute, endMinute, sleepMinutes } = session;
        const length =
          sleepMinutes === null
            ? `${formatDuration(lengthInMinutes(session))} in bed`
            : formatDuration(sleepMinutes);
        return (
          <ListRow
            key={`${start} ${tracker}`}
            title={`${isNap ? 'Nap' : 'Second sleep'}, ${length}`}
            description={`${formatTimes(startMinute, endMinute)} · ${nameOfTracker(tracker)}`}
          />
        );
      })}
    </ListSection>
  );
}

export function NightScreen({ navigation, route }: ScreenProps<'Night'>) {
  const { date } = route.params;
  const day = useHealth((state) => dayOn(state.days, date));
  const otherSleep = day?.metrics.otherSleep ?? [];
  return (
    <Page>
      <DayGate date={date}>
        {day ? <Night day={day} /> : <NoNight />}
        <Later>
          {otherSleep.length > 0 && <OtherSleep sessions={otherSleep} />}
          <ListSection>
            <ListRow
              icon={MoonStar}
              title="Sleep over time"
              onPress={() => navigation.push('MetricDetail', { metric: 'sleepMinutes', date })}
            />
          </ListSection>
        </Later>
      </DayGate>
    </Page>
  );
}
