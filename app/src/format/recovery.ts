import type { RecoveryBand } from '@health-trends/core/scores';

export const RECOVERY_BANDS = {
  low: { word: 'Low', color: 'warning' },
  moderate: { word: 'Moderate', color: 'accent' },
  high: { word: 'High', color: 'success' },
} as const satisfies Record<RecoveryBand, { word: string; color: string }>;
