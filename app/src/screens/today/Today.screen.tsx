import { dayOn, loadCardDay } from '@health-trends/core/scores';
import { addDays } from '@health-trends/core/time';
import { useState } from 'react';
import { Later } from '@/components/Later';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { Page } from '@/layouts/Page.layout';
import { useToday } from '@/stores/clock.store';
import { rereadHealth, useHealth } from '@/stores/health.store';
import { ActivityCard } from './components/ActivityCard';
import { LoadCard } from './components/LoadCard';
import { MissingInputBanner } from './components/MissingInputBanner';
import { RecoveryCard } from './components/RecoveryCard';
import { StressCard } from './components/StressCard';
import { hasHeartSignals } from './wording';

export function TodayScreen() {
  const date = useToday();
  const days = useHealth((state) => state.days);
  const hasWatch = useHealth((state) => state.hasWatch);
  const [isPulled, setIsPulled] = useState(false);
  const today = dayOn(days, date);
  if (!today) return null;
  const yesterday = dayOn(days, addDays(date, -1));

  function onRefresh() {
    setIsPulled(true);
    void rereadHealth().finally(() => setIsPulled(false));
  }

  // Someone without a watch is led by what they have.
  const leadsWithRecovery = hasWatch || hasHeartSignals(today);
  const recovery = <RecoveryCard day={today} isCompact={!leadsWithRecovery} />;

  return (
    <Page refresh={{ isRefreshing: isPulled, onRefresh }}>
      <Text variant="label" className="-mb-1 px-2">
        {formatDate(date, 'EEEE d MMMM')}
      </Text>
      <MissingInputBanner today={today} />
      {leadsWithRecovery ? recovery : <ActivityCard day={today} />}
      <LoadCard today={today} shown={loadCardDay(today, yesterday)} />
      <Later>
        {!leadsWithRecovery && recovery}
        <StressCard day={today} />
      </Later>
    </Page>
  );
}
