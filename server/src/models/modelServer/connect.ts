import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import sharp from 'sharp';
import { ApiError } from '../../apiError';
import type { ModelServerConfig } from '../../config/config';
import { listModels } from './probe';
import { fetchBounded, refusalFor, statusOf } from './transport';

export interface ModelNeeds {
  /** Images, and answers that follow a JSON schema. */
  needsImages?: boolean;
}

/**
 * Thinking would use up the token limit before the answer starts. Ollama reads the first field, vLLM and llama.cpp
 * the second, and each ignores the other. `reasoning_effort: 'none'` would be refused by older vLLM.
 */
const NO_THINKING = { reasoning: { effort: 'none' }, chat_template_kwargs: { enable_thinking: false } };

const TRIAL_PROMPT = 'Answer in JSON, as {"isReady": true}.';
const TRIAL_TOKENS = 16;
/** By then the model is being loaded, and an earlier attempt's cause no longer holds. */
const SLOW_TRIAL_MS = 3000;

const chatModel = ({ url: baseURL, name, apiKey }: ModelServerConfig, extraFields: object) =>
  createOpenAICompatible({
    name: 'self-hosted',
    baseURL,
    apiKey,
    supportsStructuredOutputs: true,
    fetch: fetchBounded,
    transformRequestBody: (body) => ({ ...body, ...extraFields }),
  }).chatModel(name);

export type ChatModel = ReturnType<typeof chatModel>;

const blankImage = () =>
  sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();

/** One small call of the kind that will follow. It also makes a server that loads on demand load the model. */
async function makeTrialCall(model: ChatModel, { needsImages }: ModelNeeds, abortSignal: AbortSignal) {
  const images = needsImages
    ? [{ type: 'file' as const, mediaType: 'image/jpeg', data: await blankImage() }]
    : [];
  const { content } = await model.doGenerate({
    prompt: [{ role: 'user', content: [...images, { type: 'text', text: TRIAL_PROMPT }] }],
    responseFormat: needsImages
      ? {
          type: 'json',
          schema: {
            type: 'object',
            properties: { isReady: { type: 'boolean' } },
            required: ['isReady'],
            additionalProperties: false,
          },
        }
      : undefined,
    maxOutputTokens: TRIAL_TOKENS,
    temperature: 0,
    abortSignal,
  });
  if (content.length > 0 && content.every(({ type }) => type === 'reasoning')) {
    throw new ApiError(
      'model_failed',
      'The model cannot stop thinking. Set MODEL_NAME to an instruct model.',
    );
  }
  return model;
}

/** Names the setting to look at, but no value, since callers see the cause too. */
function adviceFor(
  status: number,
  names: string[] | null,
  name: string,
  { needsImages }: ModelNeeds,
): string {
  if (status === 401 || status === 403) return 'Check MODEL_API_KEY.';
  if (status === 429 || status === 503) return '';
  if (!names) return 'Check MODEL_URL, which usually ends in /v1.';
  // Ollama lists a name without a tag as NAME:latest. llama.cpp takes any name, and answers 500 to an image.
  const isListed = names.includes(name) || names.includes(`${name}:latest`);
  if (!isListed && status < 500) return 'MODEL_NAME is not among its models.';
  return needsImages ? 'The model must take images and a JSON schema.' : '';
}

/**
 * Only a real call proves the settings: llama.cpp takes any name, and a list says nothing of what a model can do.
 * Rejects with the cause while the server is not ready.
 */
export async function connect(
  config: ModelServerConfig,
  needs: ModelNeeds,
  signal: AbortSignal,
  onSlow: () => void,
) {
  const names = await listModels(config);
  const slow = setTimeout(onSlow, SLOW_TRIAL_MS);
  try {
    return await makeTrialCall(chatModel(config, NO_THINKING), needs, signal).catch((error: unknown) => {
      // A strict server refuses fields that it does not know.
      if (statusOf(error) !== 400 && statusOf(error) !== 422) throw error;
      return makeTrialCall(chatModel(config, {}), needs, signal);
    });
  } catch (cause) {
    const status = statusOf(cause);
    const advice = status ? adviceFor(status, names, config.name, needs) : '';
    throw new Error(`${refusalFor(cause).message} ${advice}`.trim(), { cause });
  } finally {
    clearTimeout(slow);
  }
}
