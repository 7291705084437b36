import tables from '@health-trends/core/foods.txt';
import { Asset } from 'expo-asset';

export async function readTables(): Promise<string> {
  const response = await fetch(Asset.fromModule(tables).uri);
  if (!response.ok) throw new Error(`The food tables answered ${response.status}.`);
  return response.text();
}
