import { readFileSync } from 'node:fs';
import { diskCatalogue } from '../../node/diskCatalogue';
import { NUTRIENTS, foodItemSchema } from '../model';
import { sum } from '../numbers';
import { creditOf, itemOf, openCatalogue } from '.';
import { openTables } from './tables/shelf';
import { stemsOf } from './words/words';

const text = readFileSync(require.resolve('@health-trends/core/foods.txt'), 'utf8');
const catalogue = diskCatalogue();
const PLAIN = catalogue.plainFoods();
const tables = openTables(text);
const ALL = Array.from({ length: tables.rows }, (_, row) => tables.rowAt(row).food);
const namesWhere = (isWrong, foods = PLAIN) => foods.filter(isWrong).map((food) => food.name);

test('holds the three tables whole, in under 5 MB of ASCII', () => {
  const count = (table) => ALL.filter(({ id }) => id.startsWith(`${table}:`)).length;
  expect([count('fndds'), count('sr28'), count('cofid')]).toEqual([5431, 8789, 2855]);
  expect(text.length).toBeLessThan(5e6);
  expect(/[^\t\n -~]/.test(text)).toBe(false);
});

test('every food is found by its ID, and makes a valid item', () => {
  const isSound = (food) =>
    catalogue.byId(food.id)?.name === food.name &&
    food.portions.every(({ label, grams }) => label !== '' && grams > 0) &&
    foodItemSchema.safeParse(itemOf(food, food.portions[0].grams)).success;
  expect(namesWhere((food) => !isSound(food), ALL)).toEqual([]);
  expect(catalogue.byId('plain:no-such-food')).toBeNull();
});

test('no plain food of a release has lost its ID', () => {
  const ids = readFileSync(require.resolve('./releasedIds.txt'), 'utf8').trim().split(/\s+/);
  expect(ids.filter((id) => !catalogue.byId(`plain:${id}`))).toEqual([]);
});

test('tables that were cut short are refused', () => {
  expect(() => openCatalogue(text.slice(0, -100))).toThrow('damaged');
  expect(() => openCatalogue('<!doctype html>')).toThrow('damaged');
});

test('no name or alias is used twice', () => {
  const labels = PLAIN.flatMap((food) => [food.name, ...food.aliases]).map((label) => label.toLowerCase());
  expect(labels.filter((label, i) => labels.indexOf(label) !== i)).toEqual([]);
});

test('a usual main is a plausible meal', () => {
  const isImplausible = (food) => {
    const { kcal } = itemOf(food, food.portions[0].grams);
    return food.group === 'main' && (kcal < 130 || kcal > 1100);
  };
  expect(namesWhere(isImplausible)).toEqual([]);
});

describe('no figure is borrowed', () => {
  const fromTables = PLAIN.filter(({ source }) => source.kind === 'table');

  test("a plain food has its table entry's figures", () => {
    for (const { name, per100g, source } of fromTables) {
      expect([name, per100g]).toEqual([name, catalogue.byId(`${source.table}:${source.code}`).per100g]);
    }
  });

  test('that entry shares a word with its names, or is listed as the same food by another name', () => {
    const sharesWord = ({ name, aliases, source }) =>
      stemsOf([name, ...aliases].join(' ')).some((term) => stemsOf(source.description).includes(term));
    const others = fromTables.filter((food) => !sharesWord(food));
    expect(Object.fromEntries(others.map(({ name, source }) => [name, source.description]))).toEqual({
      Breadcrumbs: 'Bread crumbs, dry, grated, plain',
      Cannoli: 'Pastry, Italian, with cheese',
      Chayote: 'Christophine, cooked',
      Frankfurter: 'Hot dog, NFS',
      Lager: 'Beer',
      'Lemon-lime soda': 'Soft drink, fruit flavored, caffeine free',
      'Mixed vegetables': 'Broccoli, cauliflower and carrots, cooked, fat added',
      Mochi: 'Cake made with glutinous rice',
      Mooncake: 'Pastry, made with bean paste and salted egg yolk filling, baked',
      Picadillo: 'Stewed seasoned ground beef, Mexican style',
      Polenta: 'Cornmeal mush, fat added',
      'Pound cake': 'Cake, pound',
      'Prime rib': 'Beef, steak, ribeye, lean and fat eaten',
      Sake: 'Wine, rice',
      Schnitzel: 'Pork, steak, coated',
      Shumai: 'Wonton, dumpling or pot sticker, steamed',
      'Snow peas': 'Snowpeas, raw',
      Sweetener: 'Sugar substitute, powder, NFS',
    });
  });

  test("a recipe's figures are the sum of its ingredients', which make its usual portion", () => {
    for (const { name, per100g, portions, source } of PLAIN.filter((food) => food.source.kind === 'recipe')) {
      const grams = sum(source.ingredients.map((part) => part.grams));
      expect([name, grams]).toEqual([name, expect.closeTo(portions[0].grams, 0)]);
      for (const key of NUTRIENTS) {
        const total = sum(
          source.ingredients.map((part) => catalogue.byId(part.foodId).per100g[key] * part.grams),
        );
        expect([name, key, per100g[key]]).toEqual([name, key, expect.closeTo(total / grams, 1)]);
      }
    }
  });

  test('a recipe is credited as an estimate, with its ingredients', () => {
    const [bagel, filled] = ['plain:bagel', 'plain:bagel-with-cream-cheese'].map((id) => catalogue.byId(id));
    expect(creditOf(filled)).toBe('Estimate from a recipe: Bagel 105 g; Cream cheese 30 g');
    expect(creditOf(bagel)).toBe('USDA FNDDS 2021-2023');
    expect(itemOf(filled, 135).protein).toBeGreaterThan(itemOf(bagel, 105).protein);
  });
});
