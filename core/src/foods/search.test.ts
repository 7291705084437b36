import fc from 'fast-check';
import { FOODS, searchFoods } from '.';

const names = (query, limit?) => searchFoods(query, limit).map((food) => food.name);

test.each([
  ['egg', 'Boiled egg'],
  ['eggs', 'Boiled egg'],
  ['eggp', 'Eggplant'],
  ['a', 'Apple'],
  ['chi', 'Chicken breast'],
  ['ban', 'Banana'],
  ['piz', 'Cheese pizza'],
  ['rice', 'White rice'],
  ['co', 'Coffee'],
  ['soup', 'Vegetable soup'],
  ['breast chicken', 'Chicken breast'],
  ['chiken brest', 'Chicken breast'],
  ['chiken bre', 'Chicken breast'],
  ['brocolli', 'Broccoli'],
  ['yoghurt', 'Yogurt'],
  ['spagetti bolognaise', 'Spaghetti bolognese'],
  ['strawberry', 'Strawberries'],
  ['tomatoes', 'Tomato'],
  ['CRÈME BRÛLÉE', 'Creme brulee'],
  ['phở', 'Pho'],
  ['shepherd’s pie', "Shepherd's pie"],
  ['mac & cheese', 'Macaroni and cheese'],
  ['hotdog', 'Hot dog'],
  ['cheese burger', 'Cheeseburger'],
  ['milk chocolate', 'Milk chocolate'],
  ['chocolate milk', 'Chocolate milk'],
  ['leftover lasagne', 'Lasagna'],
])('"%s" finds %s first', (query, name) => {
  expect(names(query)[0]).toBe(name);
});

test('whole words rank before words that only begin so', () => {
  const found = names('egg', 100);
  expect(found.indexOf('Scrambled eggs')).toBeLessThan(found.indexOf('Eggplant'));
});

test('a known word is not taken for a typo', () => {
  expect(names('beet').filter((name) => /beef|beer/i.test(name))).toEqual([]);
});

test.each(['', '  ', '?!', 'xqzw', '寿司'])('"%s" finds nothing', (query) => {
  expect(names(query)).toEqual([]);
});

test('every name and alias finds its food first', () => {
  const lost = FOODS.flatMap((food) =>
    [food.name, ...food.aliases].filter((label) => searchFoods(label)[0] !== food),
  );
  expect(lost).toEqual([]);
});

const SLIPS = [
  (word, at) => word.slice(0, at) + word.slice(at + 1),
  (word, at) => `${word.slice(0, at)}q${word.slice(at)}`,
  (word, at) => `${word.slice(0, at)}q${word.slice(at + 1)}`,
  (word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
];
const LONG_WORD = /[a-z]{6,}/i;

test('a name with a slip in a long word, in any word order, is among the first five', () => {
  const foods = fc.constantFrom(...FOODS.filter((food) => LONG_WORD.test(food.name)));
  fc.assert(
    fc.property(foods, fc.constantFrom(...SLIPS), fc.nat(), fc.boolean(), (food, slip, at, isReversed) => {
      const words = food.name.replace(LONG_WORD, (word) => slip(word, at % (word.length - 1))).split(' ');
      expect(names((isReversed ? words.reverse() : words).join(' '), 5)).toContain(food.name);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any text gives distinct foods within the limit', () => {
  const texts = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 200 }));
  fc.assert(
    fc.property(texts, fc.nat(30), (query, limit) => {
      const found = names(query, limit);
      expect(found.length).toBeLessThanOrEqual(limit);
      expect(new Set(found).size).toBe(found.length);
    }),
    { seed: 1, numRuns: 200 },
  );
});
