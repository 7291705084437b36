import { sampleSetOf, type LocalSample } from '@health-trends/core/localHealth';
import type { QuantityId } from '@health-trends/core/model';
import { HOUR_MS, addDays, datesIn, rangeEnding, type LocalDate } from '@health-trends/core/time';
import { tick } from '@/stores/clock.store';
import { loadOlderDays, loadRecentDays, useHealth } from '@/stores/health.store';
import { createPhone } from './phone';
import { databaseFile } from './sqlite';

export const TODAY = '2026-05-12';
export const ago = (days: number) => addDays(TODAY, -days);
export const state = () => useHealth.getState();
export const dayOn = (date: LocalDate) => state().days.find((day) => day.date === date);
export const loadHealth = () => loadRecentDays().then(loadOlderDays);
export const storedRows = () => databaseFile().prepare('SELECT COUNT(*) FROM days').pluck().get();

export function sample(
  type: QuantityId | 'workout' | 'heartRate',
  date: LocalDate,
  value: number,
): LocalSample {
  const start = Date.parse(`${date}T20:00Z`);
  return { type, start, end: start + HOUR_MS / 2, value, source: 'watch' };
}
export const walks = (days: number, last = TODAY) =>
  datesIn(rangeEnding(last, days)).map((date) => sample('steps', date, 5000));

/** The Health stores on a phone with these samples, without any screen. */
export async function open(samples: LocalSample[], options?: Parameters<typeof createPhone>[0]) {
  const phone = createPhone(options);
  const { health } = phone.devices;
  const seed = (next: LocalSample[]) => health.set({ samples: sampleSetOf(next) });
  const realRead = health.read;
  const read = jest.spyOn(health, 'read');
  seed(samples);
  await phone.openContext();
  tick();
  await loadHealth();

  /** Makes the read after `passing` others wait, with its answer in hand, until it is released. */
  function holdRead(passing: number) {
    for (let count = 0; count < passing; count++) read.mockImplementationOnce(realRead);
    return new Promise<() => void>((onHeld) =>
      read.mockImplementationOnce(async (...args) => {
        const reading = await realRead(...args);
        await new Promise<void>((release) => onHeld(release));
        return reading;
      }),
    );
  }
  return { ...phone, health, seed, read, holdRead };
}
