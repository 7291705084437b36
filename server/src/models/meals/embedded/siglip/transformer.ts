import type { OnnxGraph } from './onnxGraph';

export const WIDTH = 768;
export const LAYERS = 12;
const HEADS = 12;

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

/** Multi-head attention over [tokens, WIDTH] matrices. A `bias` of [1, 1, queries, keys] is added to the scores. */
export function attention(
  graph: OnnxGraph,
  { query, key, value, bias }: { query: string; key: string; value: string; bias?: string },
): string {
  const batches = [query, key, value].map((matrix) =>
    graph.op('Reshape', [matrix, graph.ints(1, -1, WIDTH)]),
  );
  const inputs = bias ? [...batches, '', '', bias] : batches;
  return graph.op('Reshape', [
    graph.op('MultiHeadAttention', inputs, { num_heads: HEADS }),
    graph.ints(-1, WIDTH),
  ]);
}

export function encoderLayer(graph: OnnxGraph, tokens: string, name: string, linear: Linear): string {
  const normed = layerNorm(graph, tokens, `${name}.layer_norm1`);
  const project = (kind: string) => linear(graph, normed, `${name}.self_attn.${kind}_proj`);
  const mixed = attention(graph, { query: project('q'), key: project('k'), value: project('v') });
  const attended = graph.op('Add', [tokens, linear(graph, mixed, `${name}.self_attn.out_proj`)]);
  const renormed = layerNorm(graph, attended, `${name}.layer_norm2`);
  return graph.op('Add', [attended, feedForward(graph, renormed, `${name}.mlp`, linear)]);
}
