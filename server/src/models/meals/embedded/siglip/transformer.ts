import type { OnnxGraph } from './onnxGraph';

export const WIDTH = 768;
export const LAYERS = 12;
export const HEADS = 12;

export type Linear = (graph: OnnxGraph, input: string, name: string) => string;

export const exactLinear: Linear = (graph, input, name) =>
  graph.op('Gemm', [input, graph.weight(`${name}.weight`), graph.weight(`${name}.bias`)], { transB: 1 });

export const layerNorm = (graph: OnnxGraph, input: string, name: string): string =>
  graph.op('LayerNormalization', [input, graph.weight(`${name}.weight`), graph.weight(`${name}.bias`)], {
    epsilon: 1e-6,
  });

export function feedForward(graph: OnnxGraph, input: string, name: string, linear: Linear): string {
  const active = graph.op('Gelu', [linear(graph, input, `${name}.fc1`)], { approximate: 'tanh' });
  return linear(graph, active, `${name}.fc2`);
}

/** Multi-head attention over [tokens, WIDTH] matrices of queries, keys and values. */
function attention(graph: OnnxGraph, matrices: string[]): string {
  const batches = matrices.map((matrix) => graph.op('Reshape', [matrix, graph.ints(1, -1, WIDTH)]));
  return graph.op('Reshape', [
    graph.op('MultiHeadAttention', batches, { num_heads: HEADS }),
    graph.ints(-1, WIDTH),
  ]);
}

export function encoderLayer(graph: OnnxGraph, tokens: string, name: string, linear: Linear): string {
  const normed = layerNorm(graph, tokens, `${name}.layer_norm1`);
  const project = (kind: string) => linear(graph, normed, `${name}.self_attn.${kind}_proj`);
  const mixed = attention(graph, ['q', 'k', 'v'].map(project));
  const attended = graph.op('Add', [tokens, linear(graph, mixed, `${name}.self_attn.out_proj`)]);
  const renormed = layerNorm(graph, attended, `${name}.layer_norm2`);
  return graph.op('Add', [attended, feedForward(graph, renormed, `${name}.mlp`, linear)]);
}
