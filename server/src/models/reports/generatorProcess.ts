import { spawn } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import * as z from 'zod';
import type { Hub } from '../../config/config';
import { MAX_SECTION_TOKENS, type ChatMessage } from './reportModel.types';

export interface GeneratorOptions {
  /** The file of transformers.js, as `require` takes it. */
  library: string;
  /** A name on the Hugging Face hub, or a folder. */
  model: string;
  hub: Hub;
  threads: number;
}

/** Source text, because the server ships as one bundled file and so has no second file to start. */
const SCRIPT = `
process.on('disconnect', () => process.exit());
const { library, model, hub, threads } = JSON.parse(process.argv[1]);
const reply = (work) =>
  work.then((text) => process.send({ text }), (error) => process.send({ error: String(error.message) }));

const loading = Promise.resolve().then(() => {
  const { env, pipeline } = require(library);
  env.remoteHost = hub.url;
  return pipeline('text-generation', model, {
    dtype: 'q4',
    cache_dir: hub.cacheDir,
    session_options: { intraOpNumThreads: threads, extra: { session: { intra_op: { allow_spinning: '0' } } } },
    progress_callback: ({ status, file, progress }) => {
      if (status === 'progress' && file.includes('.onnx')) process.send({ progress: progress / 100 });
    },
  });
});
loading.catch(() => {});

process.on('message', ({ chat }) =>
  reply(
    loading.then(async (generate) => {
      if (!chat) return '';
      const [output] = await generate(chat, { max_new_tokens: ${MAX_SECTION_TOKENS}, do_sample: false });
      return output.generated_text.at(-1).content;
    }),
  ),
);
`;

const messageSchema = z.union([
  z.object({ progress: z.number() }),
  z.object({ text: z.string() }),
  z.object({ error: z.string() }),
]);

export interface GeneratorProcess {
  /** One at a time. Without a chat, it only waits for the model to load. */
  ask(chat: ChatMessage[] | null): Promise<string>;
  stop(): void;
}

/**
 * ONNX Runtime blocks its thread while it runs, and keeps its memory. In a process of its own, at low priority,
 * the language model delays no photo, can be stopped mid-word, and gives all of its memory back.
 */
export function startGenerator(
  options: GeneratorOptions,
  onProgress?: (share: number) => void,
): GeneratorProcess {
  const child = spawn(process.execPath, ['--eval', SCRIPT, JSON.stringify(options)], {
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  if (child.pid !== undefined) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);

  let pending: { resolve: (text: string) => void; reject: (error: Error) => void } | undefined;
  child.on('error', (error) => pending?.reject(error));
  child.on('exit', (code, signal) => pending?.reject(new Error(`Its process ended (${signal ?? code}).`)));
  child.on('message', (raw) => {
    const { data: message } = messageSchema.safeParse(raw);
    if (!message) pending?.reject(new Error('Its process gave no text.'));
    else if ('progress' in message) onProgress?.(message.progress);
    else if ('text' in message) pending?.resolve(message.text);
    else pending?.reject(new Error(message.error));
  });

  return {
    ask: (chat) =>
      new Promise((resolve, reject) => {
        pending = { resolve, reject };
        child.send({ chat });
      }),
    stop: () => void child.kill('SIGKILL'),
  };
}
