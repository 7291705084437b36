import fc from 'fast-check';
import { formatDay, formatTime } from './dates';
import { formatDuration, formatNumber, formatSigned } from './numbers';

test('numbers are grouped as Intl groups them', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e9 }), (tenths) => {
      expect(formatNumber(tenths / 10, 1)).toBe(
        (tenths / 10).toLocaleString('en-GB', { minimumFractionDigits: 1 }),
      );
    }),
    { seed: 1 },
  );
});

test('a value that rounds to zero has no sign', () => {
  expect([-0.4, 0.4, -0.6, 0.6].map((value) => formatSigned(value))).toEqual(['0', '0', '−1', '+1']);
});

test('durations carry into the hour', () => {
  expect([45, 59.6, 419.7, 441].map(formatDuration)).toEqual([
    '45m',
    '1h\u00a000m',
    '7h\u00a000m',
    '7h\u00a021m',
  ]);
});

test('times before midnight and days near today read naturally', () => {
  expect([-30, 0, 1439.8].map(formatTime)).toEqual(['23:30', '00:00', '00:00']);
  expect(['2027-01-05', '2027-01-02', '2026-12-31'].map((date) => formatDay(date, '2027-01-06'))).toEqual([
    'Yesterday',
    'Sat 2 Jan',
    '31 Dec 2026',
  ]);
});
