import { letScreenUpdate } from './letScreenUpdate';

export interface ArchiveTask {
  /** Once this is aborted, the work ends at its next step and leaves nothing behind. */
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

/** How many rows take as long as one photo. */
export const ROWS_PER_PHOTO = 40;
const BUSY_MS = 50;

/** Returns what to await after each step. The steps are synchronous on the iPhone, and would freeze the screen. */
export function trackProgress(
  { signal, onProgress }: ArchiveTask,
  total: number,
): (amount: number) => Promise<void> {
  let done = 0;
  let shownAt = performance.now();
  return async (amount) => {
    done += amount;
    if (performance.now() - shownAt > BUSY_MS) {
      onProgress(Math.min(1, done / total));
      await letScreenUpdate();
      shownAt = performance.now();
    }
    if (signal.aborted) throw new Error('Cancelled.');
  };
}
