import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { EmbeddedMealModelOptions } from '../../mealModel.types';
import { encodeHeader, readHeader, type TensorEntry } from './safetensors';

const PARTIAL_CONTENT = 206;
const UNFINISHED = '.unfinished';
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

/** The tensors whose names start with `prefix`. They lie side by side, and `sha256` is of their bytes. */
export interface Tower {
  prefix: string;
  sha256: string;
}

async function fetchRange(url: string, start: number, length: number) {
  const headers = { Range: `bytes=${start}-${start + length - 1}` };
  const response = await fetch(url, { headers }).catch((cause: unknown) => {
    throw new Error(`${new URL(url).host} cannot be reached`, { cause });
  });
  if (response.status === PARTIAL_CONTENT && response.body) return response.body;
  await response.body?.cancel();
  throw new Error(`a request for a byte range was answered with ${response.status}`);
}

/** Clears what killed processes left, and spares what another process is still writing. */
async function removeAbandoned(folder: string): Promise<void> {
  for (const name of (await readdir(folder)).filter((file) => file.endsWith(UNFINISHED))) {
    const file = await stat(join(folder, name)).catch(() => null);
    if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS) await rm(join(folder, name), { force: true });
  }
}

/** Saves one tower of a remote safetensors file as a file of its own, which appears only when whole. */
export async function downloadTower(
  url: string,
  tower: Tower,
  path: string,
  onProgress?: EmbeddedMealModelOptions['onProgress'],
): Promise<void> {
  const header = await readHeader(async (start, length) => buffer(await fetchRange(url, start, length)));
  const wanted = Object.entries(header.tensors).filter(([name]) => name.startsWith(tower.prefix));
  const offsets = wanted.flatMap(([, tensor]) => tensor.data_offsets);
  const first = Math.min(...offsets);
  const totalBytes = Math.max(...offsets) - first;
  const moved = wanted.map(([name, { data_offsets, ...tensor }]): [string, TensorEntry] => [
    name,
    { ...tensor, data_offsets: [data_offsets[0] - first, data_offsets[1] - first] },
  ]);

  async function* checkedBytes() {
    yield encodeHeader(Object.fromEntries(moved));
    const hash = createHash('sha256');
    let loadedBytes = 0;
    for await (const chunk of await fetchRange(url, header.dataStart + first, totalBytes)) {
      hash.update(chunk);
      loadedBytes += chunk.length;
      onProgress?.(loadedBytes / totalBytes);
      yield chunk;
    }
    if (hash.digest('hex') !== tower.sha256) throw new Error('the file does not match its checksum');
  }

  await mkdir(dirname(path), { recursive: true });
  await removeAbandoned(dirname(path));
  const unfinished = `${path}.${randomUUID()}${UNFINISHED}`;
  try {
    await pipeline(checkedBytes, createWriteStream(unfinished, { flush: true }));
    await rename(unfinished, path);
  } finally {
    await rm(unfinished, { force: true });
  }
}
