import { SERVER_CEILINGS } from '@health-trends/core/plan';
import { ApiError } from '../apiError';
import type { Count, Counter } from './counters';

export type UseKind = 'photos' | 'reports';

export interface Caller {
  installId: string;
  address: string;
  /** Aborts when the caller hangs up or the request runs out of time. */
  signal: AbortSignal;
}

export interface Ceilings {
  /** Reserves one use, does the work, and gives the use back unless the caller gets its result. */
  spend<T>(kind: UseKind, caller: Caller, work: () => Promise<T>): Promise<T>;
}

interface Tally {
  counter: Counter;
  key: string;
  ceiling: number;
  holder: string;
}

const NOUNS: Record<UseKind, string> = { photos: 'photo analyses', reports: 'reports' };

export function createCeilings(
  counters: readonly Counter[],
  addressCeilings: Record<UseKind, number>,
): Ceilings {
  const talliesOf = (kind: UseKind, { installId, address }: Caller): Tally[] =>
    counters.flatMap((counter) => [
      { counter, key: `${kind}:install:${installId}`, ceiling: SERVER_CEILINGS[kind], holder: 'phone' },
      { counter, key: `${kind}:address:${address}`, ceiling: addressCeilings[kind], holder: 'network' },
    ]);

  /** Names the ceiling that lifts last, so that a retry at the stated time gets through. */
  function refuseIfOver(kind: UseKind, counted: (Tally & { count: Count | null })[], wanted: number): void {
    const [longest] = counted
      .flatMap(({ count, ceiling, holder }) =>
        count && count.msLeft > 0 && count.used + wanted > ceiling ? [{ holder, msLeft: count.msLeft }] : [],
      )
      .sort((a, b) => b.msLeft - a.msLeft);
    if (!longest) return;
    const message = `This ${longest.holder} has reached the server's daily limit of ${NOUNS[kind]}.`;
    throw new ApiError('rate_limited', message, Math.ceil(longest.msLeft / 1000));
  }

  const countAll = (tallies: Tally[], act: (tally: Tally) => Promise<Count | null>) =>
    Promise.all(tallies.map(async (tally) => ({ ...tally, count: await act(tally) })));

  return {
    async spend(kind, caller, work) {
      const tallies = talliesOf(kind, caller);
      // Read first, or an address at its ceiling could fill the store, with a counter for each ID that it makes up.
      refuseIfOver(kind, await countAll(tallies, ({ counter, key }) => counter.read(key)), 1);
      const reservedAt = Date.now();
      const reserved = await countAll(tallies, ({ counter, key }) => counter.add(key, 1));
      try {
        refuseIfOver(kind, reserved, 0);
        const result = await work();
        caller.signal.throwIfAborted();
        return result;
      } catch (error) {
        // A refund after the window's end would put the next window in credit.
        const open = reserved.filter(({ count }) => count && Date.now() < reservedAt + count.msLeft);
        await countAll(open, ({ counter, key }) => counter.add(key, -1));
        throw error;
      }
    },
  };
}
