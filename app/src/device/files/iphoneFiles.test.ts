import { Directory, File, Paths } from 'expo-file-system';
import { cachePathOf } from './cachePath';
import { createIphoneFiles } from './iphoneFiles';

// The library's own classes run here, over its maker's stand-in for the native module.
jest.unmock('./cachePath');

const files = createIphoneFiles();
const JPEG = new Uint8Array([0xff, 0xd8, 0, 0xff, 0xd9]);
const namesIn = (folder: Directory) => folder.list().map(({ name }) => name);

afterEach(() => jest.restoreAllMocks());

test('keeps a photo in the documents folder, which is backed up, until it is removed', async () => {
  await files.write('a.jpg', JPEG);
  await files.write('b.jpg', JPEG.slice(1));
  expect(await files.read('a.jpg')).toEqual(JPEG);
  expect(await files.uriOf('a.jpg')).toBe(`${Paths.document.uri}meal-photos/a.jpg`);

  await files.remove('a.jpg');
  await files.remove('a.jpg');
  await expect(files.read('a.jpg')).rejects.toThrow();
  expect(await files.read('b.jpg')).toEqual(JPEG.slice(1));
});

test('finds a photo by its name after an update has moved the container', async () => {
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///var/NEW/Documents/'));
  expect(await files.uriOf('a.jpg')).toBe('file:///var/NEW/Documents/meal-photos/a.jpg');
});

test('removes all photos and their working copies, and nothing else in the cache', async () => {
  await files.write('a.jpg', JPEG);
  for (const name of ['Camera', 'ImagePicker', 'ImageManipulator']) {
    new File(Paths.cache, name, 'copy.jpg').create({ intermediates: true });
  }
  const picked = ['heic', 'DNG', 'webp'].map((type) => `E621E1F8-C36C-495A-93FC-0C247A3E6E5F.${type}`);
  const others = ['health-days.db', 'ExponentAsset-0f3c.png'];
  for (const name of [...picked, ...others]) new File(Paths.cache, name).create();

  await files.removeAll();
  await files.removeAll();
  expect([namesIn(Paths.document), namesIn(Paths.cache)]).toEqual([[], others]);
});

test('gives SQLite a plain path in the caches folder', () => {
  jest.spyOn(Paths, 'cache', 'get').mockReturnValue(new Directory('file:///Users/Ann%20Lee/Library/Caches/'));
  expect(cachePathOf('days.db')).toBe('/Users/Ann Lee/Library/Caches/days.db');
});
