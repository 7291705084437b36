import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { isFloat32Array } from 'node:util/types';
import { MessageChannel, Worker } from 'node:worker_threads';
import * as z from 'zod';

const MAX_THREADS = 4;

// onnxruntime-node computes on the thread that calls it, so it gets one of its own. The thread's code is
// text because the server ships as one bundled file.
const THREAD_SOURCE = `
  const { parentPort, workerData: { runtime, graph, options } } = require('node:worker_threads');
  const { InferenceSession, Tensor } = require(runtime);
  const session = InferenceSession.create(graph, options);
  const answer = (port, work) =>
    work.then((output) => port.postMessage({ output }), (error) => port.postMessage({ error: error.message }));
  const run = async (data, sizes) => (await (await session).run({ input: new Tensor(data, sizes) })).output.data;
  answer(parentPort, session.then(() => new Float32Array()));
  parentPort.on('message', ({ data, sizes, port }) => answer(port, run(data, sizes)));`;

const replySchema = z.union([
  z.object({ output: z.custom<Float32Array>(isFloat32Array) }),
  z.object({ error: z.string() }),
]);

export type RunGraph = (data: Uint8Array | Int32Array, sizes: number[]) => Promise<Float32Array>;

function outputOf([message]: unknown[]): Float32Array {
  const reply = replySchema.parse(message);
  if ('error' in reply) throw new Error(reply.error);
  return reply.output;
}

/** Loads a graph whose weights lie in `weightsFolder`. An idle thread does not keep the process alive. */
export async function startOnnxThread(graph: Uint8Array, weightsFolder: string): Promise<RunGraph> {
  const options = {
    intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
    extra: {
      session: {
        model_external_initializers_file_folder_path: weightsFolder,
        intra_op: { allow_spinning: '0' },
      },
    },
  };
  // The runtime otherwise keeps a device ID and reports its use to Microsoft. A worker's `env` would not reach it.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const runtime = require.resolve('onnxruntime-node');
  const worker = new Worker(THREAD_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { runtime, graph, options },
  });
  try {
    outputOf(await once(worker, 'message'));
  } catch (error) {
    await worker.terminate();
    throw error;
  }
  worker.unref();

  return async (data, sizes) => {
    const { port1, port2 } = new MessageChannel();
    worker.postMessage({ data, sizes, port: port2 }, [port2]);
    try {
      return outputOf(await once(port1, 'message'));
    } finally {
      port1.close();
    }
  };
}
