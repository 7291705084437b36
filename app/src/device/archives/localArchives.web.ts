import type { Archives } from './archives.types';

/** Long enough for the browser to begin the download. */
const LINK_LIFE_MS = 60_000;

const chooseFile = () =>
  new Promise<File | null>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.zip' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });

/** A download stands in for the share sheet, and the file chooser for the picker. */
export const createLocalArchives = (): Archives => ({
  create(name) {
    // The browser moves Blobs to the disk as it needs to.
    const parts: Blob[] = [];
    return {
      write: (bytes) => void parts.push(new Blob([bytes])),
      async share() {
        const href = URL.createObjectURL(new Blob(parts, { type: 'application/zip' }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
      },
      release: () => undefined,
    };
  },
  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      size: file.size,
      read: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
      release: () => undefined,
    };
  },
});
