import type { Tensor } from './safetensors';
import type { Linear } from './transformer';

/** Processors without VNNI add two byte products in 16 bits, which weights beyond this would overflow. */
const MAX_WEIGHT = 64;

/** Whole-number weights as [inputs, outputs], and the step of each output's. */
function quantise({ shape: [outputs = 0, inputs = 0], values }: Tensor) {
  const weights = new Int8Array(values.length);
  const steps = new Float32Array(outputs);
  for (let output = 0; output < outputs; output++) {
    const row = values.subarray(output * inputs, (output + 1) * inputs);
    let largest = 0;
    for (let input = 0; input < inputs; input++) largest = Math.max(largest, Math.abs(row[input] ?? 0));
    const step = largest / MAX_WEIGHT || 1;
    steps[output] = step;
    for (let input = 0; input < inputs; input++) {
      weights[input * outputs + output] = Math.floor((row[input] ?? 0) / step + 0.5);
    }
  }
  return { weights, steps, inputs, outputs };
}

/**
 * Multiplies in bytes. The runtime rounds a whole matrix to one scale, and a few of SigLIP's tokens dwarf the
 * rest, so each token is brought to the same span first.
 */
export const eightBitLinear: Linear = (graph, input, name) => {
  const { weights, steps, inputs, outputs } = quantise(graph.readTensor(`${name}.weight`));
  const extreme = (op: string) => graph.op(op, [input, graph.ints(1)]);
  const span = graph.op('Sub', [extreme('ReduceMax'), extreme('ReduceMin')]);
  const product = graph.op('DynamicQuantizeMatMul', [
    graph.op('Div', [input, span]),
    graph.constant('int8', weights, [inputs, outputs]),
    graph.floats(steps, [outputs]),
  ]);
  return graph.op('Add', [graph.op('Mul', [product, span]), graph.weight(`${name}.bias`)]);
};
