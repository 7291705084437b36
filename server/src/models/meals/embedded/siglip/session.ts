import { isFloat32Array, isUint8Array } from 'node:util/types';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { OnnxGraph } from './onnxGraph';
import { openTensors } from './safetensors';

export type RunGraph = (data: Uint8Array | Int32Array, sizes: number[]) => Promise<Float32Array>;

/** Loads the graph that `describe` lays out over a file of weights. It computes on the calling thread. */
export async function startSession(path: string, describe: (graph: OnnxGraph) => void): Promise<RunGraph> {
  const graph = new OnnxGraph(await openTensors(path));
  describe(graph);
  // A second thread would add a third to the CPU time, and take a core from the rest of the server.
  const session = await InferenceSession.create(graph.encode(), { intraOpNumThreads: 1 });
  return async (data, sizes) => {
    const input = isUint8Array(data) ? new Tensor('uint8', data, sizes) : new Tensor('int32', data, sizes);
    const { output } = await session.run({ input });
    if (!isFloat32Array(output?.data)) throw new Error('The graph gave no numbers');
    return output.data;
  };
}
