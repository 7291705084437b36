import { availableParallelism } from 'node:os';
import { isFloat32Array, isUint8Array } from 'node:util/types';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { OnnxGraph } from './onnxGraph';
import { openTensors } from './safetensors';

const MAX_THREADS = 2;

export type RunGraph = (data: Uint8Array | Int32Array, sizes: number[]) => Promise<Float32Array>;

/** Loads the graph that `describe` lays out over a file of weights. It computes on the calling thread. */
export async function startSession(path: string, describe: (graph: OnnxGraph) => void): Promise<RunGraph> {
  const graph = new OnnxGraph(await openTensors(path));
  describe(graph);
  const session = await InferenceSession.create(graph.encode(), {
    intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return async (data, sizes) => {
    const input = isUint8Array(data) ? new Tensor('uint8', data, sizes) : new Tensor('int32', data, sizes);
    const { output } = await session.run({ input });
    if (!isFloat32Array(output?.data)) throw new Error('The graph gave no numbers');
    return output.data;
  };
}
