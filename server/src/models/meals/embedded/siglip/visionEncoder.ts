import sharp from 'sharp';
import type { EmbeddedMealModelOptions, Photo } from '../../mealModel.types';
import { TOWERS } from './towers';
import { WIDTH } from './transformer';
import { startVisionThread } from './visionThread';
import { SIDE_PX, TEXTURE_LAYERS, VIEWS } from './visionTower';
import { findWeights } from './weights';

/** Gives the numbers that `toSight` lays out. */
type EncodePhoto = (photo: Photo) => Promise<Float32Array>;

/** What the model makes of a photo. The embeddings have length 1. */
export interface Sight {
  whole: Float32Array;
  regions: Float32Array[];
  /** The whole photo's embedding, followed by its textures. */
  features: Float32Array;
  /** For the whole photo and then each region, its dot product with each of the encoder's texts. */
  scores: Float32Array[];
}

export function toSight(encoded: Float32Array): Sight {
  const split = (values: Float32Array) => {
    const size = values.length / VIEWS;
    return Array.from({ length: VIEWS }, (_, at) => values.subarray(at * size, (at + 1) * size));
  };
  const [whole = new Float32Array(), ...regions] = split(encoded.subarray(0, VIEWS * WIDTH));
  const scoresStart = (VIEWS + TEXTURE_LAYERS.length) * WIDTH;
  const features = Float32Array.from([...whole, ...encoded.subarray(VIEWS * WIDTH, scoresStart)]);
  return { whole, regions, features, scores: split(encoded.subarray(scoresStart)) };
}

/** The graph also scores `texts`, in a twentieth of the time that JavaScript would take. */
export async function loadVisionEncoder(
  options: EmbeddedMealModelOptions,
  texts: readonly Float32Array[] = [],
): Promise<EncodePhoto> {
  const weightsPath = await findWeights(TOWERS.vision, options);
  const run = await startVisionThread({ weightsPath, texts }, options.onLost);
  return async ({ pixels, width, height }) =>
    run(
      await sharp(pixels, { raw: { width, height, channels: 3 } })
        .resize(SIDE_PX, SIDE_PX, { fit: 'fill', kernel: 'cubic' })
        .raw()
        .toBuffer(),
    );
}
