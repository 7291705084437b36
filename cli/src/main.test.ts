import { buildSync } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FIXTURES = join(__dirname, '../../core/fixtures');
const LIFE = join(FIXTURES, 'lives/watch-wearer.zip');
const STEPS = readFileSync(join(FIXTURES, 'cases/ten-days-of-steps.xml'), 'utf8');

const folder = mkdtempSync(join(tmpdir(), 'cli-'));
const program = join(folder, 'main.js');

beforeAll(() => {
  buildSync({
    entryPoints: [join(__dirname, 'main.ts')],
    bundle: true,
    platform: 'node',
    outfile: program,
    external: ['@health-trends/server'],
  });
  writeFileSync(join(folder, 'empty.xml'), '');
  writeFileSync(join(folder, 'cut.xml'), STEPS.slice(0, 2000));
  writeFileSync(join(folder, 'one-bad.xml'), STEPS.replace(/value="\d+"/, 'value="many"'));
});
afterAll(() => rmSync(folder, { recursive: true }));

const scores = (args: string[], env = {}) =>
  spawnSync(process.execPath, [program, 'scores', ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: folder, ...env },
  });

test('--json gives a flat row for every date', () => {
  const rows = JSON.parse(scores([LIFE, '--tz', 'Europe/Prague', '--json']).stdout);
  expect(rows).toHaveLength(200);
  expect(rows[0]).toMatchObject({ date: '2026-05-30', steps: 10781, recovery: null, stressTrend: 'unknown' });
});

test('the table shows recent days, in the computer’s zone by default', () => {
  const { stdout } = scores([LIFE], { TZ: 'Asia/Tokyo' });
  expect(stdout).toBe(scores([LIFE, '--tz', 'Asia/Tokyo']).stdout);
  expect(scores([LIFE], { TZ: 'Europe/Prague' }).stdout).toMatch(
    /^2026-12-14 +73 +0\.89 optimal +steady +100 /m,
  );
});

test('a bad record is counted on standard error, in a file named from where the user stands', () => {
  const { status, stdout, stderr } = scores(['one-bad.xml', '--json', '--tz', 'Europe/Prague']);
  expect({ status, stderr }).toEqual({ status: 0, stderr: 'Skipped 1 unreadable record.\n' });
  expect(JSON.parse(stdout)).toHaveLength(9);
});

test.each([
  [['empty.xml'], /^The file is empty\.\n$/],
  [['cut.xml', '--json'], /^The export stops before its end.*\n$/],
  [['missing.zip'], /^There is no file at .*missing\.zip\.\n$/],
  [['.'], /is not a file.*\n$/],
  [[LIFE, '--tz', 'Mars/Olympus'], /^"Mars\/Olympus" is not a time zone.*\n$/],
  [[LIFE, '--jsn'], /^Usage/],
  [[], /^Usage/],
])('%j fails with a message and no numbers', (args, message) => {
  expect(scores(args)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(message) });
});
