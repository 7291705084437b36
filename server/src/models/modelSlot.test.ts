import { createModelSlot } from './modelSlot';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each load gives the next number as its model. */
async function loadedSlot() {
  const losses = [];
  const source = {
    load: jest.fn(async (_onProgress, onLost) => losses.push(onLost)),
    stop: jest.fn(),
    retrySeconds: 30,
  };
  const slot = createModelSlot('photo model', source, () => {});
  await slot.load();
  return { slot, source, losses };
}

test('a model that turns out damaged is withdrawn with its cause, stopped and loaded again', async () => {
  const { slot, source, losses } = await loadedSlot();
  losses[0](new Error('Its weights are damaged.'));
  expect(slot.current()).toBeNull();
  expect(() => slot.require()).toThrow('The photo model is unavailable: Its weights are damaged.');
  expect(source.stop).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(0);
  expect([slot.state(), slot.require()]).toEqual([{ status: 'ready' }, 2]);
});

test('what a lost model reports later leaves its successor alone', async () => {
  const { slot, source, losses } = await loadedSlot();
  losses[0]('Damaged');
  await jest.advanceTimersByTimeAsync(0);
  losses[0]('Its thread ended');
  source.load.mock.calls[0][0](0.5);
  await jest.advanceTimersByTimeAsync(60_000);
  expect([slot.state(), slot.current()]).toEqual([{ status: 'ready' }, 2]);
});

test('a model that is lost again at once waits before the next load', async () => {
  const { slot, losses } = await loadedSlot();
  losses[0]('Damaged');
  await jest.advanceTimersByTimeAsync(0);
  losses[1]('Damaged');
  await jest.advanceTimersByTimeAsync(29_000);
  expect(slot.current()).toBeNull();
  await jest.advanceTimersByTimeAsync(1000);
  expect(slot.current()).toBe(3);
});

test('a closed slot loads nothing more', async () => {
  const { slot, source, losses } = await loadedSlot();
  slot.close();
  losses[0]('Its thread ended');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(source.load).toHaveBeenCalledTimes(1);
});
