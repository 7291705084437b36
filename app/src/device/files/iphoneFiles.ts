import type { Files } from './files.types';

export const createIphoneFiles = (): Files => ({});
