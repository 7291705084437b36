import type { Files } from './files.types';

export interface LocalFiles extends Files {
  names(): Promise<string[]>;
}

/** Keeps the photos in memory. The browser has a twin that outlasts a reload. */
export function createLocalFiles(): LocalFiles {
  const photos = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    write: async (name, jpeg) => void photos.set(name, jpeg),
    async read(name) {
      const jpeg = photos.get(name);
      if (!jpeg) throw new Error(`There is no photo named ${name}.`);
      return jpeg;
    },
    uriOf: async (name) => `memory://${name}`,
    remove: async (name) => void photos.delete(name),
    removeAll: async () => photos.clear(),
    names: async () => [...photos.keys()],
  };
}
