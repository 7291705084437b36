import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createIphoneArchives } from './iphoneArchives';

// The library's own classes run here, over its maker's stand-in for the native module.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const archives = createIphoneArchives();

afterEach(() => jest.restoreAllMocks());

test('shares the whole file under its name, and leaves no copy, not even one from a killed run', async () => {
  archives.create('killed.zip').write(new Uint8Array([9]));
  const file = archives.create('Health Trends 2026-05-12.zip');
  file.write(new Uint8Array([1, 2]));
  file.write(new Uint8Array([3]));
  await file.share();

  const folder = new Directory(Paths.cache, 'Archives');
  expect(folder.list()).toHaveLength(1);
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(uri).toBe(`${Paths.cache.uri}Archives/Health%20Trends%202026-05-12.zip`);
  expect(await new File(uri).bytes()).toEqual(new Uint8Array([1, 2, 3]));
  file.release();
  expect(folder.exists).toBe(false);
});

test('reads any part of the picked copy, and then deletes it', async () => {
  const copy = new File(Paths.cache, 'picked.zip');
  copy.write(new Uint8Array([1, 2, 3, 4, 5]));
  const pick = jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: copy, canceled: false });
  const file = await archives.pick();
  // The native side takes only a list, whatever the types say.
  expect(pick).toHaveBeenCalledWith({ mimeTypes: ['application/zip'] });
  expect([file.size, [...(await file.read(3, 2))], [...(await file.read(0, 1))]]).toEqual([5, [4, 5], [1]]);
  file.release();
  expect(copy.exists).toBe(false);

  pick.mockResolvedValueOnce({ result: null, canceled: true });
  expect(await archives.pick()).toBeNull();
});
