import type { HealthType } from '@health-trends/core/model';
import { resume, useLaunch } from '@/stores/lifecycle.store';
import { applyToDevices, devices } from './devices';
import { usePhone, type PhoneState } from './panel.store';
import { reinstall } from './storage';

/** Resolves once the app has opened its database. */
export const whenLaunched = () =>
  new Promise<void>((resolve) => {
    if (useLaunch.getState().phase === 'ready') return resolve();
    const stop = useLaunch.subscribe(({ phase }) => {
      if (phase !== 'ready') return;
      stop();
      resolve();
    });
  });

/** As if the user came back to the app. Resolves when it has caught up. */
export const foreground = (): Promise<void> => whenLaunched().then(resume);

export function setPhone(changes: Partial<PhoneState>): void {
  applyToDevices(changes);
  usePhone.setState(changes);
}

/** On an iPhone these changes are made outside the app, so the app then returns to the foreground. */
export function changePhone(changes: Partial<PhoneState>): Promise<void> {
  setPhone(changes);
  return foreground();
}

/** Takes a wall-clock time such as `2026-05-12T09:00`, or null for the real time. */
export async function setNow(wallClock: string | null): Promise<void> {
  if (wallClock === null) return changePhone({ setTime: null });
  const [date = '', hours, minutes] = wallClock.split(/[T:]/);
  const setTime = devices.clock.calendar().instantAt(date, Number(hours) * 60 + Number(minutes));
  if (!Number.isFinite(setTime)) throw new RangeError(`"${wallClock}" is not like 2026-05-12T09:00.`);
  return changePhone({ setTime });
}

/** As after an update that adds types, or on a new phone. It lasts until the app asks, or the page reloads. */
export function forgetAsking(unasked: readonly HealthType[]): Promise<void> {
  devices.health.set({ unasked });
  return foreground();
}

export function freshInstall(): void {
  setPhone({ deniedReads: [], deniedWrites: [], isLocked: false, isOnline: true });
  reinstall();
}
