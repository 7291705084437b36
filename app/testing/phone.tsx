import type { Settings } from '@health-trends/core/model';
import { createFakeServer } from '@health-trends/server/fake';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Alert, AppState } from 'react-native';
import { App } from '@/App';
import { createLocalDevices } from '@/device/localDevices';
import { resetStores } from '@/stores/createStore';
import { launch as launchApp } from '@/stores/lifecycle.store';
import { context, openRuntime } from '@/stores/runtime';
import { resetSettings, updateSettings } from '@/stores/settings.store';
import { sendAsIphone } from './iphoneFetch';
import { replaceDatabaseFile } from './sqlite';

interface PhoneOptions {
  /** Wall-clock time in `zone`. */
  now?: string;
  zone?: string;
  /** Unless this says otherwise, onboarding is behind the user. */
  settings?: Partial<Settings>;
}

const SETTLING_TURNS = 5;

/** Lets the work that is already under way finish, and the screens follow it. */
export async function settle(): Promise<void> {
  for (let turn = 0; turn < SETTLING_TURNS; turn++) {
    await act(() => new Promise<void>((resolve) => setTimeout(resolve, 0)));
  }
}

/** Taps the control with this role and name, as VoiceOver would find it. */
export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

/** A phone with nothing stored, on which the real screens, stores and SQL run. */
export function createPhone({
  now = '2026-05-12T09:00',
  zone = 'Europe/Prague',
  settings,
}: PhoneOptions = {}) {
  replaceDatabaseFile();
  void AsyncStorage.clear();
  resetStores();
  resetSettings();
  updateSettings({ disclaimerAccepted: true, onboarded: true, ...settings });

  const server = createFakeServer();
  const openSettings = jest.fn(async () => undefined);
  const openHealthApp = jest.fn(async () => undefined);
  const devices = createLocalDevices(sendAsIphone(server), openSettings, openHealthApp);
  const alerts = jest.spyOn(Alert, 'alert').mockReset();
  const appState = jest.spyOn(AppState, 'addEventListener').mockClear();

  function setNow(wallClock: string) {
    const [date = '', hours, minutes] = wallClock.split(/[T:]/);
    devices.clock.set(devices.clock.calendar().instantAt(date, Number(hours) * 60 + Number(minutes)));
  }
  devices.clock.travelTo(zone);
  setNow(now);

  async function launch() {
    void launchApp(devices);
    render(<App devices={devices} />);
    await settle();
  }

  return {
    devices,
    server,
    openSettings,
    openHealthApp,
    setNow,
    launch,
    /** For testing services and stores without any screen. */
    async openContext() {
      await openRuntime(devices);
      return context();
    },
    async restart() {
      screen.unmount();
      resetStores();
      appState.mockClear();
      await launch();
    },
    async foreground() {
      const listeners = appState.mock.calls.filter(([event]) => event === 'change');
      await act(async () => listeners.forEach(([, listener]) => listener('active')));
      await settle();
    },
    /** The title and message of the newest system alert. */
    question: () => alerts.mock.lastCall?.slice(0, 2).join('\n') ?? null,
    async answer(label: string) {
      const button = alerts.mock.lastCall?.[2]?.find(({ text }) => text === label);
      if (!button) throw new Error(`No alert offers "${label}".`);
      alerts.mockClear();
      await act(async () => button.onPress?.());
      await settle();
    },
  };
}

export const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();
