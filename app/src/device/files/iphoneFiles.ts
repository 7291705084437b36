import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from './files.types';

/**
 * Where the camera, the picker, the resizer and saving work. A kill can leave a copy of a photo there.
 * The picker can also write to the cache's root, under a UUID with the original's extension.
 */
const WORKING_COPIES = /^(Archives|Camera|ImagePicker|ImageManipulator|[\dA-F-]{36}\.\w+)$/i;

export function createIphoneFiles(): Files {
  const folder = () => new Directory(Paths.document, 'meal-photos');
  const file = (name: string) => new File(folder(), name);
  const remove = (entry: File | Directory) => {
    if (entry.exists) entry.delete();
  };
  return {
    async write(name, jpeg) {
      folder().create({ idempotent: true });
      file(name).write(jpeg);
    },
    read: async (name) => file(name).bytes(),
    uriOf: async (name) => file(name).uri,
    remove: async (name) => remove(file(name)),
    async removeAll() {
      remove(folder());
      Paths.cache
        .list()
        .filter(({ name }) => WORKING_COPIES.test(name))
        .forEach(remove);
    },
  };
}
