import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterTest } from '../../../testing/helpers';
import { createEmbeddedReportModel } from './embeddedReportModel';

process.env.NODE_OPTIONS = `--require "${require.resolve('../../../testing/fakeTransformers.js')}"`;
process.env.ORT_DISABLE_TELEMETRY = '0';

const NAME = 'HuggingFaceTB/SmolLM2-360M-Instruct';
const PAGE = '<html>Back soon</html>';
const WEIGHTS = 'onnx/model_q4.onnx';
const FILES = {
  'config.json': '{}',
  'generation_config.json': '{}',
  'tokenizer_config.json': '{}',
  'tokenizer.json': '{"model": {}}',
  [WEIGHTS]: '\x08 the weights',
};

async function startHub() {
  const hub = { files: { ...FILES }, asked: [], isDown: false };
  const server = createServer(({ url }, response) => {
    hub.asked.push(url);
    const body = hub.isDown ? PAGE : hub.files[url.replace(/.*\/resolve\/[^/]+\//, '')];
    response.writeHead(body ? 200 : 404).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const cacheDir = mkdtempSync(join(tmpdir(), 'report-model-'));
  afterTest(() => rmSync(cacheDir, { recursive: true }));
  afterTest(() => server.close().closeAllConnections());

  const cached = (file) => join(cacheDir, NAME, file);
  return Object.assign(hub, {
    folder: cached(''),
    read: (file) => readFileSync(cached(file), 'utf8'),
    put(files) {
      mkdirSync(dirname(cached(WEIGHTS)), { recursive: true });
      for (const [file, content] of Object.entries(files)) writeFileSync(cached(file), content);
    },
    load(model = NAME, onLost = () => {}) {
      hub.asked = [];
      const source = createEmbeddedReportModel(model, {
        url: `http://127.0.0.1:${server.address().port}`,
        cacheDir,
      });
      afterTest(source.stop);
      return source.load(() => {}, onLost);
    },
  });
}

const say = (model, content, signal = new AbortController().signal) =>
  model.write([{ role: 'user', content }], signal);

test('it fetches the pinned revision once, and then never calls the hub', async () => {
  const hub = await startHub();
  await hub.load();
  const revision = 'a10cc1512eabd3dde888204e902eca88bddb4951';
  expect(hub.asked).toEqual(Object.keys(FILES).map((file) => `/${NAME}/resolve/${revision}/${file}`));
  await hub.load();
  expect(hub.asked).toEqual([]);
});

test('a folder writes in one process that is not the server, with telemetry off', async () => {
  const hub = await startHub();
  hub.put(FILES);
  const model = await hub.load(hub.folder);
  const processId = await say(model, 'one');
  expect(Number(processId)).not.toBe(process.pid);
  expect(await say(model, 'two')).toBe(processId);
  expect(await say(model, 'telemetry')).toBe('1');
  expect(hub.asked).toEqual([]);
});

test('a maintenance page in an older cache is replaced, and only once the hub is back', async () => {
  const hub = await startHub();
  hub.put({ ...FILES, 'tokenizer.json': PAGE });
  hub.isDown = true;
  await expect(hub.load()).rejects.toThrow('tokenizer.json could not be downloaded');
  hub.isDown = false;
  await hub.load();
  expect(hub.asked).toEqual([expect.stringMatching(/tokenizer\.json$/)]);
});

test('files that look right and do not run are fetched again, and kept until then', async () => {
  const hub = await startHub();
  hub.put({ ...FILES, 'tokenizer.json': '{"error": "Back soon"}' });
  hub.isDown = true;
  await expect(hub.load()).rejects.toThrow('could not be downloaded');
  expect(hub.read(WEIGHTS)).toBe(FILES[WEIGHTS]);
  hub.isDown = false;
  await hub.load();
  expect(hub.read('tokenizer.json')).toBe(FILES['tokenizer.json']);
});

test('weights that are damaged later are reported lost, and mended even where they would load', async () => {
  const hub = await startHub();
  const onLost = jest.fn();
  const model = await hub.load(NAME, onLost);
  hub.put({ [WEIGHTS]: '\x08 the wei' });
  await expect(say(model, 'one')).rejects.toThrow('No graph.');
  expect(onLost).toHaveBeenCalledTimes(1);

  hub.put({ [WEIGHTS]: '\x08 \0\0\0 weights' });
  await hub.load();
  expect(hub.read(WEIGHTS)).toBe(FILES[WEIGHTS]);
});

test("another revision replaces the cached one, with its weights' further files", async () => {
  const hub = await startHub();
  await hub.load();
  hub.files['config.json'] = '{"transformers.js_config": {"use_external_data_format": {"model_q4.onnx": 2}}}';
  Object.assign(hub.files, { [`${WEIGHTS}_data`]: 'first', [`${WEIGHTS}_data_1`]: 'second' });
  await hub.load(`${NAME}@v2`);
  expect(hub.asked.at(-1)).toBe(`/${NAME}/resolve/v2/${WEIGHTS}_data_1`);
});

test('a crash or a hang costs only its own passage', async () => {
  const model = await (await startHub()).load();
  await expect(say(model, 'crash')).rejects.toThrow('Its process ended (3).');
  await expect(say(model, 'hang', AbortSignal.timeout(100))).rejects.toThrow('SIGKILL');
  expect(await say(model, 'again')).toMatch(/^\d+$/);
});
