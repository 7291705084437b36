import { ELEMENT, type OnnxGraph } from './onnxGraph';
import { TOWERS } from './towers';
import {
  HEADS,
  LAYERS,
  WIDTH,
  encoderLayer,
  exactLinear,
  feedForward,
  layerNorm,
  type Linear,
} from './transformer';

const { prefix } = TOWERS.vision;
export const SIDE_PX = 224;
const PATCH_PX = 16;
const GRID = SIDE_PX / PATCH_PX;
export const INPUT_SIZES = [1, SIDE_PX, SIDE_PX, 3];
const REGION_SIDE = 4;
const REGION_STARTS = [1, 4, 6, 9];
export const TEXTURE_LAYERS = [6, 8, 10, 12];
const MASKED = -1e4;
export const VIEWS = 1 + REGION_STARTS.length ** 2;

function patchTokens(graph: OnnxGraph): string {
  const bytes = graph.op('Cast', [graph.input('uint8', INPUT_SIZES)], { to: ELEMENT.float32 });
  const centred = graph.op('Sub', [graph.op('Div', [bytes, graph.floats([127.5])]), graph.floats([1])]);
  const weight = (name: string) => graph.weight(`${prefix}.embeddings.${name}`);
  const planes = graph.op('Transpose', [centred], { perm: [0, 3, 1, 2] });
  const patches = graph.op(
    'Conv',
    [planes, weight('patch_embedding.weight'), weight('patch_embedding.bias')],
    {
      strides: [PATCH_PX, PATCH_PX],
    },
  );
  const tokens = graph.op('Transpose', [graph.op('Reshape', [patches, graph.ints(WIDTH, -1)])]);
  return graph.op('Add', [tokens, weight('position_embedding.weight')]);
}

/** One row of attention biases for the whole photo, then one for each square region of patches. */
function viewMasks(): number[][] {
  const patches = Array.from({ length: GRID * GRID }, (_, at) => ({
    x: at % GRID,
    y: Math.floor(at / GRID),
  }));
  const covers = (start: number, at: number) => at >= start && at < start + REGION_SIDE;
  const regions = REGION_STARTS.flatMap((top) =>
    REGION_STARTS.map((left) => patches.map(({ x, y }) => (covers(left, x) && covers(top, y) ? 0 : MASKED))),
  );
  return [patches.map(() => 0), ...regions];
}

/**
 * The pooling head's attention, for each view. Its one query is fixed, so the keys' weights are applied to
 * that, and the values' weights to the pooled tokens: far fewer products than projecting every token.
 */
function attendByView(graph: OnnxGraph, tokens: string, head: string): string {
  const [query, key, value] = [0, 1, 2];
  const part = (kind: string, at: number) => graph.weight(`${head}.attention.in_proj_${kind}`, at, 3);
  const reshape = (input: string, ...sizes: number[]) => graph.op('Reshape', [input, graph.ints(...sizes)]);
  const byHead = (at: number) => reshape(part('weight', at), HEADS, -1, WIDTH);

  const probe = reshape(graph.weight(`${head}.probe`), 1, WIDTH);
  const queries = graph.op('Gemm', [probe, part('weight', query), part('bias', query)], { transB: 1 });
  const scaled = graph.op('Mul', [reshape(queries, HEADS, 1, -1), graph.floats([Math.sqrt(HEADS / WIDTH)])]);
  // The keys' bias adds the same to every token's score, so it is left out.
  const scores = graph.op('MatMul', [
    graph.op('MatMul', [scaled, byHead(key)]),
    graph.op('Transpose', [tokens]),
  ]);
  const masks = viewMasks();
  const shares = graph.op('Softmax', [
    graph.op('Add', [scores, graph.floats(masks.flat(), [masks.length, GRID * GRID])]),
  ]);
  const values = graph.op('MatMul', [
    graph.op('MatMul', [shares, tokens]),
    graph.op('Transpose', [byHead(value)], { perm: [0, 2, 1] }),
  ]);
  return graph.op('Add', [
    reshape(graph.op('Transpose', [values], { perm: [1, 0, 2] }), -1, WIDTH),
    part('bias', value),
  ]);
}

/** SigLIP's pooling head, run once for each view. Regions so cost almost nothing beyond the one pass. */
function pooledViews(graph: OnnxGraph, tokens: string): string {
  const head = `${prefix}.head`;
  const mixed = attendByView(graph, tokens, head);
  const pooled = exactLinear(graph, mixed, `${head}.attention.out_proj`);
  const refined = feedForward(
    graph,
    layerNorm(graph, pooled, `${head}.layernorm`),
    `${head}.mlp`,
    exactLinear,
  );
  return graph.op('LpNormalization', [graph.op('Add', [pooled, refined])]);
}

/** An inner layer's mean token. It keeps how much of the photo each thing covers, which the head discards. */
function texture(graph: OnnxGraph, tokens: string): string {
  const scale = graph.floats(new Array<number>(WIDTH).fill(1), [WIDTH]);
  return graph.op('ReduceMean', [graph.op('LayerNormalization', [tokens, scale]), graph.ints(0)]);
}

/** Gives the views' embeddings, the textures, and each view's dot product with each of `texts`, end to end. */
export function describeVisionTower(
  graph: OnnxGraph,
  linear: Linear,
  texts: readonly Float32Array[] = [],
): void {
  let tokens = patchTokens(graph);
  const textures = [];
  for (let layer = 0; layer < LAYERS; layer++) {
    tokens = encoderLayer(graph, tokens, `${prefix}.encoder.layers.${layer}`, linear);
    if (TEXTURE_LAYERS.includes(layer + 1)) textures.push(texture(graph, tokens));
  }
  const views = pooledViews(graph, layerNorm(graph, tokens, `${prefix}.post_layernorm`));
  const matrix = new Float32Array(texts.length * WIDTH);
  texts.forEach((text, at) => matrix.set(text, at * WIDTH));
  const scores =
    texts.length > 0
      ? [graph.op('Gemm', [views, graph.floats(matrix, [texts.length, WIDTH])], { transB: 1 })]
      : [];
  const flat = [views, ...textures, ...scores].map((part) => graph.op('Reshape', [part, graph.ints(-1)]));
  graph.output(graph.op('Concat', flat, { axis: 0 }));
}
