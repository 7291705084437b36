import type { Bytes } from '@health-trends/core/archive';
import type { Archives } from './archives.types';

export interface LocalArchives extends Archives {
  /** What the share sheet was last given. */
  lastShared(): { name: string; bytes: Bytes } | null;
  /** The picker answers with this file once. Without one, the user cancels. */
  pickNext(bytes: Bytes): void;
}

function joined(chunks: Bytes[]): Bytes {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
}

/** Keeps the files in memory. The browser has a twin that downloads and opens real ones. */
export function createLocalArchives(): LocalArchives {
  let shared: ReturnType<LocalArchives['lastShared']> = null;
  const picks: Bytes[] = [];
  return {
    create(name) {
      const chunks: Bytes[] = [];
      return {
        write: (bytes) => void chunks.push(bytes),
        async share() {
          shared = { name, bytes: joined(chunks) };
        },
        release: () => undefined,
      };
    },
    async pick() {
      const bytes = picks.shift();
      if (!bytes) return null;
      return {
        size: bytes.length,
        read: async (start, length) => bytes.slice(start, start + length),
        release: () => undefined,
      };
    },
    lastShared: () => shared,
    pickNext: (bytes) => void picks.push(bytes),
  };
}
