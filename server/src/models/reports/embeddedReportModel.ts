import { resolve } from 'node:path';
import type { SectionTitle } from '@health-trends/core/model';
import { messageOf } from '../../apiError';
import type { Hub } from '../../config/config';
import type { ModelSource, OnLost } from '../modelSlot';
import { ModelFault, startGenerator, type GeneratorProcess } from './generatorProcess';
import type { HostRequest } from './hostMessages';
import { modelCacheOf } from './modelCache';
import { MAX_SECTION_TOKENS, type ReportModel } from './reportModel.types';

const IDLE_MS = 30_000;
const RETRY_SECONDS = 600;
const TITLES: readonly SectionTitle[] = ['Summary', 'Suggestions for reflection'];
/** A longer one takes seconds, and comes back copied or garbled. */
const MAX_PARAGRAPH_LENGTH = 160;
const TRIAL: HostRequest = { chat: [{ role: 'user', content: 'Hello' }], maxTokens: 1 };

/** `model` is a name on the hub, or a folder. It is in memory only while reports are being written. */
export function createEmbeddedReportModel(model: string, hub: Hub): ModelSource<ReportModel> {
  const cache = modelCacheOf(model, hub);
  const folder = cache?.folder ?? resolve(model);
  let generator: GeneratorProcess | null = null;
  let idleTimer: NodeJS.Timeout | undefined;
  let hasRefetched = false;

  function stop(): void {
    clearTimeout(idleTimer);
    generator?.stop();
    generator = null;
  }

  async function ask(request: HostRequest): Promise<string> {
    clearTimeout(idleTimer);
    generator ??= startGenerator(folder);
    try {
      const text = await generator.ask(request);
      idleTimer = setTimeout(stop, IDLE_MS);
      return text.trim();
    } catch (error) {
      stop();
      throw error;
    }
  }

  const runTrial = () => ask(TRIAL).then(stop);

  async function prepare(onProgress: (share: number) => void): Promise<void> {
    if (!cache || (await cache.fill(onProgress))) return runTrial();
    try {
      await runTrial();
    } catch (error) {
      // Only once: where sound files cannot run, each retry would download them all again.
      if (!(error instanceof ModelFault) || hasRefetched) throw error;
      await cache.refetch(onProgress).catch((cause: unknown) => {
        throw new Error(`Its files do not run (${error.message}), and ${messageOf(cause)}`, { cause });
      });
      hasRefetched = true;
      await runTrial();
    }
    await cache.markProven();
  }

  const modelFor = (onLost: OnLost): ReportModel => ({
    takes: (title, paragraph) => TITLES.includes(title) && paragraph.length <= MAX_PARAGRAPH_LENGTH,
    async write(chat, signal) {
      signal.throwIfAborted();
      signal.addEventListener('abort', stop);
      try {
        return await ask({ chat, maxTokens: MAX_SECTION_TOKENS });
      } catch (error) {
        if (error instanceof ModelFault) onLost(error);
        throw error;
      } finally {
        signal.removeEventListener('abort', stop);
      }
    },
  });

  return {
    retrySeconds: RETRY_SECONDS,
    stop,
    load: (onProgress, onLost) => prepare(onProgress).then(() => modelFor(onLost)),
  };
}
