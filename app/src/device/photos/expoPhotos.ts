import { UPLOAD_LONG_EDGE_PX } from '@health-trends/core/contract';
import { PermissionStatus, type PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { PhotoAccess, Photos } from './photos.types';

const JPEG_QUALITY = 0.8;

const ACCESS: Record<PermissionStatus, PhotoAccess> = {
  [PermissionStatus.GRANTED]: 'granted',
  [PermissionStatus.UNDETERMINED]: 'notAsked',
  [PermissionStatus.DENIED]: 'denied',
};

const accessOf = ({ status }: PermissionResponse) => ACCESS[status];

/** A native image holds tens of megabytes that the garbage collector is in no hurry to free. */
async function withReleased<Shared extends { release(): void }, Result>(
  shared: Shared,
  work: (shared: Shared) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await work(shared);
  } finally {
    shared.release();
  }
}

function uploadSizeOf({ width, height }: ImageRef) {
  const scale = Math.min(1, UPLOAD_LONG_EDGE_PX / Math.max(width, height));
  const edge = (pixels: number) => Math.max(1, Math.round(pixels * scale));
  return { width: edge(width), height: edge(height) };
}

/** Draws the pixels into a new file, which leaves the original's metadata behind. */
const resizedCopy = (uri: string): Promise<string> =>
  withReleased(ImageManipulator.manipulate(uri), async (editor) => {
    // Only the rendered image knows its upright size. An asset's own can be the sensor's.
    const size = await withReleased(await editor.renderAsync(), uploadSizeOf);
    const copy = await withReleased(await editor.resize(size).renderAsync(), (resized) =>
      resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
    );
    return copy.uri;
  });

interface Platform extends Pick<Photos, 'release'> {
  read(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  assetIdOf(asset: ImagePickerAsset): string | undefined;
}

/** The camera, the picker and the resizer, which run on the iPhone and in the browser alike. */
export const createExpoPhotos = ({ read, release, assetIdOf }: Platform): Photos => ({
  access: async (source) =>
    accessOf(
      await (source === 'camera' ? Camera.getCameraPermissionsAsync() : getMediaLibraryPermissionsAsync()),
    ),
  requestCamera: async () => accessOf(await Camera.requestCameraPermissionsAsync()),
  // The system's picker runs outside the app, so there is no permission to ask for.
  async pick() {
    const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images', exif: true })).assets ?? [];
    return asset ? { uri: asset.uri, exif: asset.exif, assetId: assetIdOf(asset) } : null;
  },
  async toUpload(uri) {
    const copy = await resizedCopy(uri);
    try {
      return await read(copy);
    } finally {
      release(copy);
    }
  },
  release,
});
