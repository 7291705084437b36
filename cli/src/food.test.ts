import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const food = (args: string[], input = '') =>
  spawnSync(process.execPath, [join(__dirname, '../fromSource.js'), 'food', ...args], {
    encoding: 'utf8',
    input,
  });

test('lists a meal with its total, and what it did not understand', () => {
  expect(food(['2', 'eggs and a bagel with cream cheese, zorblax']).stdout.split('\n')).toEqual([
    'Boiled egg, 2 eggs (100 g): 143 kcal, 12.4 g protein, 1 g carbs, 10 g fat',
    expect.stringMatching(
      /^Bagel with cream cheese, 1 bagel \(135 g\): 380 kcal.*\(estimated from a recipe\)$/,
    ),
    expect.stringMatching(/^Total: 523 kcal/),
    'Not understood: "zorblax"',
    '',
  ]);
});

test('answers each line of standard input with one line of JSON, a blank one too', () => {
  const { stdout, status } = food(['--json'], '\ufeff100 g quark\r\n\r\nzorblax');
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { items: [{ name: 'Quark', grams: 100, kcal: 74, protein: 14.6, carbs: 4, fat: 0 }] },
    { items: [] },
    { items: [], unplaced: ['zorblax'] },
  ]);
  expect(status).toBe(0);
});

test.each([
  [['--jsn'], "Unknown option '--jsn'"],
  [['egg '.repeat(200)], 'up to 500 characters'],
])('refuses %j with its cause', (args, cause) => {
  expect(food(args)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(cause) });
});
