import { ELEMENT, type OnnxGraph } from './onnxGraph';
import { TOWERS } from './towers';
import {
  LAYERS,
  WIDTH,
  attention,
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
const TEXTURE_LAYERS = [6, 8, 10, 12];
const MASKED = -1e4;
export const REGIONS = REGION_STARTS.length ** 2;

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

/** SigLIP's pooling head, run once for each view. Regions so cost almost nothing beyond the one pass. */
function pooledViews(graph: OnnxGraph, tokens: string): string {
  const head = `${prefix}.head`;
  const project = (input: string, part: number) => {
    const weights = ['weight', 'bias'].map((kind) =>
      graph.weight(`${head}.attention.in_proj_${kind}`, part, 3),
    );
    return graph.op('Gemm', [input, ...weights], { transB: 1 });
  };
  const masks = viewMasks();
  const probe = graph.op('Reshape', [graph.weight(`${head}.probe`), graph.ints(1, WIDTH)]);
  const mixed = attention(graph, {
    query: graph.op('Expand', [project(probe, 0), graph.ints(masks.length, WIDTH)]),
    key: project(tokens, 1),
    value: project(tokens, 2),
    bias: graph.floats(masks.flat(), [1, 1, masks.length, GRID * GRID]),
  });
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

export function describeVisionTower(graph: OnnxGraph, linear: Linear): void {
  let tokens = patchTokens(graph);
  const textures = [];
  for (let layer = 0; layer < LAYERS; layer++) {
    tokens = encoderLayer(graph, tokens, `${prefix}.encoder.layers.${layer}`, linear);
    if (TEXTURE_LAYERS.includes(layer + 1)) textures.push(texture(graph, tokens));
  }
  const views = pooledViews(graph, layerNorm(graph, tokens, `${prefix}.post_layernorm`));
  graph.output(graph.op('Concat', [views, ...textures], { axis: 0 }));
}
