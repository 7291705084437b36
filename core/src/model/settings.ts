import type { Instant } from '../time';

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
  units: Units;
  autoScan: boolean;
  lastScanAt: Instant | null;
  disclaimerAccepted: boolean;
  onboarded: boolean;
  watchBannerDismissed: boolean;
  consents: Record<UploadKind, boolean>;
  installId: string;
}
