import { buildSync } from 'esbuild';
import { strToU8, zipSync } from 'fflate';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FIXTURES = join(__dirname, '../../core/fixtures');
const LIFE = join(FIXTURES, 'lives/watch-wearer.zip');
const STEPS = readFileSync(join(FIXTURES, 'cases/ten-days-of-steps.xml'), 'utf8');

const folder = mkdtempSync(join(tmpdir(), 'cli-'));
const UNZIPPED = 'export/apple_health_export';
const program = join(folder, 'main.js');

beforeAll(() => {
  buildSync({
    entryPoints: [join(__dirname, 'main.ts')],
    bundle: true,
    platform: 'node',
    outfile: program,
    external: ['@health-trends/server', '@health-trends/core/foods.txt'],
  });
  writeFileSync(join(folder, 'empty.xml'), '');
  writeFileSync(join(folder, 'cut.xml'), STEPS.slice(0, 2000));
  writeFileSync(join(folder, 'one-bad.xml'), STEPS.replace(/value="\d+"/, 'value="many"'));
  writeFileSync(join(folder, 'zeroed.zip'), readFileSync(LIFE).fill(0, 20_000, 20_100));
  const largerForeignFile = strToU8(`<gpx>${'<trkpt/>'.repeat(500_000)}</gpx>`);
  writeFileSync(join(folder, 'two.zip'), zipSync({ 'a.xml': largerForeignFile, 'b.xml': strToU8(STEPS) }));
  mkdirSync(join(folder, UNZIPPED, 'workout-routes'), { recursive: true });
  writeFileSync(join(folder, UNZIPPED, 'экспорт.xml'), STEPS);
  writeFileSync(join(folder, UNZIPPED, '._экспорт.xml'), '');
  writeFileSync(join(folder, UNZIPPED, 'export_cda.xml'), '<ClinicalDocument/>');
});
afterAll(() => rmSync(folder, { recursive: true }));

const run = (args: string[], env = {}) =>
  spawnSync(process.execPath, [program, ...args], {
    cwd: FIXTURES,
    encoding: 'utf8',
    env: { ...process.env, npm_package_name: 'health-trends', INIT_CWD: folder, ...env },
  });
const scores = (args: string[], env = {}) => run(['scores', ...args], env);

test('--json gives a flat row for every date', () => {
  const rows = JSON.parse(scores([LIFE, '--tz', 'Europe/Prague', '--json']).stdout);
  expect(rows).toHaveLength(200);
  expect(rows[0]).toMatchObject({ date: '2026-05-30', steps: 10781, recovery: null, stressTrend: 'unknown' });
});

test('the table shows recent days, in the computer’s zone by default', () => {
  const { stdout } = scores([LIFE], { TZ: 'Asia/Tokyo' });
  expect(stdout).toBe(scores([LIFE, '--tz', 'Asia/Tokyo']).stdout);
  expect(stdout).toContain('in Asia/Tokyo;');
  expect(scores([LIFE], { TZ: 'Europe/Prague' }).stdout).toMatch(
    /^2026-12-14 +84 +0\.89 optimal +steady +100 /m,
  );
});

test('a bad record is counted on standard error, in a file named from where the user stands', () => {
  const { status, stdout, stderr } = scores(['one-bad.xml', '--json', '--tz', 'Europe/Prague']);
  expect({ status, stderr }).toEqual({
    status: 0,
    stderr: 'Skipped 1 unreadable record: StepCount has value="many".\n',
  });
  expect(JSON.parse(stdout)).toHaveLength(9);
});

test.each(['export', UNZIPPED, 'two.zip'])('%s reads as its main file', (path) => {
  expect(scores([path])).toMatchObject({
    status: 0,
    stdout: scores([join(FIXTURES, 'cases/ten-days-of-steps.xml')]).stdout,
  });
});

test("in another project's script, a path starts from the current folder", () => {
  expect(scores(['cases/kilojoules.xml'], { npm_package_name: 'diary' }).status).toBe(0);
});

test.each([
  [['score'], {}, /^There is no command "score"\.\n\nUsage/],
  [['serve', '--port', '1'], {}, /^Unknown option '--port'\.\n\nUsage: serve/],
  [['serve'], { PREVIEW_PORT: 'eighty' }, /^PREVIEW_PORT must be a whole number/],
])('%j with %j names the mistake', (args, env, message) => {
  expect(run(args, env)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(message) });
});

test.each([
  [['empty.xml'], /^The file is empty\.\n$/],
  [['cut.xml', '--json'], /^The export stops before its end.*\n$/],
  [['zeroed.zip'], /damaged.*\n$/],
  [['missing.zip'], /^There is no file at .*missing\.zip\.\n$/],
  [['.'], /holds several XML files.*\n$/],
  [[`${UNZIPPED}/workout-routes`], /holds no export\.xml.*\n$/],
  [['my', 'export.zip'], /^Name one export, in quotes/],
  [[LIFE, '--tz', 'Mars/Olympus'], /^"Mars\/Olympus" is not a time zone.*\n$/],
  [[LIFE, '--jsn'], /^Unknown option '--jsn'\.\n\nUsage/],
  [[], /^Name an export\.\n\nUsage/],
])('%j fails with a message and no numbers', (args, message) => {
  expect(scores(args)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(message) });
});
