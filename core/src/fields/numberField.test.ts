import fc from 'fast-check';
import { numberField, parseNumber } from './numberField';

const GRAMS = { max: 2000, unit: 'g' };
const TARGET = { min: 1000, max: 5000, unit: 'kcal', isWhole: true };

test.each([
  ['13,37', 13.37],
  ['13.37', 13.37],
  [' 7 ', 7],
  [',5', 0.5],
  ['5,', 5],
  ['0', 0],
  ['007', 7],
  ['2000', 2000],
  ['0,500', 0.5],
])('reads %j as %d', (text, value) => {
  expect(parseNumber(text, GRAMS)).toEqual({ value });
});

test.each([
  ['', 'Enter a number'],
  ['-1', 'Cannot be negative'],
  ['\u22121', 'Cannot be negative'],
  ['2000,01', 'At most 2000 g'],
  ['9'.repeat(400), 'At most 2000 g'],
  ['1,234', 'Type 1234 without a separator, or use at most 2 decimals'],
  ['1.000', 'Type 1000 without a separator, or use at most 2 decimals'],
  ['0.125', 'Use at most 2 decimals'],
  ...['.', '1e3', '0x10', '1,2,3', '1.234,5', '12 g', 'NaN', '1 2'].map((text) => [
    text,
    'Use digits, and at most one comma or point',
  ]),
])('refuses %j', (text, error) => {
  expect(parseNumber(text, GRAMS)).toEqual({ error });
});

test('a whole number may have a thousands separator, but no fraction', () => {
  expect(['2,000', '2.500', '1800.0', '1800,5', '999'].map((text) => parseNumber(text, TARGET))).toEqual([
    { value: 2000 },
    { value: 2500 },
    { value: 1800 },
    { error: 'Enter a whole number' },
    { error: 'At least 1000 kcal' },
  ]);
});

test('every number of up to two decimals reads back, with either separator', () => {
  fc.assert(
    fc.property(fc.nat(200_000), fc.constantFrom('.', ','), (hundredths, separator) => {
      expect(numberField(GRAMS).parse(String(hundredths / 100).replace('.', separator))).toBe(
        hundredths / 100,
      );
    }),
    { seed: 1 },
  );
});

test('any text gives a number within the limits, or a message', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0159.,- e') }), (text) => {
      const { data, error } = numberField(GRAMS).safeParse(text);
      expect(error ? error.issues[0]?.message !== '' : data >= 0 && data <= GRAMS.max).toBe(true);
    }),
    { seed: 2, numRuns: 1000 },
  );
});
