import { MINUTE_MS } from '@health-trends/core/time';
import { AppState } from 'react-native';
import type { Devices } from '@/device/devices.types';
import { finishErase } from '@/services/erase.service';
import { letScreenUpdate } from '@/services/letScreenUpdate';
import { checkHealthAccess } from './access.store';
import { loadChoices } from './choices.store';
import { tick, useClock } from './clock.store';
import { checkConnection } from './connection.store';
import { createStore } from './createStore';
import { loadOlderDays, loadRecentDays } from './health.store';
import { loadMeals, resumeMeals } from './meals.store';
import { loadPlan, verifyPlan } from './plan.store';
import { refreshHealth } from './refresh.store';
import { loadReports } from './reports.store';
import { context, openRuntime } from './runtime';
import { loadScan, runAutoScan } from './scan.store';
import { forgetSettings, loadSettings } from './settings.store';
import { loadTags } from './tags.store';
import { loadTravel } from './travel.store';

type Launch = { phase: 'opening' } | { phase: 'ready' } | { phase: 'failed'; cause: string };

export const useLaunch = createStore<Launch>({ phase: 'opening' });

/** Catches up with the world outside the app. Each store shows its own failure, and none stops another. */
export async function resume(): Promise<void> {
  tick();
  const scanOncePermitted = Promise.allSettled([verifyPlan(), checkConnection()]).then(runAutoScan);
  await Promise.allSettled([refreshHealth(), checkHealthAccess(), resumeMeals(), scanOncePermitted]);
}

/** Reads what is stored, Today's part first. Screens open from this, and never wait for Health or the network. */
export async function launch(devices: Devices): Promise<void> {
  useLaunch.setState({ phase: 'opening' }, true);
  try {
    await Promise.all([loadSettings(), openRuntime(devices)]);
    await finishErase(context(), forgetSettings);
    await loadTravel();
    tick();
    // The days come after what their scores depend on, so that they are scored once.
    await Promise.all([loadTags(), loadChoices(), loadRecentDays(), loadPlan()]);
    useLaunch.setState({ phase: 'ready' }, true);
    // A timer alone can fire before Today's first frame.
    await new Promise(requestAnimationFrame);
    await letScreenUpdate();
    await Promise.all([loadOlderDays(), loadMeals(), loadReports(), loadScan()]);
  } catch (error) {
    useLaunch.setState(
      { phase: 'failed', cause: error instanceof Error ? error.message : String(error) },
      true,
    );
    return;
  }
  await resume();
}

/** Follows the foreground, the connection and the clock. Returns a function that stops. */
export function followDevice(): () => void {
  const { clock, network } = context().devices;
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void resume();
  });
  const stopNetwork = network.onChange((isOnline) => {
    void Promise.allSettled([checkConnection(), isOnline && resumeMeals()]);
  });

  let timer: ReturnType<typeof setTimeout>;
  function waitForNextMinute() {
    timer = setTimeout(onMinute, MINUTE_MS - (clock.now() % MINUTE_MS));
  }
  function onMinute() {
    const before = useClock.getState();
    tick();
    const { today, calendar } = useClock.getState();
    if (today !== before.today || calendar !== before.calendar) void refreshHealth();
    waitForNextMinute();
  }
  waitForNextMinute();

  return () => {
    foreground.remove();
    stopNetwork();
    clearTimeout(timer);
  };
}
