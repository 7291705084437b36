import { Directory, File, Paths } from 'expo-file-system';
import {
  libraryPictures,
  nativeManipulator as mockManipulator,
  unreleased,
  type Picture,
} from '../../../testing/imageManipulator';
import { createIphonePhotos } from './iphonePhotos';

// Only the native modules are replaced, so each library's own JavaScript runs.
const mockNative = { camera: jest.fn(), askCamera: jest.fn(), library: jest.fn(), pick: jest.fn() };
jest.mock('../../../../node_modules/expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  __esModule: true,
  default: mockManipulator,
}));
jest.mock('../../../../node_modules/expo-image-picker/src/ExponentImagePicker', () => ({
  __esModule: true,
  default: {
    getMediaLibraryPermissionsAsync: (writeOnly) => mockNative.library(writeOnly),
    launchImageLibraryAsync: (options) => mockNative.pick(options),
  },
}));
jest.mock('../../../../node_modules/expo-camera/build/ExpoCameraManager', () => ({
  __esModule: true,
  default: {
    getCameraPermissionsAsync: () => mockNative.camera(),
    requestCameraPermissionsAsync: () => mockNative.askCamera(),
  },
}));

const photos = createIphonePhotos();
const original = new File(Paths.cache, 'original.heic');
const resizerCopies = () => new Directory(Paths.cache, 'ImageManipulator').list();
const uploadOf = async (uri: string) => JSON.parse(new TextDecoder().decode(await photos.toUpload(uri)));

function picked(picture: Picture): string {
  original.write(JSON.stringify(picture));
  return original.uri;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted'],
  ['undetermined', 'notAsked'],
  ['denied', 'denied'],
])('reads the status %s as %s', async (status, access) => {
  for (const call of [mockNative.camera, mockNative.askCamera, mockNative.library]) {
    call.mockResolvedValueOnce({ status });
  }
  const answers = [
    await photos.access('camera'),
    await photos.requestCamera(),
    await photos.access('library'),
  ];
  expect(answers).toEqual([access, access, access]);
  expect(mockNative.library).toHaveBeenLastCalledWith(false);
});

test('picks one still image with its tags and the library’s ID, or nothing when the user cancels', async () => {
  const asset = { uri: original.uri, exif: { DateTimeOriginal: '2026:05:12 08:10:00' } };
  mockNative.pick
    .mockResolvedValueOnce({ canceled: false, assets: [{ ...asset, assetId: 'A1/L0/001' }] })
    .mockResolvedValueOnce({ canceled: true, assets: null });
  expect([await photos.pick(), await photos.pick()]).toEqual([{ ...asset, assetId: 'ph://A1/L0/001' }, null]);
  expect(mockNative.pick).toHaveBeenLastCalledWith({ mediaTypes: ['images'], exif: true });
});

test.each([
  ['landscape', { width: 4032, height: 3024 }, [1024, 768]],
  ['portrait, stored on its side', { width: 4032, height: 3024, isRotated: true }, [768, 1024]],
  ['small', { width: 640, height: 480 }, [640, 480]],
  ['a sliver', { width: 9000, height: 2 }, [1024, 1]],
])(
  'uploads a new JPEG of the right size, and leaves nothing behind: %s',
  async (_, size, [width, height]) => {
    const uri = picked({ ...size, format: 'heic', gps: '50.08, 14.43' });
    expect(await uploadOf(uri)).toEqual({ width, height, format: 'jpeg' });
    expect([resizerCopies(), unreleased.size, original.exists]).toEqual([[], 0, true]);
  },
);

test('resizes a library photo from its ph:// address', async () => {
  libraryPictures.set('ph://A/L0/001', { width: 3024, height: 4032 });
  expect(await uploadOf('ph://A/L0/001')).toEqual({ width: 768, height: 1024, format: 'jpeg' });
});

test('frees the bitmaps when a photo cannot be fetched, or its copy cannot be written', async () => {
  await expect(photos.toUpload('ph://only-in-iCloud')).rejects.toThrow('cannot be found');
  const uri = picked({ width: 4032, height: 3024 });
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('The disk is full');
  });
  await expect(photos.toUpload(uri)).rejects.toThrow('full');
  expect(unreleased.size).toBe(0);
});

test('releases the full-size copy, and does not mind one that is gone', () => {
  const uri = picked({ width: 1, height: 1 });
  photos.release(uri);
  photos.release(uri);
  expect(original.exists).toBe(false);
});
