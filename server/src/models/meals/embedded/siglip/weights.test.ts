import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { downloadTower } from './download';
import { encodeHeader, readFileHeader } from './safetensors';
import { loadTower } from './weights';

const floats = (...values) => Buffer.from(Float32Array.from(values).buffer);
const VISION = floats(1, 2, 3, 4);
const TOWER = { prefix: 'vision', sha256: createHash('sha256').update(VISION).digest('hex') };
const FILE = Buffer.concat([
  encodeHeader({
    'text.a': { dtype: 'F32', shape: [1], data_offsets: [0, 4] },
    'vision.a': { dtype: 'F32', shape: [4], data_offsets: [4, 20] },
  }),
  floats(9),
  VISION,
]);

let folder, hub, url, sendTensors;

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'weights-'));
  sendTensors = (response, bytes) => response.writeHead(206).end(bytes);
  hub = createServer((request, response) => {
    const [start, end] = request.headers.range.match(/\d+/g).map(Number);
    const bytes = FILE.subarray(start, end + 1);
    if (end + 1 === FILE.length) sendTensors(response, bytes);
    else response.writeHead(206).end(bytes);
  });
  await once(hub.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${hub.address().port}/model.safetensors`;
});

afterEach(async () => {
  hub.close().closeAllConnections();
  await rm(folder, { recursive: true });
});

const download = (onProgress?) => downloadTower(url, TOWER, join(folder, 'model.safetensors'), onProgress);

test('saves one tower, which a graph then runs from', async () => {
  const onProgress = jest.fn();
  await download(onProgress);
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(Object.keys((await readFileHeader(join(folder, 'model.safetensors'))).tensors)).toEqual([
    'vision.a',
  ]);

  const run = await loadTower(TOWER, { folder }, (graph) => {
    const input = graph.op('Cast', [graph.input('uint8', [2])], { to: 1 });
    graph.output(graph.op('Mul', [input, graph.weight('vision.a', 1, 2)]));
  });
  expect([...(await run(Uint8Array.of(10, 100), [2]))]).toEqual([30, 400]);
  await expect(run(Uint8Array.of(1), [1])).rejects.toThrow('invalid dimensions');
});

test('the runtime sets up no telemetry, which would leave a device ID in the home folder', async () => {
  const script = `require('./onnxThread').startOnnxThread(Uint8Array.of(0), '.').catch(({ message }) => console.log(message))`;
  const { stdout } = spawnSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { HOME: folder },
    encoding: 'utf8',
  });
  expect(stdout).toContain('protobuf parsing failed');
  expect(await readdir(folder)).toEqual([]);
});

test.each([
  ['refused', (response) => response.writeHead(403).end(), '403'],
  ['hung up on', (response) => response.destroy(), 'cannot be reached'],
  ['altered', (response) => response.writeHead(206).end(floats(4, 3, 2, 1)), 'checksum'],
  [
    'cut short',
    (response, bytes) => response.writeHead(206).write(bytes.subarray(0, 8), () => response.destroy()),
    '',
  ],
])('a download that is %s leaves no file', async (_, send, message) => {
  sendTensors = send;
  await expect(download()).rejects.toMatchObject({ message: expect.stringContaining(message) });
  expect(await readdir(folder)).toEqual([]);
});

test("clears a killed download, and spares another process's running one", async () => {
  await Promise.all(['old', 'new'].map((name) => writeFile(join(folder, `${name}.unfinished`), '')));
  await utimes(join(folder, 'old.unfinished'), 0, 0);
  await download();
  expect((await readdir(folder)).sort()).toEqual(['model.safetensors', 'new.unfinished']);
});

test('says what is wrong with a named folder', async () => {
  const load = () => loadTower(TOWER, { folder }, (graph) => graph.weight('vision.b'));
  await expect(load()).rejects.toMatchObject({ message: expect.stringContaining('model.safetensors') });
  await writeFile(join(folder, 'model.safetensors'), 'version https://git-lfs');
  await expect(load()).rejects.toThrow('not a safetensors file');
  await download();
  await expect(load()).rejects.toThrow('no tensor vision.b');
});
