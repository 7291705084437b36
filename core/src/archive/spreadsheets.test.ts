import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { emptyDay } from '../model';
import { scoreDays } from '../scores';
import { daysCsv, mealsCsv } from '.';

const MEAL = {
  takenAt: 0,
  date: '2026-05-12',
  minute: 485,
  mealType: 'breakfast',
  note: '',
  photoUri: null,
  items: [{ name: 'Egg', grams: 50 }],
  totalKcal: 72,
  protein: 6.3,
  carbs: 0,
  fat: 4.8,
};
const rowsOf = (csv) => parse(csv, { bom: true, columns: true });
const nameInCsv = (name) => rowsOf(mealsCsv([{ ...MEAL, name }]))[0].Name;

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1\n+1', '\t=1'])(
  'a meal named %j stays text',
  (name) => {
    expect(nameInCsv(name)).toBe(`'${name}`);
  },
);

test('any other name comes back as it was typed', () => {
  const typed = fc.string({ unit: fc.constantFrom('a', 'ř', '🍮', '"', ',', ';', '\n', ' ', '=') });
  fc.assert(
    fc.property(typed, (rest) => nameInCsv(`x${rest}`) === `x${rest}`),
    { seed: 1 },
  );
});

test('a meal has its local time, totals and foods', () => {
  expect(rowsOf(mealsCsv([{ ...MEAL, name: 'Egg' }]))).toMatchObject([
    { Date: '2026-05-12', Time: '08:05', 'Protein (g)': '6.3', Foods: 'Egg (50 g)' },
  ]);
});

test('a day leaves what is unknown empty, and a date with only a tag has a row', () => {
  const days = scoreDays([{ ...emptyDay('2026-05-12', 0), steps: 5000 }]);
  const tags = new Map([['2020-01-01', ['Sick', 'Travel']]]);
  expect(rowsOf(daysCsv({ days, tags, notes: new Map([['2026-05-12', '=tired']]) }))).toMatchObject([
    { Date: '2020-01-01', Steps: '', Tags: 'Sick; Travel' },
    { Date: '2026-05-12', Steps: '5000', 'Activity score': '35', Recovery: '', Note: "'=tired" },
  ]);
});
