import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { ArchiveError, createArchiveWriter, inParts, openArchive } from '.';
import { ARCHIVE_LIMITS } from './limits';

const SETTINGS = { kcalTarget: 2300, proteinTarget: 120, pastTargets: [], units: 'imperial', windowDays: 30 };
const ROWS = Array.from({ length: 450 }, (_, id) => ({ id, name: `Crème brûlée 🍮 ${id}`, note: null }));
// It holds the signatures of a zip's own records.
const PHOTO = new Uint8Array([0xff, 0xd8, 0x50, 0x4b, 7, 8, 0x50, 0x4b, 5, 6, 0x50, 0x4b, 3, 4]);

function saved(rows = ROWS) {
  const chunks = [];
  const archive = createArchiveWriter((bytes) => chunks.push(bytes), 1000);
  inParts(rows).forEach((part) => archive.addRows('meals', part));
  archive.addPhoto('a.jpg', PHOTO);
  archive.end({ ...SETTINGS, installId: 'secret', consents: { report: true } });
  return new Uint8Array(Buffer.concat(chunks));
}

async function restored(bytes) {
  const archive = await openArchive({
    size: bytes.length,
    read: async (start, length) => bytes.slice(start, start + length),
  });
  const rows = [];
  await archive.readRows('meals', async (part) => void rows.push(...part));
  return { rows, photo: await archive.readPhoto('a.jpg'), settings: archive.manifest.settings };
}

const WHOLE = { rows: ROWS, photo: PHOTO, settings: SETTINGS };

/** By another library than the app's. */
async function rezipped(options, rename = (name) => [name]) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  for (const [name, bytes] of Object.entries(unzipSync(saved())).reverse()) {
    const [path, ...hidden] = rename(name);
    await zip.add(path, new Uint8ArrayReader(bytes));
    for (const other of hidden) await zip.add(other, new Uint8ArrayReader(strToU8('Mac OS X')));
  }
  return zip.close(strToU8('A comment'));
}

function edited(edit) {
  const files = unzipSync(saved());
  edit(files);
  return zipSync(files);
}

test('what is saved comes back, without the settings that belong to the phone', async () => {
  expect(await restored(saved())).toEqual(WHOLE);
  expect(Buffer.from(saved()).includes('secret')).toBe(false);
});

test('another library finds every checksum right', async () => {
  const entries = await new ZipReader(new Uint8ArrayReader(saved()), { useWebWorkers: false }).getEntries();
  for (const entry of entries) await entry.getData(new Uint8ArrayWriter(), { checkCrc32: true });
  expect(entries).toHaveLength(5);
});

test.each([
  [
    'by Finder',
    { dataDescriptor: true, zip64: false },
    (name) => [`Zálohá 2/${name}`, `__MACOSX/Zálohá 2/${name.replace(/[^/]+$/, '._$&')}`],
  ],
  ['with backslashes', { dataDescriptor: false }, (name) => [`copy/${name}`.replaceAll('/', '\\')]],
  ['as zip64', { zip64: true }, undefined],
])('a file that was unzipped and zipped again %s restores', async (_, options, rename) => {
  expect(await restored(await rezipped(options, rename))).toEqual(WHOLE);
});

test.each([
  ['foreign', 'an empty file', () => new Uint8Array()],
  ['foreign', 'a photo', () => new Uint8Array(100).fill(0xff)],
  [
    'foreign',
    'a Health export',
    () => zipSync({ 'apple_health_export/export.xml': strToU8('<HealthData/>') }),
  ],
  ['damaged', 'a download cut short', () => saved().slice(0, -40)],
  ['damaged', 'a missing part', () => edited((files) => delete files['records/meals-2.json'])],
  [
    'damaged',
    'a part that is no list of rows',
    () => edited((files) => (files['records/meals-1.json'] = strToU8('[{"id":{}}]'))),
  ],
  [
    'newer',
    'a later format',
    () => edited((files) => (files['health-trends.json'] = strToU8('{"format":2}'))),
  ],
  ['encrypted', 'a password', () => rezipped({ password: 'secret', zipCrypto: true })],
])('refuses as %s: %s', async (reason, _, file) => {
  await expect(restored(await file())).rejects.toMatchObject({ reason });
});

test('refuses an oversized file without reading it, and one that would unpack to too much', async () => {
  const read = jest.fn();
  await expect(openArchive({ size: ARCHIVE_LIMITS.bytes + 1, read })).rejects.toMatchObject({
    reason: 'oversized',
  });
  expect(read).not.toHaveBeenCalled();

  const bytes = Buffer.from(saved());
  bytes.writeUint32LE(ARCHIVE_LIMITS.entryBytes + 1, bytes.indexOf('PK\x01\x02') + 24);
  await expect(restored(new Uint8Array(bytes))).rejects.toMatchObject({ reason: 'overfull' });
});

test('whichever byte is changed, a file is either refused or restores whole', async () => {
  const rows = ROWS.slice(0, 2);
  const files = [saved(rows), zipSync(unzipSync(saved(rows)))];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      fc.nat(),
      fc.integer({ min: 1, max: 255 }),
      async (file, at, flip) => {
        const bytes = file.slice();
        bytes[at % bytes.length] ^= flip;
        const result = await restored(bytes).catch((error) => error);
        if (!(result instanceof ArchiveError)) expect(result).toEqual({ ...WHOLE, rows });
      },
    ),
    { seed: 1, numRuns: 1500 },
  );
});

test('leaves out the photos for which a restore would have no room', () => {
  const archive = createArchiveWriter(() => undefined, 0);
  expect(archive.addPhoto('a.jpg', PHOTO)).toBe(true);
  expect(archive.addPhoto('b.jpg', { length: ARCHIVE_LIMITS.photoBytes })).toBe(false);
});
