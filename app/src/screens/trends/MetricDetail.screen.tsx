import { WINDOWS, type WindowDays } from '@health-trends/core/model';
import { allowedWindow } from '@health-trends/core/plan';
import { daysBetween } from '@health-trends/core/time';
import { useState } from 'react';
import { Later } from '@/components/Later';
import { WindowPills } from '@/components/WindowPills';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { whenAllowed } from '@/stores/paywall.store';
import { useTier } from '@/stores/plan.store';
import { chooseWindow, useWindows } from '@/stores/window.store';
import { MetricContext } from './components/MetricContext';
import { MetricHistory } from './components/MetricHistory';

export function MetricDetailScreen({ route, navigation }: ScreenProps<'MetricDetail'>) {
  const { metric, date } = route.params;
  const [today, tier] = [useToday(), useTier()];
  const { top, below } = useWindows(navigation);
  // The day that it was opened on widens this screen's window, until the user picks one.
  const [hasPicked, setHasPicked] = useState(false);
  const age = date && !hasPicked ? daysBetween(date, today) : 0;
  const widened = (chosen: WindowDays) =>
    allowedWindow(WINDOWS.find((days) => days >= chosen && days > age) ?? chosen, tier);

  const pick = (days: WindowDays) =>
    whenAllowed(navigation, days, () => {
      setHasPicked(true);
      chooseWindow(navigation, days);
    });

  return (
    <Page>
      <WindowPills selected={widened(top)} tier={tier} onSelect={pick} />
      <MetricHistory key={`${metric} ${date}`} metric={metric} windowDays={widened(top)} openedOn={date} />
      <Later>
        <MetricContext metric={metric} windowDays={widened(below)} />
      </Later>
    </Page>
  );
}
