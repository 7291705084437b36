import type { MealAnalysis } from '@health-trends/core/contract';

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
  /** A folder that already holds the model's `model.safetensors`. Nothing is downloaded then. */
  folder?: string | undefined;
  /** Where the download is kept. By default, `health-trends` in the user's cache folder. */
  cacheDir?: string | undefined;
  /** Called as the download advances, at most once for each percent. */
  onProgress?: ((progress: { loadedBytes: number; totalBytes: number }) => void) | undefined;
}
