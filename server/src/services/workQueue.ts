import { busyError } from '../apiError';

interface WorkQueue {
  /**
   * Refuses at once when the line is full, and rejects as soon as `signal` aborts. A waiting task is then
   * dropped; a running one keeps its place until it ends, since it still holds the CPU.
   */
  run<T>(signal: AbortSignal, task: () => Promise<T>): Promise<T>;
}

export function createWorkQueue(concurrency: number, maxWaiting: number): WorkQueue {
  const waiting = new Set<() => void>();
  let running = 0;

  function startNext(): void {
    const [start] = waiting;
    if (!start || running >= concurrency) return;
    waiting.delete(start);
    running += 1;
    start();
  }

  return {
    run: (signal, task) =>
      new Promise((resolve, reject) => {
        signal.throwIfAborted();
        if (running >= concurrency && waiting.size >= maxWaiting) throw busyError();

        const leave = () => {
          waiting.delete(start);
          reject(signal.reason);
        };
        const start = () => {
          void Promise.resolve()
            .then(task)
            .then(resolve, reject)
            .finally(() => {
              signal.removeEventListener('abort', leave);
              running -= 1;
              // A turn of the event loop between tasks lets /health and hang-ups be seen.
              setImmediate(startNext);
            });
        };
        signal.addEventListener('abort', leave);
        waiting.add(start);
        startNext();
      }),
  };
}
