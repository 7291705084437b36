import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { scoreDays } from '../scores';
import { zoneCalendar } from '../time';
import { daysOf } from '.';
import { readExport } from './export';

const FIXTURES = join(__dirname, '../../fixtures');
const SUFFIX = '.expected.json';

const names = readdirSync(FIXTURES, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith(SUFFIX))
  .map((file) => file.slice(0, -SUFFIX.length));

test.each(names)('%s gives its expected days', async (name) => {
  const stem = join(FIXTURES, name);
  const expected = JSON.parse(readFileSync(stem + SUFFIX, 'utf8'));
  const file = new Blob([readFileSync(existsSync(`${stem}.xml`) ? `${stem}.xml` : `${stem}.zip`)]);

  const { samples, skippedRecords } = await readExport(file);
  const days = scoreDays(daysOf(samples, zoneCalendar(expected.zone), 0));

  expect(skippedRecords).toBe(name.endsWith('sample-from-the-future') ? 1 : 0);
  for (const want of expected.days) {
    const day = days.find(({ date }) => date === want.date);
    if (Object.values(want).includes('nothing')) {
      expect(day).toBeUndefined();
      continue;
    }
    const roughly = Object.entries(want).map(([field, value]) => [
      field,
      typeof value === 'number' ? expect.closeTo(value, 3) : value,
    ]);
    expect({ ...day?.metrics, ...day?.derived }).toMatchObject(Object.fromEntries(roughly));
  }
});
