import type { Settings } from '@health-trends/core/model';
import { createApi, type Api } from '@/api/api';
import { openDatabase, type Database } from '@/data/database';
import type { Devices } from '@/device/devices.types';

/** What every service takes as its first argument. */
export interface Context {
  api: Api;
  db: Database;
  devices: Devices;
  settings(): Settings;
}

export async function openContext(devices: Devices, settings: () => Settings): Promise<Context> {
  return {
    api: createApi(devices.network, () => settings().installId),
    db: await openDatabase(),
    devices,
    settings,
  };
}
