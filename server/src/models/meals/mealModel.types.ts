import type { MealAnalysis } from '@health-trends/core/contract';
import type { Hub } from '../../config/config';
import type { OnLost } from '../modelSlot';

/** Decoded, upright sRGB pixels, three bytes each, at most 1024 px on the long edge. */
export interface Photo {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface MealModel {
  analyse(photo: Photo, note: string, signal: AbortSignal): Promise<MealAnalysis>;
  isFood(photo: Photo, signal: AbortSignal): Promise<boolean>;
}

export interface EmbeddedMealModelOptions {
  hub: Hub;
  /** A folder that already holds the model's `model.safetensors`. Nothing is downloaded then. */
  folder?: string | undefined;
  /** Called with the share that has been downloaded. */
  onProgress?: ((share: number) => void) | undefined;
  onLost?: OnLost | undefined;
}
