import tables from '@health-trends/core/foods.txt';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release the asset is a file inside the app. A development build fetches it from Metro once. */
export async function readTables(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(tables).downloadAsync();
  return new File(localUri ?? uri).text();
}
