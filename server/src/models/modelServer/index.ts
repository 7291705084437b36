import type { generateText } from 'ai';
import type { ModelServerConfig } from '../../config/config';
import { MODEL_LOAD_DEADLINE_MS, MODEL_PROBE_INTERVAL_MS } from '../../config/limits';
import type { ModelSource, OnLost } from '../modelSlot';
import { connect, type ChatModel, type ModelNeeds } from './connect';
import { listModels } from './probe';
import { RETRY_AFTER_SECONDS, isSetupFault, refusalFor, statusOf, unavailable } from './transport';

/** Runs one call to the operator's OpenAI-compatible server, and turns its faults into refusals. */
export type ModelServer = <T>(
  signal: AbortSignal,
  call: (settings: CallSettings) => Promise<T>,
) => Promise<T>;

type CallSettings = Pick<
  Parameters<typeof generateText>[0],
  'model' | 'abortSignal' | 'maxRetries' | 'temperature'
>;

export function modelServerSource<Model>(
  config: ModelServerConfig,
  modelOn: (server: ModelServer) => Model,
  needs: ModelNeeds = {},
): ModelSource<Model> {
  const openCalls = new Set<AbortController>();
  let probes: NodeJS.Timeout | undefined;

  /** The call is hung up when the source stops, or once even a model's load should be over. */
  async function withLine<T>(call: (line: AbortController) => Promise<T>, onSilent?: OnLost): Promise<T> {
    const line = new AbortController();
    const limit = setTimeout(() => {
      onSilent?.(unavailable('The model server does not answer.'));
      line.abort();
    }, MODEL_LOAD_DEADLINE_MS);
    openCalls.add(line);
    try {
      return await call(line);
    } finally {
      clearTimeout(limit);
      openCalls.delete(line);
    }
  }

  function serverOver(model: ChatModel, onLost: OnLost): ModelServer {
    // Ollama gives up loading a model when its caller hangs up, so a load that outlasts our deadline would never
    // finish. One abandoned call at a time is therefore left to run.
    let abandoned: AbortController | null = null;

    return (signal, call) =>
      new Promise((resolve, reject) => {
        signal.throwIfAborted();
        void withLine(async (line) => {
          const leave = () => {
            reject(signal.reason);
            if (abandoned) line.abort();
            else abandoned = line;
          };
          signal.addEventListener('abort', leave);
          try {
            resolve(await call({ model, abortSignal: line.signal, maxRetries: 0, temperature: 0 }));
          } catch (error) {
            const refusal = refusalFor(error);
            if (isSetupFault(statusOf(error))) onLost(refusal);
            reject(refusal);
          } finally {
            signal.removeEventListener('abort', leave);
            if (abandoned === line) abandoned = null;
          }
        }, onLost);
      });
  }

  return {
    retrySeconds: RETRY_AFTER_SECONDS,
    async load(onProgress, onLost) {
      const model = await withLine((line) => connect(config, needs, line.signal, onProgress));
      // So that /health tells of a server that has gone, before a caller finds out. One miss may be chance.
      const probe = () => listModels(config);
      probes = setInterval(() => void probe().catch(probe).catch(onLost), MODEL_PROBE_INTERVAL_MS).unref();
      return modelOn(serverOver(model, onLost));
    },
    stop() {
      clearInterval(probes);
      for (const line of openCalls) line.abort();
    },
  };
}
