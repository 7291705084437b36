// The report model's process, started by generatorProcess.ts with the model's folder and a number of threads.
import { env, pipeline } from '@huggingface/transformers';
import { hostRequestSchema, type HostReply } from './hostMessages';

const [folder, threads] = process.argv.slice(2);

// The library ignores `revision` and `cache_dir` in places, so the server fetches the files and it only reads them.
env.allowRemoteModels = false;
env.useFSCache = false;

const loading = pipeline('text-generation', folder, {
  dtype: 'q4',
  session_options: {
    intraOpNumThreads: Number(threads),
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  },
});
// The first request is told of a failure.
loading.catch(() => undefined);

async function answer(message: unknown): Promise<HostReply> {
  try {
    const { chat, maxTokens } = hostRequestSchema.parse(message);
    const [output] = await (await loading)(chat, { max_new_tokens: maxTokens, do_sample: false });
    const text = output?.generated_text.at(-1)?.content;
    return typeof text === 'string' ? { text } : { error: 'The model gave no text.' };
  } catch (error) {
    return { error: error instanceof Error ? error.message : String(error) };
  }
}

process.on('message', (message) => void answer(message).then((reply) => process.send?.(reply)));
process.on('disconnect', () => process.exit());
