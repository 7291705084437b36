import * as z from 'zod';
import { ApiError, messageOf } from '../apiError';
import type { Log } from '../config/log';

export const modelStateSchema = z.object({
  status: z.enum(['loading', 'ready', 'unavailable', 'off']),
  /** How far a download is, or why there is no model. */
  detail: z.string().optional(),
});
type ModelState = z.infer<typeof modelStateSchema>;

/** Says that a model which had loaded is damaged or gone. Its slot stops the source and loads it again. */
export type OnLost = (cause: unknown) => void;

export interface ModelSource<Model> {
  /** `onProgress` takes the share that is downloaded, or nothing where there is only a wait. */
  load(onProgress: (share?: number) => void, onLost: OnLost): Promise<Model>;
  /** The least time from a failed attempt, or from one reload, to the next. */
  retrySeconds: number;
  /** Frees what `load` started. `load` may be called again afterwards. */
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

/** Holds a model that may be slow to arrive, never come, or be lost. Without a source it is switched off. */
export function createModelSlot<Model>(
  name: string,
  source: ModelSource<Model> | null,
  log: Log,
): ModelSlot<Model> {
  let model: Model | null = null;
  let state: ModelState = { status: source ? 'loading' : 'off' };
  let retry: NodeJS.Timeout | undefined;
  let loggedCause = '';
  let lastLostAt = -Infinity;
  let isClosed = false;

  function showProgress(share?: number): void {
    const detail =
      share === undefined ? 'waiting for its first answer' : `${Math.floor(share * 20) * 5}% downloaded`;
    if (detail !== state.detail) log(`The ${name}: ${detail}`);
    state = { status: 'loading', detail };
  }

  function retryAfter(ms: number, error: unknown): void {
    const cause = messageOf(error);
    if (cause !== loggedCause) log(`The ${name} is unavailable, and will be tried again: ${cause}`);
    loggedCause = cause;
    model = null;
    state = { status: 'unavailable', detail: cause };
    retry = setTimeout(() => void attempt(), ms).unref();
  }

  async function attempt(): Promise<void> {
    if (!source || isClosed) return;
    const retryMs = source.retrySeconds * 1000;
    // An attempt fails once. Whatever it reports after that must not disturb its successor.
    let hasFailed = false;
    const isOver = () => hasFailed || isClosed;

    const onLost: OnLost = (cause) => {
      if (isOver()) return;
      hasFailed = true;
      // The first reload is at once, but a model that is lost after every load must not spin.
      retryAfter(performance.now() - lastLostAt < retryMs ? retryMs : 0, cause);
      lastLostAt = performance.now();
      source.stop?.();
    };

    try {
      const loaded = await source.load((share) => !isOver() && showProgress(share), onLost);
      if (isOver()) return;
      model = loaded;
      state = { status: 'ready' };
      loggedCause = '';
      log(`The ${name} is ready.`);
    } catch (error) {
      if (!isOver()) retryAfter(retryMs, error);
      hasFailed = true;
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
