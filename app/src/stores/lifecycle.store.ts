import { MINUTE_MS } from '@health-trends/core/time';
import { AppState } from 'react-native';
import type { Devices } from '@/device/devices.types';
import { finishErase } from '@/services/erase.service';
import { letScreenUpdate } from '@/services/letScreenUpdate';
import { tick, useClock } from './clock.store';
import { checkConnection } from './connection.store';
import { createStore } from './createStore';
import { loadHealth, refreshHealth } from './health.store';
import { loadMeals, resumeMeals } from './meals.store';
import { loadPlan, verifyPlan } from './plan.store';
import { loadReports } from './reports.store';
import { context, openRuntime } from './runtime';
import { loadScan, runAutoScan } from './scan.store';
import { forgetSettings, loadSettings } from './settings.store';

type Launch = { phase: 'opening' } | { phase: 'ready' } | { phase: 'failed'; cause: string };

export const useLaunch = createStore<Launch>({ phase: 'opening' });

/** Catches up with the world outside the app. Each store shows its own failure, and none stops another. */
export async function resume(): Promise<void> {
  tick();
  const scanOncePermitted = Promise.allSettled([verifyPlan(), checkConnection()]).then(runAutoScan);
  await Promise.allSettled([refreshHealth(), resumeMeals(), scanOncePermitted]);
}

/** Reads what is stored, Today's part first. Screens open from this, and never wait for Health or the network. */
export async function launch(devices: Devices): Promise<void> {
  useLaunch.setState({ phase: 'opening' }, true);
  try {
    await Promise.all([loadSettings(), openRuntime(devices)]);
    await finishErase(context(), forgetSettings);
    tick();
    await Promise.all([loadHealth(), loadPlan()]);
    useLaunch.setState({ phase: 'ready' }, true);
    await letScreenUpdate();
    await Promise.all([loadMeals(), loadReports(), loadScan()]);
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
    const { today } = useClock.getState();
    tick();
    if (useClock.getState().today !== today) void refreshHealth();
    waitForNextMinute();
  }
  waitForNextMinute();

  return () => {
    foreground.remove();
    stopNetwork();
    clearTimeout(timer);
  };
}
