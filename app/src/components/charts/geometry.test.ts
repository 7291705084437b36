import fc from 'fast-check';
import { curveThrough, ticksFor } from './geometry';

test('ticks are few, round and enclose the data', () => {
  const value = fc.double({ min: -50, max: 60_000, noNaN: true });
  fc.assert(
    fc.property(value, value, fc.constantFrom(0.01, 0.1, 1, 60), (a, b, grain) => {
      const span = { low: Math.min(a, b), high: Math.max(a, b) };
      const ticks = ticksFor(span, grain);
      expect(ticks.length).toBeGreaterThanOrEqual(3);
      expect(ticks.length).toBeLessThanOrEqual(5);
      expect(ticks[0]).toBeLessThanOrEqual(span.low + 1e-3);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(span.high - 1e-3);
    }),
    { seed: 1 },
  );
  expect(ticksFor({ low: 0, high: 12_400 }, 1)).toEqual([0, 5000, 10_000, 15_000]);
});

test('a missing day breaks the line', () => {
  const path = curveThrough([{ x: 0, y: 1 }, { x: 1, y: 2 }, null, { x: 3, y: 1 }]);
  expect(path.match(/[MC]/g)).toEqual(['M', 'C', 'M']);
});

test('the curve stays between neighbouring values', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 200 }), { minLength: 2, maxLength: 20 }), (values) => {
      const segments = curveThrough(values.map((y, index) => ({ x: index * 10, y })))
        .split('C')
        .slice(1);
      segments.forEach((segment, index) => {
        const [, first, , second] = segment.split(' ').map(Number);
        const ends = values.slice(index, index + 2);
        expect(Math.min(first, second)).toBeGreaterThanOrEqual(Math.min(...ends));
        expect(Math.max(first, second)).toBeLessThanOrEqual(Math.max(...ends));
      });
    }),
    { seed: 1 },
  );
});
