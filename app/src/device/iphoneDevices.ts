import { openSettings, openURL } from 'expo-linking';
import { createIphoneArchives } from './archives/iphoneArchives';
import { createLocalBilling } from './billing/localBilling';
import { createIphoneClock } from './clock/iphoneClock';
import type { Devices } from './devices.types';
import { createIphoneFiles } from './files/iphoneFiles';
import { createIphoneHealth } from './health/iphoneHealth';
import { createIphoneLibrary } from './library/iphoneLibrary';
import { iphoneNetwork } from './network/iphoneNetwork';
import { createIphonePhotos } from './photos/iphonePhotos';

const clock = createIphoneClock();

export const iphoneDevices: Devices = {
  archives: createIphoneArchives(),
  // No store is connected, so purchases are simulated on the iPhone too.
  billing: createLocalBilling(clock),
  clock,
  files: createIphoneFiles(),
  health: createIphoneHealth(clock),
  library: createIphoneLibrary(),
  network: iphoneNetwork,
  photos: createIphonePhotos(),
  openSettings,
  async openHealthApp() {
    await openURL('x-apple-health://');
  },
};
