import { createLocalArchives } from './archives/localArchives';
import { createLocalBilling } from './billing/localBilling';
import { createLocalClock } from './clock/localClock';
import type { Devices } from './devices.types';
import { createLocalFiles } from './files/localFiles';
import { createLocalHealth } from './health/localHealth';
import { createLocalLibrary } from './library/localLibrary';
import { createLocalNetwork } from './network/localNetwork';
import type { Network } from './network/network.types';
import { createLocalPhotos } from './photos/localPhotos';

/** The devices of the browser preview and the tests, each with controls that an iPhone lacks. */
export function createLocalDevices(
  send: Network['send'],
  openSettings: Devices['openSettings'],
  openHealthApp = openSettings,
) {
  const clock = createLocalClock();
  return {
    archives: createLocalArchives(),
    billing: createLocalBilling(clock),
    clock,
    files: createLocalFiles(),
    health: createLocalHealth(clock),
    library: createLocalLibrary(clock),
    network: createLocalNetwork(send),
    photos: createLocalPhotos(),
    openSettings,
    openHealthApp,
  } satisfies Devices;
}

export type LocalDevices = ReturnType<typeof createLocalDevices>;
