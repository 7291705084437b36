import type { Photos } from './photos.types';

export const createIphonePhotos = (): Photos => ({});
