import { createInterface } from 'node:readline';
import { MAX_LINE_LENGTH, formatAmount, parseLine, type ParsedLine } from '@health-trends/core/foods';
import { diskCatalogue } from '@health-trends/core/foods/disk';
import { totalsOf } from '@health-trends/core/meals';
import type { Nutrition } from '@health-trends/core/model';
import { parseOptions } from './arguments';
import { UsageError } from './usageError';

export const FOOD_USAGE = `Usage: food [TEXT] [--json]

  TEXT    a meal as you would say it, such as "2 eggs and toast with butter", in up to ${MAX_LINE_LENGTH} characters
          (default: one meal a line from standard input)
  --json  one line of JSON for each meal, instead of a list`;

const OPTIONS = { json: { type: 'boolean' } } as const;

const jsonOf = ({ items, unplaced }: ParsedLine) =>
  JSON.stringify({
    items: items.map(({ name, grams, kcal, protein, carbs, fat }) => ({
      name,
      grams,
      kcal,
      protein,
      carbs,
      fat,
    })),
    ...(unplaced.length > 0 && { unplaced }),
  });

const figuresOf = ({ kcal, protein, carbs, fat }: Nutrition) =>
  `${kcal} kcal, ${protein} g protein, ${carbs} g carbs, ${fat} g fat`;

function listOf({ items, unplaced }: ParsedLine): string {
  const lines = items.map((item) => {
    const weight = item.measure ? `${formatAmount(item.amount)} (${item.grams} g)` : `${item.grams} g`;
    const isRecipe = diskCatalogue().byId(item.foodId)?.source.kind === 'recipe';
    return `${item.name}, ${weight}: ${figuresOf(item)}${isRecipe ? ' (estimated from a recipe)' : ''}`;
  });
  if (items.length === 0) lines.push('No food found.');
  if (items.length > 1) lines.push(`Total: ${figuresOf(totalsOf(items))}`);
  if (unplaced.length > 0)
    lines.push(`Not understood: ${unplaced.map((words) => JSON.stringify(words)).join(', ')}`);
  return lines.join('\n');
}

export async function food(args: string[]): Promise<void> {
  const { values, positionals } = parseOptions(args, OPTIONS, FOOD_USAGE);
  if (values.help) return console.log(FOOD_USAGE);
  const answerTo = (line: string) => (values.json ? jsonOf : listOf)(parseLine(diskCatalogue(), line));
  if (positionals.length > 0) {
    const text = positionals.join(' ');
    if (text.length > MAX_LINE_LENGTH)
      throw new UsageError(`A meal can have up to ${MAX_LINE_LENGTH} characters.`);
    return console.log(answerTo(text));
  }
  if (process.stdin.isTTY) console.error('Type one meal a line. Ctrl-D ends.');
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(answerTo(line) + (values.json ? '' : '\n'));
  }
}
