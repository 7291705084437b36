import type { Photos } from './photos.types';

export const createLocalPhotos = (): Photos => ({});
