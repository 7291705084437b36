import {
  DEFAULT_TARGETS,
  HEALTH_TYPES,
  TARGET_LIMITS,
  WINDOWS,
  type Settings,
  type UploadKind,
} from '@health-trends/core/model';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const flag = z.boolean().catch(false);

const target = (name: keyof typeof TARGET_LIMITS) =>
  z.int().min(TARGET_LIMITS[name].min).max(TARGET_LIMITS[name].max).catch(DEFAULT_TARGETS[name]);

const targets = { kcalTarget: target('kcalTarget'), proteinTarget: target('proteinTarget') };

// Each value falls back by itself, so one corrupt value costs no other.
const settingsSchema = z.object({
  ...targets,
  pastTargets: z.array(z.object({ ...targets, until: z.iso.date() })).catch([]),
  windowDays: z.literal(WINDOWS).catch(WINDOWS[0]),
  declinedHealthTypes: z.array(z.enum(HEALTH_TYPES)).catch([]),
  units: z
    .enum(['metric', 'imperial'])
    .catch(() => (getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric')),
  autoScan: flag,
  lastScanAt: z.number().nullable().catch(null),
  disclaimerAccepted: flag,
  onboarded: flag,
  watchBannerDismissed: flag,
  consents: z
    .object({ mealPhoto: flag, autoScan: flag, report: flag })
    .catch({ mealPhoto: false, autoScan: false, report: false }),
  installId: z.guid().catch(() => randomUUID()),
});

const settingsFrom = (stored: unknown): Settings =>
  settingsSchema.parse({ ...z.looseObject({}).safeParse(stored).data });

export const useSettings = create<Settings>()(
  persist(() => settingsFrom({}), {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: settingsFrom,
    skipHydration: true,
  }),
);

export const updateSettings = (changes: Partial<Settings>): void => void useSettings.setState(changes);

export const setConsent = (kind: UploadKind, isGiven: boolean): void =>
  updateSettings({ consents: { ...useSettings.getState().consents, [kind]: isGiven } });

/** Back to a fresh install's settings, with a new install ID. */
export const resetSettings = (): void => updateSettings(settingsFrom({}));

export async function loadSettings(): Promise<void> {
  await useSettings.persist.rehydrate();
}

/** Resets the settings, and resolves once that is stored: storage answers a read after earlier writes. */
export async function forgetSettings(): Promise<void> {
  resetSettings();
  await loadSettings();
}
