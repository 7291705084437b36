import { randomUUID } from 'expo-crypto';
import { createStore, get, set, values } from 'idb-keyval';
import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { assetIdOfFile } from '@/device/library/assetIdOfFile';
import type { LibraryAccess, LibraryPhoto } from '@/device/library/library.types';
import { useScan } from '@/stores/scan.store';
import { devices } from './devices';

interface StoredPhoto extends LibraryPhoto {
  file: File;
}

const photoStore = createStore('preview-library', 'photos');

const librarySchema = z.object({
  access: z.enum(['all', 'limited', 'denied', 'unasked']).catch('unasked'),
  photoCount: z.number().catch(0),
});

export const useLibrary = create<z.infer<typeof librarySchema>>()(
  persist(() => librarySchema.parse({}), {
    name: 'preview-library',
    skipHydration: true,
    merge: (stored, initial) => librarySchema.catch(initial).parse(stored),
  }),
);

const addToDevice = ({ file, ...photo }: StoredPhoto) =>
  devices.library.add({
    ...photo,
    uri: URL.createObjectURL(file),
    isScreenshot: /^screen ?shot/i.test(file.name),
  });

/** As if each were taken now. */
export async function takePhotos(files: File[]): Promise<void> {
  for (const file of files) {
    const assetId = assetIdOfFile(file);
    const isRetaken = (await get(assetId, photoStore)) !== undefined;
    const photo = { assetId: isRetaken ? randomUUID() : assetId, takenAt: devices.clock.now(), file };
    addToDevice(photo);
    useLibrary.setState(({ photoCount }) => ({ photoCount: photoCount + 1 }));
    await set(photo.assetId, photo, photoStore);
  }
}

export function setLibraryAccess(access: LibraryAccess): void {
  devices.library.setAccess(access);
  useLibrary.setState({ access });
}

/** For before the launch, so that the Inbox still has its pictures after a reload. */
export async function restoreLibrary(): Promise<void> {
  await useLibrary.persist.rehydrate();
  const { access, photoCount } = useLibrary.getState();
  devices.library.setAccess(access);
  if (photoCount > 0) (await values<StoredPhoto>(photoStore)).forEach(addToDevice);
  // The app's own request changes the access too.
  useScan.subscribe(() => void devices.library.access().then(setLibraryAccess));
}
