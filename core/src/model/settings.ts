import type { Instant, LocalDate } from '../time';
import type { HealthType } from './healthTypes';
import type { WindowDays } from './report';

export const TARGET_LIMITS = {
  kcalTarget: { min: 1000, max: 5000 },
  proteinTarget: { min: 20, max: 300 },
} as const;

export interface Targets {
  kcalTarget: number;
  proteinTarget: number;
}

export const DEFAULT_TARGETS: Targets = { kcalTarget: 2000, proteinTarget: 100 };

export type Units = 'metric' | 'imperial';

/** The kinds of upload, each of which the user agrees to separately. */
export type UploadKind = 'mealPhoto' | 'autoScan' | 'report';

export interface Settings extends Targets {
  /** In date order. Each held up to, but without, its date. */
  pastTargets: (Targets & { until: LocalDate })[];
  /** The window last chosen, which may be one that the tier no longer allows. */
  windowDays: WindowDays;
  /** New types that the user does not want to be offered again. */
  declinedHealthTypes: HealthType[];
  units: Units;
  autoScan: boolean;
  lastScanAt: Instant | null;
  disclaimerAccepted: boolean;
  onboarded: boolean;
  watchBannerDismissed: boolean;
  consents: Record<UploadKind, boolean>;
  installId: string;
}
