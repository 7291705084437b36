import { File } from 'expo-file-system';
import { createExpoPhotos } from './expoPhotos';
import type { Photos } from './photos.types';

export const createIphonePhotos = (): Photos =>
  createExpoPhotos({
    read: (uri) => new File(uri).bytes(),
    // The picker gives PhotoKit's local identifier, to which the media library adds this scheme.
    assetIdOf: ({ assetId }) => (assetId ? `ph://${assetId}` : undefined),
    release(uri) {
      try {
        new File(uri).delete();
      } catch {
        // The system empties the cache by itself in time.
      }
    },
  });
