import * as z from 'zod';
import { DEFAULT_TARGETS, TARGET_LIMITS, WINDOWS, targetHistoryOf, targetsOn, type Settings } from '../model';
import { addDays } from '../time';

/** What belongs to one phone or one install, and so never travels. */
type PhoneSetting =
  | 'autoScan'
  | 'consents'
  | 'declinedHealthTypes'
  | 'disclaimerAccepted'
  | 'installId'
  | 'lastScanAt'
  | 'onboarded'
  | 'watchBannerDismissed';

export type SavedSettings = Omit<Settings, PhoneSetting>;

const target = (name: keyof typeof TARGET_LIMITS) =>
  z.int().min(TARGET_LIMITS[name].min).max(TARGET_LIMITS[name].max);
const targets = { kcalTarget: target('kcalTarget'), proteinTarget: target('proteinTarget') };

/** Parsing drops the rest. A new setting does not compile until it is here or in `PhoneSetting`. */
export const savedSettingsSchema: z.ZodType<SavedSettings> = z.object({
  ...targets,
  pastTargets: z.array(z.object({ ...targets, until: z.iso.date() })),
  units: z.enum(['metric', 'imperial']),
  windowDays: z.literal(WINDOWS),
});

/** The saved targets take the place of the defaults with which this phone began, and never of chosen ones. */
export function mergeSettings(own: SavedSettings, saved: SavedSettings): SavedSettings {
  const { kcalTarget, proteinTarget, pastTargets } = own;
  const withOwnTargets = { ...saved, kcalTarget, proteinTarget, pastTargets };
  const [first, ...later] = pastTargets;
  const start = first ?? own;
  if (
    start.kcalTarget !== DEFAULT_TARGETS.kcalTarget ||
    start.proteinTarget !== DEFAULT_TARGETS.proteinTarget
  )
    return withOwnTargets;
  if (!first) return saved;
  const last = targetsOn(targetHistoryOf(saved), addDays(first.until, -1));
  return {
    ...withOwnTargets,
    pastTargets: [
      ...saved.pastTargets.filter(({ until }) => until < first.until),
      { kcalTarget: last.kcalTarget, proteinTarget: last.proteinTarget, until: first.until },
      ...later,
    ],
  };
}
