import type { OnnxGraph } from './onnxGraph';

export const WIDTH = 768;
export const LAYERS = 12;
const HEADS = 12;
const HEAD_WIDTH = WIDTH / HEADS;

export const linear = (graph: OnnxGraph, input: string, name: string): string =>
  graph.op('Gemm', [input, graph.weight(`${name}.weight`), graph.weight(`${name}.bias`)], { transB: 1 });

export const layerNorm = (graph: OnnxGraph, input: string, name: string): string =>
  graph.op('LayerNormalization', [input, graph.weight(`${name}.weight`), graph.weight(`${name}.bias`)], {
    epsilon: 1e-6,
  });

/** Adds a feed-forward block's result to its input. */
export function feedForward(graph: OnnxGraph, input: string, normName: string, name: string): string {
  const wide = linear(graph, layerNorm(graph, input, normName), `${name}.fc1`);
  const active = graph.op('Gelu', [wide], { approximate: 'tanh' });
  return graph.op('Add', [input, linear(graph, active, `${name}.fc2`)]);
}

/** Multi-head attention over [tokens, WIDTH] matrices. A `bias` of [queries, keys] is added to the scores. */
export function attention(
  graph: OnnxGraph,
  { query, key, value, bias }: { query: string; key: string; value: string; bias?: string },
): string {
  const byHead = (matrix: string, perm: number[]) =>
    graph.op('Transpose', [graph.op('Reshape', [matrix, graph.ints(-1, HEADS, HEAD_WIDTH)])], { perm });
  const products = graph.op('MatMul', [byHead(query, [1, 0, 2]), byHead(key, [1, 2, 0])]);
  const scores = graph.op('Mul', [products, graph.floats([HEAD_WIDTH ** -0.5])]);
  const shares = graph.op('Softmax', [bias ? graph.op('Add', [scores, bias]) : scores]);
  const mixed = graph.op('MatMul', [shares, byHead(value, [1, 0, 2])]);
  return graph.op('Reshape', [graph.op('Transpose', [mixed], { perm: [1, 0, 2] }), graph.ints(-1, WIDTH)]);
}

export function encoderLayer(graph: OnnxGraph, tokens: string, name: string): string {
  const normed = layerNorm(graph, tokens, `${name}.layer_norm1`);
  const project = (kind: string) => linear(graph, normed, `${name}.self_attn.${kind}_proj`);
  const mixed = attention(graph, { query: project('q'), key: project('k'), value: project('v') });
  const attended = graph.op('Add', [tokens, linear(graph, mixed, `${name}.self_attn.out_proj`)]);
  return feedForward(graph, attended, `${name}.layer_norm2`, `${name}.mlp`);
}
