import { resolve } from 'node:path';
import { messageOf } from '../../../../apiError';
import { ensureFile, fetchChunks, hasChecksum, sha256Of } from '../../../download';
import type { EmbeddedMealModelOptions } from '../../mealModel.types';
import { partOf, readFileHeader, readHeader } from './safetensors';
import { MODEL_NAME, hubUrl, type Tower } from './towers';

const WEIGHTS_FILE = 'model.safetensors';

async function fetchRange(url: string, start: number, length: number): Promise<Buffer> {
  const chunks = [];
  for await (const { bytes } of fetchChunks(url, { start, length })) chunks.push(bytes);
  return Buffer.concat(chunks);
}

async function checkNamedWeights(path: string, { prefix, sha256 }: Tower): Promise<void> {
  if ((await sha256Of(path, partOf(await readFileHeader(path), prefix))) !== sha256) {
    throw new Error(`${path} is damaged, or is not ${MODEL_NAME}`);
  }
}

/** The path of a file with the tower's published weights, checked byte for byte. Only that tower is downloaded. */
export async function findWeights(
  tower: Tower,
  { hub, folder, onProgress }: EmbeddedMealModelOptions,
): Promise<string> {
  if (folder) {
    const path = resolve(folder, WEIGHTS_FILE);
    await checkNamedWeights(path, tower);
    return path;
  }
  const url = hubUrl(hub, WEIGHTS_FILE);
  const path = resolve(hub.cacheDir, MODEL_NAME, `${tower.prefix}.safetensors`);
  const findPart = async () =>
    partOf(await readHeader((start, length) => fetchRange(url, start, length)), tower.prefix);
  await ensureFile({ url, path, isSound: hasChecksum(tower.sha256), findPart, onProgress }).catch(
    (cause: unknown) => {
      throw new Error(`${MODEL_NAME} could not be downloaded: ${messageOf(cause)}`, { cause });
    },
  );
  return path;
}
