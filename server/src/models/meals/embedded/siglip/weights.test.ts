import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtemp, readFile, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startFileServer } from '../../../../../testing/fileServer';
import { encodeHeader, openTensors } from './safetensors';
import { startVisionThread } from './visionThread';
import { findWeights } from './weights';

const floats = (...values) => Buffer.from(Float32Array.from(values).buffer);
const tensor = (start, size) => ({ dtype: 'F32', shape: [size], data_offsets: [start, start + 4 * size] });
const BOTH = Buffer.concat([
  encodeHeader({ 'text.a': tensor(0, 1), 'vision.a': tensor(4, 4) }),
  floats(9, 1, 2, 3, 4),
]);
const VISION = Buffer.concat([encodeHeader({ 'vision.a': tensor(0, 4) }), floats(1, 2, 3, 4)]);
const TOWER = { prefix: 'vision', sha256: createHash('sha256').update(VISION).digest('hex') };

let folder, server;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'weights-'));
  server = await startFileServer(BOTH);
});

afterEach(async () => {
  server.close();
  await rm(folder, { recursive: true });
});

const download = () => findWeights(TOWER, { hub: { url: server.url, cacheDir: folder } });

test('downloads one tower as a file of its own, once', async () => {
  const readTensor = await openTensors(await download());
  expect([...readTensor('vision.a').values]).toEqual([1, 2, 3, 4]);
  expect(() => readTensor('text.a')).toThrow('no tensor text.a');
  server.close();
  await expect(download()).resolves.toContain('vision.safetensors');
});

test.each([
  ['zeroed', (path) => writeFile(path, Buffer.concat([VISION.subarray(0, -4), floats(0)]))],
  ['cut short', (path) => truncate(path, VISION.length - 1)],
  [
    'damaged in their header',
    (path) => writeFile(path, VISION.toString('latin1').replace('[4]', '[2]'), 'latin1'),
  ],
])('cached weights that are %s are fetched again', async (_, damage) => {
  await damage(await download());
  expect(await readFile(await download())).toEqual(VISION);
});

test('checks the weights in a named folder, and says what is wrong', async () => {
  const path = join(folder, 'model.safetensors');
  const find = async (bytes) => writeFile(path, bytes).then(() => findWeights(TOWER, { folder }));
  await expect(findWeights(TOWER, { folder })).rejects.toMatchObject({
    message: expect.stringContaining(path),
  });
  await expect(find('version https://git-lfs')).rejects.toThrow('not a safetensors file');
  await expect(find(BOTH.subarray(0, -1))).rejects.toThrow('is damaged');
  await expect(find(BOTH)).resolves.toBe(path);
});

test("the thread's failure to load is an error, and not a hang", async () => {
  await expect(startVisionThread({ weightsPath: await download(), texts: [] })).rejects.toMatchObject({
    message: expect.stringContaining('no tensor vision_model'),
  });
});

test('the runtime sets up no telemetry, which would leave a device ID in the home folder', async () => {
  const script = `require('./visionThread').startVisionThread({ weightsPath: 'none' }).catch(async () => {
    await require('onnxruntime-node').InferenceSession.create(Uint8Array.of(0)).catch(({ message }) => console.log(message));
  })`;
  const { stdout } = spawnSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { HOME: folder },
    encoding: 'utf8',
  });
  expect(stdout).toContain('protobuf parsing failed');
  expect(await readdir(folder)).toEqual([]);
});
