import type { Files } from './files.types';

const CACHE = 'meal-photos';

/** Keeps the photos in the browser's Cache Storage. */
export function createLocalFiles(): Files {
  const keyOf = (name: string) => `/${CACHE}/${name}`;
  async function stored(name: string): Promise<Response> {
    const response = await caches.match(keyOf(name), { cacheName: CACHE });
    if (!response) throw new Error(`There is no photo named ${name}.`);
    return response;
  }
  return {
    async write(name, jpeg) {
      const response = new Response(jpeg, { headers: { 'Content-Type': 'image/jpeg' } });
      await (await caches.open(CACHE)).put(keyOf(name), response);
    },
    read: async (name) => new Uint8Array(await (await stored(name)).arrayBuffer()),
    uriOf: async (name) => URL.createObjectURL(await (await stored(name)).blob()),
    remove: async (name) => void (await (await caches.open(CACHE)).delete(keyOf(name))),
    removeAll: async () => void (await caches.delete(CACHE)),
  };
}
