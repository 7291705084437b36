import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { buildTables } from '../../../scripts/foods/buildTables';
import { readEntries } from '../../../scripts/foods/sourceTables';
import { diskCatalogue } from '../../node/diskCatalogue';

const catalogue = diskCatalogue();
const rowsOf = (path) => parse(readFileSync(`../shared/data/${path}`), { columns: true });

test.each([
  ['fndds', 'foods.csv'],
  ['sr28', 'sr28/foods.csv'],
  ['cofid', 'cofid/foods.csv'],
])("every entry of %s has its source's figures", (table, file) => {
  rowsOf(`foods/${file}`).forEach(({ id, kcal, protein, carbs, fat }, at, rows) => {
    const code = table === 'cofid' && rows.findIndex((row) => row.id === id) < at ? `${id}b` : id;
    expect([id, catalogue.byId(`${table}:${code}`).per100g]).toEqual([
      id,
      { kcal: +kcal, protein: +protein, carbs: +carbs, fat: +fat },
    ]);
  });
});

test('the built tables are up to date', () => {
  const built = readFileSync(require.resolve('@health-trends/core/foods.txt'), 'utf8');
  expect(buildTables(readEntries()) === built).toBe(true);
});

test('every Food-101 dish has a food', () => {
  const dishes = rowsOf('meal-photos/dishes/labels.csv').map(({ dish }) => dish);
  expect(dishes).toHaveLength(101);
  expect(dishes.filter((dish) => !catalogue.match(dish))).toEqual([]);
});
