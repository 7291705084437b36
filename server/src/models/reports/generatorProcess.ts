import { fork } from 'node:child_process';
import { availableParallelism, constants, setPriority } from 'node:os';
import { hostEntry } from '../hostEntry';
import { hostReplySchema, type HostRequest } from './hostMessages';

const MAX_THREADS = 4;

/** The process is alive, and says that the model cannot be loaded or run. Its files are the likely cause. */
export class ModelFault extends Error {}

export interface GeneratorProcess {
  /** One at a time. */
  ask(request: HostRequest): Promise<string>;
  stop(): void;
}

/**
 * ONNX Runtime blocks its thread while it runs, and keeps its memory. In a process of its own, at low priority,
 * the language model delays no photo, can be stopped mid-word, and gives all of its memory back.
 */
export function startGenerator(folder: string): GeneratorProcess {
  const { path, execArgv } = hostEntry(__dirname, 'report');
  const threads = Math.min(MAX_THREADS, Math.ceil(availableParallelism() / 2));
  const child = fork(path, [folder, String(threads)], {
    execArgv,
    // The runtime otherwise keeps a device ID and reports its use to Microsoft.
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  if (child.pid !== undefined) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);

  let pending: { resolve: (text: string) => void; reject: (error: Error) => void } | undefined;
  child.on('error', (error) => pending?.reject(error));
  child.on('exit', (code, signal) => pending?.reject(new Error(`Its process ended (${signal ?? code}).`)));
  child.on('message', (message) => {
    const { data: reply } = hostReplySchema.safeParse(message);
    if (reply && 'text' in reply) pending?.resolve(reply.text);
    else pending?.reject(new ModelFault(reply?.error ?? 'Its process gave no text.'));
  });

  return {
    ask: (request) =>
      new Promise((resolve, reject) => {
        pending = { resolve, reject };
        child.send(request);
      }),
    stop: () => void child.kill('SIGKILL'),
  };
}
