import { gate } from '../../testing/helpers';
import { createWorkQueue } from './workQueue';

const staying = new AbortController().signal;

test('a task whose caller left is never started, and frees its place in line', async () => {
  const queue = createWorkQueue(1, 1);
  const first = gate();
  const caller = new AbortController();
  const dropped = jest.fn();
  void queue.run(staying, () => first.passed);
  const waiting = queue.run(caller.signal, dropped);
  await expect(queue.run(staying, jest.fn())).rejects.toMatchObject({ code: 'busy' });

  caller.abort(new Error('Gone'));
  await expect(waiting).rejects.toThrow('Gone');
  const next = queue.run(staying, async () => 'next');
  first.open();
  expect(await next).toBe('next');
  expect(dropped).not.toHaveBeenCalled();
});

test('a running task keeps its place after its caller left', async () => {
  const queue = createWorkQueue(1, 0);
  const caller = new AbortController();
  const running = queue.run(caller.signal, () => gate().passed);
  caller.abort(new Error('Gone'));
  await expect(running).rejects.toThrow('Gone');
  await expect(queue.run(staying, jest.fn())).rejects.toMatchObject({ code: 'busy' });
});

test('tasks run in order, and a failure does not stop the line', async () => {
  const queue = createWorkQueue(2, 5);
  const started = [];
  const task = (index) => async () => {
    started.push(index);
    if (index % 2 === 0) throw new Error('Failed');
  };
  await Promise.allSettled([0, 1, 2, 3, 4].map((index) => queue.run(staying, task(index))));
  expect(started).toEqual([0, 1, 2, 3, 4]);
});
