import { afterTest } from '../../../testing/helpers';
import { createEmbeddedReportModel } from './embeddedReportModel';

function sourceOf(model) {
  const library = require.resolve('../../../testing/fakeTransformers.js');
  const source = createEmbeddedReportModel({
    model,
    hub: { url: 'the mirror', cacheDir: 'unused' },
    library,
  });
  afterTest(source.stop);
  return source;
}

const say = (model, content, signal = new AbortController().signal) =>
  model.write([{ role: 'user', content }], signal);

test('it reports its download, and writes both sections in one process that is not the server', async () => {
  const onProgress = jest.fn();
  const model = await sourceOf('present').load(onProgress);
  expect(onProgress).toHaveBeenCalledWith(0.5);
  const processId = await say(model, 'one');
  expect(Number(processId)).not.toBe(process.pid);
  expect(await say(model, 'two')).toBe(processId);
});

test('a model that cannot be loaded gives the cause', async () => {
  await expect(sourceOf('missing').load(() => {})).rejects.toThrow(
    'Could not locate the model at the mirror.',
  );
});

test('a crash or a hang costs only its own section', async () => {
  const model = await sourceOf('present').load(() => {});
  await expect(say(model, 'crash')).rejects.toThrow('Its process ended (3).');
  await expect(say(model, 'hang', AbortSignal.timeout(100))).rejects.toThrow('SIGKILL');
  expect(await say(model, 'again')).toMatch(/^\d+$/);
});
