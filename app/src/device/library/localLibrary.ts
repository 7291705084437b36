import type { Instant } from '@health-trends/core/time';
import { randomUUID } from 'expo-crypto';
import type { Clock } from '../clock/clock.types';
import type { Library, LibraryAccess, LibraryPhoto } from './library.types';

interface NewPhoto {
  assetId?: string;
  uri: string;
  takenAt?: Instant;
  isScreenshot?: boolean;
}

interface LocalLibrary extends Library {
  /** Returns the photo's asset ID. */
  add(photo: NewPhoto): string;
  remove(assetId: string): void;
  /** As in the phone's Settings. */
  setAccess(access: LibraryAccess): void;
}

export function createLocalLibrary(clock: Clock): LocalLibrary {
  const photos = new Map<string, NewPhoto & LibraryPhoto>();
  let access: LibraryAccess = 'unasked';
  let chosen = new Set<string>();
  const isVisible = (assetId: string) => access === 'all' || (access === 'limited' && chosen.has(assetId));

  return {
    access: async () => access,
    async requestAccess() {
      if (access === 'unasked') access = 'all';
      return access;
    },
    async chooseMore() {
      chosen = new Set(photos.keys());
    },
    photosSince: async (start) =>
      [...photos.values()]
        .filter(({ assetId, takenAt }) => takenAt >= start && isVisible(assetId))
        .map(({ assetId, takenAt }) => ({ assetId, takenAt })),
    async kindOf(assetId) {
      const photo = photos.get(assetId);
      if (!photo || !isVisible(assetId)) return 'missing';
      return photo.isScreenshot ? 'screenshot' : 'photo';
    },
    uriOf: (assetId) => photos.get(assetId)?.uri ?? '',
    add({ assetId = randomUUID(), takenAt = clock.now(), ...photo }) {
      photos.set(assetId, { ...photo, assetId, takenAt });
      return assetId;
    },
    remove: (assetId) => void photos.delete(assetId),
    setAccess(value) {
      access = value;
    },
  };
}
