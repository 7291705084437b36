import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { loadCatalogue } from './loadCatalogue';
import * as tables from './readTables';

jest.mock('@health-trends/core/foods.txt', () => 7);

afterEach(() => jest.restoreAllMocks());

test('the tables are read once, and again after a read that failed', async () => {
  const read = jest.spyOn(tables, 'readTables').mockResolvedValueOnce('cut short');
  await expect(loadCatalogue()).rejects.toThrow('damaged');

  const [first, second] = await Promise.all([loadCatalogue(), loadCatalogue()]);
  expect(first).toBe(second);
  expect(first.search('weetabix')[0].name).toBe('Weetabix');
  expect(read).toHaveBeenCalledTimes(2);
});

test("on the iPhone, the asset's local file is read", async () => {
  const file = new File(Paths.cache, 'ExponentAsset-0f3c.txt');
  file.write('the tables');
  const fromModule = jest.spyOn(Asset, 'fromModule').mockReturnValue({
    downloadAsync: async () => ({ localUri: file.uri, uri: 'http://localhost:8081/foods.txt' }),
  });

  // Other tests get the tables from the disk, through a mapping that this path passes by.
  expect(await require('@/device/foods/readTables').readTables()).toBe('the tables');
  expect(fromModule).toHaveBeenCalledWith(7);
});
