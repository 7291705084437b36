import type { HealthType } from '@health-trends/core/model';

export type SettingsRoutes = {
  Settings: undefined;
  Targets: undefined;
  About: undefined;
  YourData: undefined;
  Privacy: undefined;
  Terms: undefined;
  /** `types` are those to read, and `isForMeals` is for writing. With neither, it is about all. */
  HealthAccess: { types?: HealthType[]; isForMeals?: boolean } | undefined;
};
