import { createExpoPhotos } from './expoPhotos';

export const localHardware = createExpoPhotos({
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  release: (uri) => URL.revokeObjectURL(uri),
});
