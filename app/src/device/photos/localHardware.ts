import type { Photos } from './photos.types';

/** Without a browser there are no pixels: a photo's bytes are its URI, which tells photos apart. */
export const localHardware: Photos = {
  access: async () => 'granted',
  requestCamera: async () => 'granted',
  pick: async () => null,
  toUpload: async (uri) => new TextEncoder().encode(uri),
  release: () => undefined,
};
