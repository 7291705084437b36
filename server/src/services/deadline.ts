import { setMaxListeners } from 'node:events';
import { ApiError } from '../apiError';

/** Gives the work a signal that aborts with `parent`, or when the time is up. */
export async function withDeadline<T>(
  parent: AbortSignal,
  ms: number,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  // A report's six sections all listen to one signal, in the queue and in the model's client.
  setMaxListeners(50, controller.signal);
  const stop = () => controller.abort(new ApiError('timeout', 'The server took too long. Try again.'));
  const timer = setTimeout(stop, ms);
  if (parent.aborted) stop();
  parent.addEventListener('abort', stop);
  try {
    return await work(controller.signal);
  } finally {
    clearTimeout(timer);
    parent.removeEventListener('abort', stop);
  }
}
