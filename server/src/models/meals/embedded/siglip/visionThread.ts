import { once } from 'node:events';
import { MessageChannel, Worker } from 'node:worker_threads';
import { ApiError } from '../../../../apiError';
import { hostEntry } from '../../../hostEntry';
import type { OnLost } from '../../../modelSlot';
import type { VisionReply, VisionRequest, VisionSetup } from './vision.host';

const RELOAD_SECONDS = 5;

/** Runs the vision tower on a file of weights. An idle thread does not keep the process alive. */
export async function startVisionThread(
  setup: VisionSetup,
  onLost?: OnLost,
): Promise<(pixels: Uint8Array) => Promise<Float32Array>> {
  // The runtime otherwise keeps a device ID and reports its use to Microsoft. A worker's `env` would not reach it.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { path, execArgv } = hostEntry(__dirname, 'vision');
  const worker = new Worker(path, { execArgv, workerData: setup });
  await once(worker, 'message');
  worker.unref();

  let cause: unknown = new Error('Its thread ended.');
  worker.on('error', (error) => (cause = error)).on('exit', () => onLost?.(cause));

  return (pixels) =>
    new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.on('close', () =>
        reject(new ApiError('model_unavailable', 'The photo model stopped.', RELOAD_SECONDS)),
      );
      port1.once('message', (reply: VisionReply) => {
        if ('error' in reply) reject(new Error(reply.error));
        else resolve(reply.output);
        port1.close();
      });
      worker.postMessage({ pixels, port: port2 } satisfies VisionRequest, [port2]);
    });
}
