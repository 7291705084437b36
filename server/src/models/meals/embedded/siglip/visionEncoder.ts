import sharp from 'sharp';
import type { EmbeddedMealModelOptions, Photo } from '../../mealModel.types';
import { TOWERS } from './towers';
import { WIDTH } from './transformer';
import { startVisionThread } from './visionThread';
import { REGIONS, SIDE_PX } from './visionTower';
import { findWeights } from './weights';

/** Gives the numbers that `toSight` lays out. */
type EncodePhoto = (photo: Photo) => Promise<Float32Array>;

/** What the model makes of a photo. The embeddings have length 1. */
export interface Sight {
  whole: Float32Array;
  regions: Float32Array[];
  /** The whole photo's embedding, followed by its textures. */
  features: Float32Array;
}

export function toSight(encoded: Float32Array): Sight {
  const row = (at: number) => encoded.subarray(at * WIDTH, (at + 1) * WIDTH);
  const regions = Array.from({ length: REGIONS }, (_, at) => row(at + 1));
  const textures = encoded.subarray((regions.length + 1) * WIDTH);
  return { whole: row(0), regions, features: Float32Array.from([...row(0), ...textures]) };
}

export async function loadVisionEncoder(options: EmbeddedMealModelOptions): Promise<EncodePhoto> {
  const run = await startVisionThread(await findWeights(TOWERS.vision, options), options.onLost);
  return async ({ pixels, width, height }) =>
    run(
      await sharp(pixels, { raw: { width, height, channels: 3 } })
        .resize(SIDE_PX, SIDE_PX, { fit: 'fill', kernel: 'cubic' })
        .raw()
        .toBuffer(),
    );
}
