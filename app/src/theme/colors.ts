import type { ColorName } from './colorNames';

export type { ColorName };
export { PaletteProvider, useColor } from './palette';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** A tone's text colour, and the faint ground that it reads well on. */
export const TONES = {
  neutral: { ink: 'muted', text: 'text-muted', ground: 'bg-fill' },
  accent: { ink: 'accent-ink', text: 'text-accent-ink', ground: 'bg-accent/10' },
  success: { ink: 'success-ink', text: 'text-success-ink', ground: 'bg-success/15' },
  warning: { ink: 'warning-ink', text: 'text-warning-ink', ground: 'bg-warning/15' },
  danger: { ink: 'danger-ink', text: 'text-danger-ink', ground: 'bg-danger/10' },
} as const satisfies Record<Tone, { ink: ColorName; text: string; ground: string }>;

/** Green and amber mean "added" and "took". */
export function toneOfPoints(points: number): Tone {
  if (points === 0) return 'neutral';
  return points > 0 ? 'success' : 'warning';
}
