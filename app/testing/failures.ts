import { REQUEST_TIMEOUT_MS } from '@health-trends/core/contract';
import type { FakeReply } from '@health-trends/server/fake';
import { act } from '@testing-library/react-native';
import { settle } from './phone';

/** Each way in which an answer can go wrong, with the words that the user should read. */
export const FAILURES: [name: string, reply: FakeReply, words: RegExp][] = [
  ['slow', { until: new Promise(() => undefined) }, /took too long.*Nothing was used/],
  ['malformed', { malformed: true }, /could not be read.*Nothing was used/],
  [
    'refused',
    { refuse: { status: 502, message: 'The model failed.' } },
    /The model failed.*Nothing was used/,
  ],
  ['rate-limited', { refuse: { status: 429, retryAfterSeconds: 600 } }, /in 10 minutes.*Nothing was used/],
  ['unreachable', { drop: true }, /could not be reached.*Nothing was used/],
];

/** Runs the steps, then fires the timers of this length that they left waiting: by default, a request's limit. */
export async function withoutWaiting(
  steps: () => Promise<void>,
  delayMs = REQUEST_TIMEOUT_MS,
): Promise<void> {
  const { setTimeout, clearTimeout } = globalThis;
  const waiting = new Map<number, () => void>();
  // Not a Jest spy, which Testing Library would take for fake timers.
  Object.assign(globalThis, {
    setTimeout(callback: () => void, delay?: number, ...rest: unknown[]) {
      const timer = setTimeout(callback, delay, ...rest);
      if (delay === delayMs) waiting.set(Number(timer), callback);
      return timer;
    },
    clearTimeout(timer?: number) {
      waiting.delete(Number(timer));
      clearTimeout(timer);
    },
  });
  await steps().finally(() => Object.assign(globalThis, { setTimeout, clearTimeout }));
  for (const [timer, callback] of waiting) {
    clearTimeout(timer);
    await act(async () => callback());
  }
  await settle();
}

/** A reply that is held back until `release` is called. */
export function heldReply(reply: FakeReply = {}) {
  let resolve: () => void;
  const until = new Promise<void>((onRelease) => (resolve = onRelease));
  return {
    reply: { ...reply, until } satisfies FakeReply,
    async release() {
      await act(async () => resolve());
      await settle();
    },
  };
}
