import { SiglipTokenizer } from '@huggingface/transformers';
import type { Hub } from '../src/config/config';
import type { OnnxGraph } from '../src/models/meals/embedded/siglip/onnxGraph';
import { startSession } from '../src/models/meals/embedded/siglip/session';
import { TOWERS, hubUrl } from '../src/models/meals/embedded/siglip/towers';
import {
  LAYERS,
  encoderLayer,
  exactLinear,
  layerNorm,
} from '../src/models/meals/embedded/siglip/transformer';
import { findWeights } from '../src/models/meals/embedded/siglip/weights';
import { cachedVector } from './vectorCache';

const TOKENS = 64;
const END_TOKEN = 1;

export type EmbedTexts = (texts: readonly string[]) => Promise<Float32Array[]>;

/** SigLIP was trained on lower-case text without punctuation, and its tokenizer here drops accented letters. */
const plain = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

function describeTextTower(graph: OnnxGraph): void {
  const { prefix } = TOWERS.text;
  const ids = graph.input('int32', [TOKENS]);
  const words = graph.op('Gather', [graph.weight(`${prefix}.embeddings.token_embedding.weight`), ids]);
  let tokens = graph.op('Add', [words, graph.weight(`${prefix}.embeddings.position_embedding.weight`)]);
  for (let layer = 0; layer < LAYERS; layer++) {
    tokens = encoderLayer(graph, tokens, `${prefix}.encoder.layers.${layer}`, exactLinear);
  }
  const last = graph.op('Gather', [
    layerNorm(graph, tokens, `${prefix}.final_layer_norm`),
    graph.ints(TOKENS - 1),
  ]);
  graph.output(graph.op('LpNormalization', [exactLinear(graph, last, `${prefix}.head`)]));
}

/** SigLIP's text side, which only training needs. Its embeddings have length 1. */
export async function loadTextEncoder(hub: Hub): Promise<EmbedTexts> {
  const run = await startSession(await findWeights(TOWERS.text, { hub }), describeTextTower);
  const vocabulary: unknown = await (await fetch(hubUrl(hub, 'tokenizer.json'))).json();
  const tokenizer = new SiglipTokenizer(vocabulary, {});

  const embed = (text: string) =>
    cachedVector(hub, `text ${text}`, async () => {
      const data = new Int32Array(TOKENS).fill(END_TOKEN);
      data.set(tokenizer.encode(text));
      return run(data, [TOKENS]);
    });
  return async (texts) => {
    const vectors = [];
    for (const text of texts) vectors.push(await embed(plain(text)));
    return vectors;
  };
}
