import { availableParallelism } from 'node:os';
import { startGenerator, type GeneratorOptions, type GeneratorProcess } from './generatorProcess';
import type { ChatMessage, ReportModel } from './reportModel.types';

const IDLE_MS = 30_000;

type Options = Pick<GeneratorOptions, 'model' | 'hub'> & Partial<GeneratorOptions>;

/** The model is in memory only while reports are being written. It takes one section at a time. */
export function createEmbeddedReportModel(options: Options) {
  let generator: GeneratorProcess | null = null;
  let idleTimer: NodeJS.Timeout | undefined;

  function stop(): void {
    clearTimeout(idleTimer);
    generator?.stop();
    generator = null;
  }

  const start = (onProgress?: (share: number) => void) =>
    startGenerator(
      {
        library: require.resolve('@huggingface/transformers'),
        threads: Math.min(4, Math.ceil(availableParallelism() / 2)),
        ...options,
      },
      onProgress,
    );

  async function write(chat: ChatMessage[], signal: AbortSignal): Promise<string> {
    signal.throwIfAborted();
    clearTimeout(idleTimer);
    generator ??= start();
    signal.addEventListener('abort', stop);
    try {
      const text = await generator.ask(chat);
      idleTimer = setTimeout(stop, IDLE_MS);
      return text.trim();
    } catch (error) {
      stop();
      throw error;
    } finally {
      signal.removeEventListener('abort', stop);
    }
  }

  return {
    stop,
    /** Downloads the model if need be, and proves that it loads. */
    async load(onProgress: (share: number) => void): Promise<ReportModel> {
      generator = start(onProgress);
      await generator.ask(null).finally(stop);
      return { titles: ['Summary', 'Suggestions for reflection'], write };
    },
  };
}
