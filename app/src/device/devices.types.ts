import type { Archives } from './archives/archives.types';
import type { Billing } from './billing/billing.types';
import type { Clock } from './clock/clock.types';
import type { Files } from './files/files.types';
import type { HealthDevice } from './health/health.types';
import type { Library } from './library/library.types';
import type { Network } from './network/network.types';
import type { Photos } from './photos/photos.types';

export interface Devices {
  archives: Archives;
  billing: Billing;
  clock: Clock;
  files: Files;
  health: HealthDevice;
  library: Library;
  network: Network;
  photos: Photos;
  /** Opens the app's page in the phone's Settings. */
  openSettings(): Promise<void>;
  /** That page has no Health switches: they are in the Health app. */
  openHealthApp(): Promise<void>;
}
