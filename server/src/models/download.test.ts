import { createHash } from 'node:crypto';
import { mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startFileServer } from '../../testing/fileServer';
import { ensureFile, hasChecksum } from './download';

const FILE = Buffer.from('0123456789'.repeat(10));
const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

let folder, path, server;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'download-'));
  path = join(folder, 'weights');
  server = await startFileServer(FILE);
});

afterEach(async () => {
  server.close();
  await rm(folder, { recursive: true });
});

const download = (options = {}) =>
  ensureFile({ url: server.url, path, isSound: hasChecksum(sha256(FILE)), ...options });
const stallAfter = (count) => (response, bytes) => response.writeHead(206).write(bytes.subarray(0, count));
const refuse = (response) => response.writeHead(403).end();

async function expectOnly(bytes) {
  expect(await readdir(folder)).toEqual(['weights']);
  expect(await readFile(path)).toEqual(bytes);
}

test('reports progress, and asks for nothing once the file is sound', async () => {
  const onProgress = jest.fn();
  await download({ onProgress });
  await download();
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(server.starts).toEqual([0]);
  await expectOnly(FILE);
});

test('goes on from where a stalled answer ended', async () => {
  server.faults.push(stallAfter(30));
  await download({ stallMs: 1000 });
  expect(server.starts).toEqual([0, 30]);
  await expectOnly(FILE);
});

test('resumes a part of a file behind its head', async () => {
  const head = Buffer.from('head');
  const wanted = Buffer.concat([head, FILE.subarray(13, 63)]);
  await writeFile(`${path}.unfinished`, wanted.subarray(0, 24));
  await download({
    isSound: hasChecksum(sha256(wanted)),
    findPart: async () => ({ head, start: 13, length: 50 }),
  });
  expect(server.starts).toEqual([33]);
  await expectOnly(wanted);
});

test.each([
  ['half of the file', FILE.subarray(0, 50), [50]],
  ['all of it', FILE, [100]],
  ['wrong bytes', Buffer.alloc(50), [50, 0]],
  ['too many bytes', Buffer.alloc(150), [150, 0]],
])('finishes after a killed process left %s', async (_, bytes, starts) => {
  await writeFile(`${path}.unfinished`, bytes);
  await writeFile(`${path}.5b1c.unfinished`, 'from an earlier release');
  await download();
  expect(server.starts).toEqual(starts);
  await expectOnly(FILE);
});

test('keeps what it has through a refusal, and takes a whole file from a server without ranges', async () => {
  await writeFile(`${path}.unfinished`, FILE.subarray(0, 50));
  server.faults.push(refuse, (response) => response.end(FILE));
  await expect(download()).rejects.toThrow('403');
  await download();
  expect(server.starts).toEqual([50, 50]);
  await expectOnly(FILE);
});

test('two downloads can share one cache', async () => {
  await Promise.all([download(), download(), download()]);
  await expectOnly(FILE);
});

test.each([
  ['refused', refuse, '403'],
  ['hung up on', (response) => response.destroy(), 'cannot be reached'],
  ['never answered', () => {}, 'stopped sending'],
  ['altered', (response) => response.writeHead(206).end(Buffer.alloc(100)), 'damaged'],
])('a download that is %s says so and leaves no file', async (_, fault, message) => {
  server.faults.push(fault);
  await expect(download({ stallMs: 1000 })).rejects.toMatchObject({
    message: expect.stringContaining(message),
  });
  expect(await readdir(folder)).toEqual([]);
});
