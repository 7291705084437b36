import { APICallError } from 'ai';
import { ApiError } from '../../apiError';
import { MAX_MODEL_ANSWER_BYTES } from '../../config/limits';
import { readBytes } from '../../readBytes';

export const RETRY_AFTER_SECONDS = 5;

/** A wrong key, address or model name: no later call would fare better. */
const SETUP_STATUSES = [401, 403, 404, 405];
const OVERLOAD_STATUSES = [429, 503];

export const unavailable = (message: string) =>
  new ApiError('model_unavailable', message, RETRY_AFTER_SECONDS);

export const statusOf = (error: unknown) => (APICallError.isInstance(error) ? error.statusCode : undefined);

export const isSetupFault = (status: number | undefined) => SETUP_STATUSES.includes(status ?? 0);

/** `fetch`, with the answer read only up to a limit, which also holds for one that is compressed or endless. */
export const fetchBounded: typeof fetch = async (input, init) => {
  try {
    const response = await fetch(input, init);
    const bytes = await readBytes(response.body, {
      maxBytes: MAX_MODEL_ANSWER_BYTES,
      tooLarge: () => new ApiError('model_failed', 'The model server gave an answer that is far too long.'),
    }).finally(() => response.body?.cancel());
    return new Response(bytes.length > 0 ? bytes : null, response);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw unavailable(`The model server ${init?.signal?.aborted ? 'does not answer' : 'cannot be reached'}.`);
  }
};

/** The model server's own words may quote the prompt, so they are never passed on. */
export function refusalFor(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = statusOf(error) ?? 200;
  if (status === 200) return new ApiError('model_failed', 'The model gave an answer that cannot be used.');
  const message = `The model server answered with status ${status}.`;
  return isSetupFault(status) || OVERLOAD_STATUSES.includes(status)
    ? unavailable(message)
    : new ApiError('model_failed', message);
}
