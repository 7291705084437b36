import { localHardware } from './localHardware';
import type { PhotoSource, Photos, PickedPhoto } from './photos.types';

export interface LocalPhotos extends Photos {
  isDenied(source: PhotoSource): boolean;
  setDenied(source: PhotoSource, isDenied: boolean): void;
  /** The picker answers with this photo once, without opening. */
  pickNext(photo: PickedPhoto): void;
}

export function createLocalPhotos(): LocalPhotos {
  const denied = { camera: false, library: false };
  const picks: PickedPhoto[] = [];
  return {
    ...localHardware,
    access: async (source) => (denied[source] ? 'denied' : localHardware.access(source)),
    requestCamera: async () => (denied.camera ? 'denied' : localHardware.requestCamera()),
    pick: async () => picks.shift() ?? localHardware.pick(),
    isDenied: (source) => denied[source],
    setDenied(source, isDenied) {
      denied[source] = isDenied;
    },
    pickNext: (photo) => void picks.push(photo),
  };
}
