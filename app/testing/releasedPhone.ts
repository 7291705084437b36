import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as z from 'zod';
import { resetSettings } from '@/stores/settings.store';
import { createPhone, tap } from './phone';
import { databaseFile, replaceDatabaseFile } from './sqlite';

// Each release wrote its folder's files, and they never change: a later one adds a folder of its own.
export const RELEASES = join(__dirname, 'releases');

const storageSchema = z.object({ settings: z.string() }).catchall(z.string());
const storageOf = (release: string) =>
  storageSchema.parse(JSON.parse(readFileSync(join(RELEASES, release, 'asyncStorage.json'), 'utf8')));

export const STORAGE = storageOf('1.0.0');
export const SETTINGS: unknown = JSON.parse(STORAGE.settings);

/** A phone that holds what the release stored, and nothing in memory. */
export async function releasedPhone(storage: Record<string, string> = {}, release = '1.0.0') {
  const phone = createPhone({ now: '2026-05-12T14:00' });
  resetSettings();
  replaceDatabaseFile(readFileSync(join(RELEASES, release, 'health-trends.db')));
  await AsyncStorage.multiSet(Object.entries({ ...storageOf(release), ...storage }));
  // With Health locked, the days can come from nowhere but the file.
  phone.devices.health.set({ isLocked: true });
  return phone;
}

export const pragma = (name: string): unknown => databaseFile().pragma(name, { simple: true });

export async function expectMealsInLog() {
  await tap('Log');
  for (const name of [
    'Salmon with rice, Breakfast · 08:10, 560 kcal, Saved to Health',
    'Banana, Lunch · 13:00, 122 kcal, Saved to Health',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
}
