import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Hub } from '../src/config/config';
import { loadVisionEncoder, toSight, type Sight } from '../src/models/meals/embedded/siglip/visionEncoder';
import { coordinatesOf } from '../src/models/meals/embedded/vectors';
import { decodePhoto } from '../src/services/decodePhoto';
import { cachedVector } from './vectorCache';

/** Sees a photo file exactly as the server sees an upload. */
export async function loadPhotoEncoder(
  hub: Hub,
  texts: readonly Float32Array[],
): Promise<(path: string) => Promise<Sight>> {
  const encode = await loadVisionEncoder({ hub });
  // The encoder's answer to a fixed picture changes when the encoder does, which retires the cache.
  const sample = await encode({ pixels: Uint8Array.of(0, 90, 200, 255, 30, 0), width: 2, height: 1 });
  const version = sample.reduce((total, value) => total + Math.abs(value), 0).toFixed(1);

  return async (path) => {
    const bytes = await readFile(path);
    const key = `photo ${version} ${createHash('sha256').update(bytes).digest('hex')}`;
    const sight = toSight(await cachedVector(hub, key, async () => encode(await decodePhoto(bytes))));
    // Scored here, so that the cache outlives a change of the texts.
    return { ...sight, scores: [sight.whole, ...sight.regions].map((view) => coordinatesOf(view, texts)) };
  };
}
