import type { Files } from './files.types';

export const createLocalFiles = (): Files => ({});
