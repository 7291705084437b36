import { UPLOAD_LONG_EDGE_PX } from '@health-trends/core/contract';
import sharp from 'sharp';
import { ApiError } from '../apiError';
import { MAX_PHOTO_PIXELS } from '../config/limits';
import type { Photo } from '../models/meals/mealModel.types';

// No photo is seen twice, so a cache would only keep users' pictures in memory.
sharp.cache(false);

/** sharp also reads SVG, TIFF and more, whose cost has little to do with their size. */
const SIGNATURES = [/^\xff\xd8\xff/, /^\x89PNG/, /^RIFF[^]{4}WEBP/];

const unreadable = () => new ApiError('invalid_photo', 'The photo is damaged or incomplete.');

/** Looks only at the header, so it is quick whatever the file claims to hold. */
export async function checkPhoto(bytes: Buffer): Promise<void> {
  const opening = bytes.toString('latin1', 0, 12);
  if (!SIGNATURES.some((signature) => signature.test(opening))) {
    throw new ApiError('invalid_photo', 'The photo must be a JPEG, PNG or WebP image.');
  }
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(unreadable()));
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError('too_large', `The photo must have at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`);
  }
}

export async function decodePhoto(bytes: Buffer): Promise<Photo> {
  const { data, info } = await sharp(bytes, {
    limitInputPixels: MAX_PHOTO_PIXELS,
    autoOrient: true,
    failOn: 'error',
  })
    .resize(UPLOAD_LONG_EDGE_PX, UPLOAD_LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(unreadable()));
  return { pixels: data, width: info.width, height: info.height };
}
