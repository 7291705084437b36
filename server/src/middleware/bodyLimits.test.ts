import { MAX_UPLOAD_BYTES } from '@health-trends/core/contract';
import fc from 'fast-check';
import { countStatuses, serve, times, until } from '../../testing/helpers';
import { stallAfter, uploadHead } from '../../testing/rawConnection';
import { createBodyBudget } from './bodyBudget';

const head = () => uploadHead('/meal-analysis', MAX_UPLOAD_BYTES);

test('uploads that declare 5 MB and stall take nothing from other callers', async () => {
  const server = await serve();
  const stalled = await Promise.all(times(30, () => stallAfter(server.url, head(), '--x')));
  expect(await countStatuses(times(5, () => server.analyse()))).toEqual({ 200: 5 });
  expect(stalled.map(({ received }) => received()).join('')).toBe('');
});

test('uploads that fill the budget and then stall give way to other callers', async () => {
  const server = await serve();
  const nearlyAll = Buffer.alloc(MAX_UPLOAD_BYTES - 1);
  const stalled = [];
  for (let count = 0; count < 11; count += 1) stalled.push(await stallAfter(server.url, head(), nearlyAll));
  await until(() => stalled.some(({ received }) => received().includes('"code":"busy"')));
  expect(await countStatuses(times(5, () => server.analyse()))).toEqual({ 200: 5 });
});

test('in any order of events, the bodies stay within the budget and a whole one is never evicted', () => {
  const step = fc.tuple(fc.nat(5), fc.constantFrom('grow', 'grow', 'keep', 'release'), fc.nat(60));
  const property = fc.property(fc.array(step, { minLength: 30, maxLength: 80 }), (steps) => {
    const budget = createBodyBudget(100);
    const bodies = new Map();
    for (const [id, action, bytes] of steps) {
      if (!bodies.has(id)) {
        const share = budget.open(() => {
          expect(bodies.get(id).isWhole).toBe(false);
          bodies.delete(id);
        });
        bodies.set(id, { share, bytes: 0, isWhole: false });
      }
      const body = bodies.get(id);
      if (action === 'grow' && !body.isWhole) body.share.growTo((body.bytes += bytes));
      if (action === 'keep') {
        body.isWhole = true;
        body.share.keep();
      }
      if (action === 'release') {
        bodies.delete(id);
        body.share.release();
      }
      expect([...bodies.values()].reduce((sum, held) => sum + held.bytes, 0)).toBeLessThanOrEqual(100);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
