import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { APICallError, type generateText } from 'ai';
import { ApiError } from '../apiError';
import type { ModelServerConfig } from '../config/config';
import type { ModelSource } from './modelSlot';

const PROBE_TIMEOUT_MS = 5000;
const RETRY_AFTER_SECONDS = 5;

/** A wrong key, or a model that is still being loaded. */
const NOT_READY_STATUSES = [401, 403, 503];

const reach: typeof fetch = (input, init) =>
  fetch(input, init).catch(() => {
    throw new ApiError('model_unavailable', 'The model server cannot be reached.', RETRY_AFTER_SECONDS);
  });

/** The model server's own words may quote the prompt, so they are never passed on. */
function refusalFor(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!APICallError.isInstance(error) || error.statusCode === 200) {
    return new ApiError('model_failed', 'The model gave an answer that cannot be used.');
  }
  const { statusCode } = error;
  const message = `The model server answered with status ${statusCode}.`;
  return statusCode === 429 || statusCode === 503
    ? new ApiError('model_unavailable', message, RETRY_AFTER_SECONDS)
    : new ApiError('model_failed', message);
}

/** Runs one call to the operator's OpenAI-compatible server, and turns its faults into refusals. */
export type ModelServer = <T>(
  signal: AbortSignal,
  call: (settings: CallSettings) => Promise<T>,
) => Promise<T>;

type CallSettings = Pick<
  Parameters<typeof generateText>[0],
  'model' | 'abortSignal' | 'maxRetries' | 'temperature'
>;

/** Rejects while the server is not ready. */
async function connect({ url: baseURL, name, apiKey }: ModelServerConfig): Promise<ModelServer> {
  const { status, body } = await reach(`${baseURL}/models`, {
    headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
    signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
  });
  await body?.cancel();
  if (NOT_READY_STATUSES.includes(status))
    throw new Error(`The model server answered with status ${status}.`);

  const provider = createOpenAICompatible({
    name: 'self-hosted',
    baseURL,
    apiKey,
    supportsStructuredOutputs: true,
    fetch: reach,
  });
  return (abortSignal, call) =>
    call({ model: provider.chatModel(name), abortSignal, maxRetries: 0, temperature: 0 }).catch(
      (error: unknown) => {
        throw abortSignal.aborted ? abortSignal.reason : refusalFor(error);
      },
    );
}

export const modelServerSource = <Model>(
  config: ModelServerConfig,
  modelOn: (server: ModelServer) => Model,
): ModelSource<Model> => ({
  load: () => connect(config).then(modelOn),
  retrySeconds: RETRY_AFTER_SECONDS,
});
