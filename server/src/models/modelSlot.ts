import * as z from 'zod';
import { ApiError, messageOf } from '../apiError';
import type { Log } from '../config/log';

export const modelStateSchema = z.object({
  status: z.enum(['loading', 'ready', 'unavailable', 'off']),
  /** How far a download is, or why there is no model. */
  detail: z.string().optional(),
});
type ModelState = z.infer<typeof modelStateSchema>;

export interface ModelSource<Model> {
  load(onProgress: (share: number) => void): Promise<Model>;
  /** The wait after a failed attempt. */
  retrySeconds: number;
  stop?(): void;
}

export interface ModelSlot<Model> {
  /** Resolves when the first attempt has ended, either way. A failed one is repeated later. */
  load(): Promise<void>;
  state(): ModelState;
  current(): Model | null;
  /** Refuses the request, with the cause, while there is no model. */
  require(): Model;
  close(): void;
}

/** Holds a model that may be slow to arrive or never come. Without a source it is switched off. */
export function createModelSlot<Model>(
  name: string,
  source: ModelSource<Model> | null,
  log: Log,
): ModelSlot<Model> {
  let model: Model | null = null;
  let state: ModelState = { status: source ? 'loading' : 'off' };
  let retry: NodeJS.Timeout | undefined;
  let lastCause = '';
  let isClosed = false;

  function showProgress(share: number): void {
    const detail = `${Math.floor(share * 20) * 5}% downloaded`;
    if (detail !== state.detail) log(`The ${name}: ${detail}`);
    state = { status: 'loading', detail };
  }

  async function attempt(): Promise<void> {
    if (!source || isClosed) return;
    try {
      model = await source.load(showProgress);
      state = { status: 'ready' };
      log(`The ${name} is ready.`);
    } catch (error) {
      const cause = messageOf(error);
      if (cause !== lastCause && !isClosed)
        log(`The ${name} is unavailable, and will be tried again: ${cause}`);
      lastCause = cause;
      state = { status: 'unavailable', detail: cause };
      if (!isClosed) retry = setTimeout(() => void attempt(), source.retrySeconds * 1000).unref();
    }
  }

  return {
    load: attempt,
    state: () => state,
    current: () => model,
    require() {
      if (model) return model;
      const summary = `The ${name} is ${state.status === 'loading' ? 'still loading' : state.status}`;
      throw new ApiError(
        'model_unavailable',
        state.detail ? `${summary}: ${state.detail}` : `${summary}.`,
        source?.retrySeconds,
      );
    },
    close() {
      isClosed = true;
      clearTimeout(retry);
      source?.stop?.();
    },
  };
}
