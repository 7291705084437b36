import { existsSync } from 'node:fs';
import { realpath } from 'node:fs/promises';
import { basename, dirname, resolve } from 'node:path';
import { messageOf } from '../../../../apiError';
import type { Hub } from '../../../../config/config';
import type { EmbeddedMealModelOptions } from '../../mealModel.types';
import { downloadTower, type Tower } from './download';
import { OnnxGraph } from './onnxGraph';
import { startOnnxThread, type RunGraph } from './onnxThread';
import { readFileHeader } from './safetensors';

const MODEL_NAME = 'google/siglip-base-patch16-224';
const REVISION = '7fd15f0689c79d79e38b1c2e2e2370a7bf2761ed';
const WEIGHTS_FILE = 'model.safetensors';

export const TOWERS = {
  vision: {
    prefix: 'vision_model',
    sha256: '89850951e5b57d1446b847d41cc1bbb5290aa0cf75d58d6df26b9ad3245cb632',
  },
  text: { prefix: 'text_model', sha256: '9b4c6dbb7c7c8ab334bcfef5512c41fa61e9a02b088a650d848d15a432094244' },
} satisfies Record<string, Tower>;

export const hubUrl = (hub: Hub, file: string): string =>
  `${hub.url}/${MODEL_NAME}/resolve/${REVISION}/${file}`;

async function findWeights(tower: Tower, options: EmbeddedMealModelOptions): Promise<string> {
  if (options.folder) return resolve(options.folder, WEIGHTS_FILE);
  const path = resolve(options.hub.cacheDir, MODEL_NAME, `${tower.prefix}.safetensors`);
  if (existsSync(path)) return path;
  try {
    await downloadTower(hubUrl(options.hub, WEIGHTS_FILE), tower, path, options.onProgress);
    return path;
  } catch (cause) {
    throw new Error(`${MODEL_NAME} could not be downloaded: ${messageOf(cause)}`, { cause });
  }
}

/** Runs the graph that `describe` lays out over one tower's published weights. */
export async function loadTower(
  tower: Tower,
  options: EmbeddedMealModelOptions,
  describe: (graph: OnnxGraph) => void,
): Promise<RunGraph> {
  // The runtime refuses weights that a link leads out of their folder, as in the Hugging Face cache.
  const path = await realpath(await findWeights(tower, options));
  const graph = new OnnxGraph(basename(path), await readFileHeader(path));
  describe(graph);
  return startOnnxThread(graph.encode(), dirname(path));
}
