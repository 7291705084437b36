import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Hub } from '../src/config/config';

/** Keeps a model's output on disk, under everything that went into it. */
export async function cachedVector(
  hub: Hub,
  key: string,
  compute: () => Promise<Float32Array>,
): Promise<Float32Array> {
  const folder = join(hub.cacheDir, 'training');
  const path = join(folder, createHash('sha256').update(key).digest('hex'));
  if (existsSync(path)) return new Float32Array(new Uint8Array(await readFile(path)).buffer);
  const vector = await compute();
  await mkdir(folder, { recursive: true });
  await writeFile(`${path}.${process.pid}`, vector);
  await rename(`${path}.${process.pid}`, path);
  return vector;
}
