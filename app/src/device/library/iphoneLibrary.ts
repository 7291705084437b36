import type { Library } from './library.types';

export const createIphoneLibrary = (): Library => ({});
