import { HealthLockedError } from '../health.types';
import type { HealthKit } from './library';

const REOPENING_MS = 1000;

const CODES = { locked: 6, noData: 11 };

/** No code survives the bridge but in the error's text. */
export const isHealthKitError = (error: unknown, kind: keyof typeof CODES): boolean =>
  new RegExp(`com\\.apple\\.healthkit Code=${CODES[kind]}\\b`).test(String(error));

/** Just after unlocking, the store takes a moment to open. So a call is then tried once more. */
export async function whileUnlocked<Result>(kit: HealthKit, call: () => Promise<Result>): Promise<Result> {
  for (let isFirstTry = true; ; isFirstTry = false) {
    try {
      return await call();
    } catch (error) {
      if (!isHealthKitError(error, 'locked')) throw error;
      if (!isFirstTry || !(await kit.isProtectedDataAvailableAsync())) throw new HealthLockedError();
      await new Promise((resolve) => setTimeout(resolve, REOPENING_MS));
    }
  }
}
