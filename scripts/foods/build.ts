import { writeFileSync } from 'node:fs';
import { FOOD_GROUPS } from '../../core/src/foods/food.types';
import { readFndds } from './fndds';
import { readGroup } from './source';

const OUTPUT = 'core/src/foods/catalogue.generated.ts';

const fndds = readFndds();
const groups = FOOD_GROUPS.map((group) => ({ group, rows: readGroup(group, fndds) }));

// A module and not a .json file, so that the compiler checks each row's shape and the app parses nothing.
const body = groups.map(
  ({ group, rows }) => `  ${group}: [\n${rows.map((row) => `    ${JSON.stringify(row)},\n`).join('')}  ],\n`,
);
writeFileSync(
  OUTPUT,
  `// Written by \`npm run foods:build\` from scripts/foods/catalogue and USDA FNDDS 2021-2023. Do not edit.
/* eslint-disable max-lines -- generated data, one food a line */
import type { FoodGroup, FoodRow } from './food.types';

// prettier-ignore
export const ROWS: Record<FoodGroup, FoodRow[]> = {
${body.join('')}};
`,
);

const rows = groups.flatMap((group) => group.rows);
if (process.argv.includes('--review')) {
  for (const [name, , code, [kcal], [[label, grams]]] of rows) {
    const served = `${label}, ${Math.round((kcal * grams) / 100)} kcal`;
    console.log(`${name} | ${fndds.food(code)?.description} | ${kcal} | ${served}`);
  }
}
console.log(`Wrote ${rows.length} foods to ${OUTPUT}`);
