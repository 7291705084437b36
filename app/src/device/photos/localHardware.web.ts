import { assetIdOfFile } from '../library/assetIdOfFile';
import { createExpoPhotos } from './expoPhotos';

export const localHardware = createExpoPhotos({
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  assetIdOf: ({ file }) => file && assetIdOfFile(file),
  release: (uri) => URL.revokeObjectURL(uri),
});
