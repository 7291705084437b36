export const COLOR_NAMES = [
  'background',
  'surface',
  'foreground',
  'muted',
  'border',
  'accent',
  'accent-foreground',
  'accent-ink',
  'success',
  'success-ink',
  'warning',
  'warning-ink',
  'danger-ink',
  'stage-awake',
  'stage-rem',
  'stage-core',
  'stage-deep',
] as const;

export type ColorName = (typeof COLOR_NAMES)[number];
