import { writeFileSync } from 'node:fs';
import { creditOf, itemOf, openCatalogue } from '../../core/src/foods';
import { buildTables } from './buildTables';
import { readEntries } from './sourceTables';

const OUTPUT = 'core/data/foods.txt';

const entries = readEntries();
const tables = buildTables(entries);
writeFileSync(OUTPUT, tables);

const plain = openCatalogue(tables).plainFoods();
if (process.argv.includes('--review')) {
  for (const food of plain) {
    const [{ label, grams }] = food.portions;
    console.log(`${food.name} | ${label}, ${itemOf(food, grams).kcal} kcal | ${creditOf(food)}`);
  }
}
console.log(
  `Wrote ${plain.length} plain foods and ${entries.length} table entries to ${OUTPUT} (${(tables.length / 1e6).toFixed(2)} MB)`,
);
