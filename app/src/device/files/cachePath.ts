import { Paths } from 'expo-file-system';

/** The path of a file that no backup holds, and that iOS may delete while the app is not running. */
export const cachePathOf = (name: string): string =>
  decodeURIComponent(Paths.cache.uri.replace(/^file:\/\//, '')) + name;
