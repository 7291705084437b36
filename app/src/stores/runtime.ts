import type { Devices } from '@/device/devices.types';
import { openContext, type Context } from '@/services/context';
import { retirable, type Retirable } from '@/services/retirable';
import { useSettings } from './settings.store';

let current: Retirable | null = null;

export async function openRuntime(devices: Devices): Promise<void> {
  current = retirable(await openContext(devices, useSettings.getState));
}

function opened(): Retirable {
  if (!current) throw new Error('The app has not launched yet.');
  return current;
}

/** What stores pass to services. */
export const context = (): Context => opened().context;

/** Cuts off all work until the next launch, and resolves to the one context that still works. */
export const retireContext = (): Promise<Context> => opened().retire();

export const openSystemSettings = (): void => void context().devices.openSettings();
