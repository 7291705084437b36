import type { Devices } from '@/device/devices.types';
import { openContext, type Context } from '@/services/context';
import { useSettings } from './settings.store';

let current: Context | null = null;

export async function openRuntime(devices: Devices): Promise<void> {
  current = await openContext(devices, useSettings.getState);
}

/** What stores pass to services. */
export function context(): Context {
  if (!current) throw new Error('The app has not launched yet.');
  return current;
}

export const openSystemSettings = (): void => void context().devices.openSettings();
