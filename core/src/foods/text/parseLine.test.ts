import fc from 'fast-check';
import { diskCatalogue } from '../../../node/diskCatalogue';
import { foodItemSchema } from '../../model';
import { MAX_LINE_LENGTH, parseLine, withoutState } from '..';

const catalogue = diskCatalogue();
const read = (text) => parseLine(catalogue, text);
const logged = (text) =>
  read(text)
    .items.map(({ name, grams }) => `${withoutState(name)} ${grams}`)
    .join(', ');
const check = (property) => fc.assert(property, { seed: 1, numRuns: 300 });

test.each([
  ['2 eggs, toast with butter and 200 ml oat milk', 'Boiled egg 100, Toast 25, Butter 7, Oat milk 200'],
  ['For lunch I had a chicken caesar salad and a diet coke.', 'Chicken Caesar salad 320, Diet cola 360'],
  ['50g oats 200ml milk 1 banana', 'Rolled oats 50, Milk 200, Banana 126'],
  ['chicken 100g rice 50g', 'Chicken breast 100, White rice 50'],
  ['salmon, 200 g\npeas', 'Salmon 200, Peas 80'],
  ['1. toast\n2. apple', 'Toast 25, Apple 200'],
  ['yogurt / banana - 100 g', 'Yogurt 170, Banana 100'],
  ['eggs toast coffee', 'Boiled egg 100, Toast 25, Coffee 300'],
  ['mac and cheese', 'Macaroni and cheese 250'],
  ['2 ham and cheese sandwiches', 'Ham and cheese sandwich 340'],
  ['2 eggs and bacon', 'Boiled egg 100, Bacon 24'],
  ['chicken, rice and broccoli', 'Chicken breast 120, White rice 160, Broccoli 80'],
  ['coffee with cream and two sugars', 'Coffee 300, Cream 15, Sugar 8'],
  ['black coffee no sugar', 'Coffee 300'],
  ['tea with oat milk', 'Tea 300, Oat milk 30'],
  ['2 weetabix with milk', 'Weetabix 38, Milk 150'],
  ['pizza, left half', 'Cheese pizza 120'],
  // Amounts
  ['1.5 cups rice', 'White rice 237'],
  ['1,5 cups rice', 'White rice 237'],
  ['1½ cups of rice', 'White rice 237'],
  ['a cup and a half of rice', 'White rice 237'],
  ['one point five cups rice', 'White rice 237'],
  ['two hundred and twenty-five grams of rice', 'White rice 225'],
  ['２５０ｇ rice', 'White rice 250'],
  ['1,000 g rice', 'White rice 1000'],
  ['200-250 g rice', 'White rice 225'],
  ['0,5 l milk', 'Milk 500'],
  ['10 ml olive oil', 'Olive oil 9'],
  ['1 lb 4 oz steak', 'Steak 567'],
  ['half a pound of steak', 'Steak 227'],
  ['2 x 120 g chicken', 'Chicken breast 240'],
  ['2 eggs, 60 g each', 'Boiled egg 120'],
  ['2 salmon fillets (250 g)', 'Salmon 250'],
  ['two 330 ml cans of coke', 'Cola 660'],
  ['half a dozen eggs', 'Boiled egg 300'],
  ['eggs x3', 'Boiled egg 150'],
  ['3 large eggs', 'Boiled egg 150'],
  ['3 egg omelette', 'Omelette 165'],
  ['1/2 avocado', 'Avocado 75'],
  ['12 grapes', 'Grapes 60'],
  ['medium fries', 'French fries 145'],
  ['3 rashers of bacon', 'Bacon 24'],
  ['a pint of lager', 'Lager 568'],
  ['a packet of crisps', 'Potato chips 28'],
  ['whole pizza', 'Cheese pizza 691'],
  ['entire pizza', 'Cheese pizza 691'],
  ['a whole chicken', 'Whole chicken 600'],
  ['energy gel x2', 'Energy gel 80'],
  ['whole avocado', 'Avocado 150'],
  ['whole almonds', 'Almonds 28'],
  ['whole milk', 'Whole milk 244'],
  ['full fat ice cream', 'Ice cream 135'],
  ['a full fat quiche', 'Quiche 113'],
  ['latte with skim milk', 'Skim latte 360'],
  ['an almond croissant', 'Almond croissant 95'],
  ['12 inch pizza', 'Cheese pizza 690'],
  ['chiken brest 200', 'Chicken breast 200'],
  ['a strip steak', 'Sirloin steak 200'],
  ['apple slices', 'Apple 200'],
  ['3 apple slices', 'Apple 75'],
  ['1 slice turkey', 'Turkey 30'],
  ['a slice of warm, boneless ham', 'Ham 28'],
  ['big mac', 'Big Mac 215'],
  ['7up', 'Lemon-lime soda 370'],
  ['2% milk', 'Milk 244'],
  ['2 tbsp half and half', 'Half and half 30'],
  ['a pound cake', 'Pound cake 70'],
])('"%s" is %s', (text, meal) => {
  expect([logged(text), read(text).unplaced]).toEqual([meal, []]);
});

test.each([
  ['400 g dry pasta', 'Dry pasta', 1484],
  ['400 g pasta', 'Pasta (cooked)', 628],
  ['100 g uncooked rice', 'Dry rice', 365],
  ['200 g raw chicken breast', 'Raw chicken breast', 240],
  ['50 g oats', 'Rolled oats (dry)', 190],
])('"%s" is %s, with %d kcal', (text, name, kcal) => {
  expect(read(text).items).toMatchObject([{ name, kcal }]);
});

test('an item keeps its words and its measure, and offers other foods in the same measure', () => {
  const [item] = read('I had 2 slices of toast today').items;
  expect(item).toMatchObject({
    foodId: 'plain:toast',
    said: '2 slices of toast',
    measure: { count: 2, unit: 'slice' },
  });
  expect(item.alternatives).toContainEqual(expect.objectContaining({ name: 'Whole wheat toast', grams: 66 }));
});

test('a weighed cooked food offers its raw form first', () => {
  expect(read('200 g chicken breast').items[0].alternatives[0]).toMatchObject({
    name: 'Raw chicken breast',
    grams: 200,
  });
});

test.each([
  ['2 eggs and 30 g zorblax', 'Boiled egg 100', ['30 g zorblax']],
  ['Zorblax toast', 'Toast 25', ['Zorblax']],
  ['soup with Sam', 'Soup 245', ['Sam']],
  ['protein bar 20 g protein', 'Protein bar 60', ['20 g protein']],
  ['an apple at 12:30', 'Apple 200', ['12:30']],
  ['cheeseburger without cheese', 'Cheeseburger 220', ['without cheese']],
  ['a club sandwich on pita', 'Club sandwich 290', ['pita']],
  ['45 ml of 80 proof vodka', 'Vodka 42', ['80 proof']],
  ['a cup of sweet, ripe mango', 'Mango 165', ['sweet']],
  ['100 g salmon or tofu', 'Salmon 100', ['tofu']],
  ['toast, 🍕', 'Toast 25', ['🍕']],
  ['80 kg rice', '', ['80 kg rice']],
  ['0 eggs', '', ['0 eggs']],
  ['курица 200 г', '', ['курица 200 г']],
])('"%s" shows what it could not place', (text, meal, unplaced) => {
  expect([logged(text), read(text).unplaced]).toEqual([meal, unplaced]);
});

test('more than one item can hold is split, and not cut', () => {
  expect(logged('1 kg dry pasta')).toBe('Dry pasta 500, Dry pasta 500');
});

test('what lies past the limit is shown as unplaced', () => {
  expect(read(`${'egg'.padEnd(MAX_LINE_LENGTH)}toast`).unplaced).toEqual(['toast']);
});

test('an own food is found inside a line', () => {
  const food = {
    ...catalogue.byId('plain:granola'),
    id: 'own:1',
    name: 'Zorblax granola',
    aliases: [],
    source: { kind: 'own' },
  };
  const mine = catalogue.withUser({ ownFoods: [food], timesEaten: new Map() });
  expect(parseLine(mine, 'yogurt and 2 servings of zorblax granola').items[1]).toMatchObject({
    foodId: 'own:1',
    grams: 110,
  });
});

const plainFood = fc.constantFrom(...catalogue.plainFoods());

test('every plain food arrives at the weight that was said', () => {
  const isLost = ({ id, name }) => {
    const { items, unplaced } = read(`80 g ${name}`);
    return items.length !== 1 || items[0].foodId !== id || items[0].grams !== 80 || unplaced.length > 0;
  };
  expect(
    catalogue
      .plainFoods()
      .filter(isLost)
      .map(({ name }) => name),
  ).toEqual([]);
});

test('weighed foods in a list stay apart, in their order', () => {
  const weighed = fc.array(fc.tuple(plainFood, fc.integer({ min: 1, max: 300 })), {
    minLength: 1,
    maxLength: 5,
  });
  check(
    fc.property(weighed, fc.constantFrom(', ', ' and ', ' with ', ' + ', '\n'), (meal, join) => {
      const { items } = read(meal.map(([{ name }, grams]) => `${grams} g ${name}`).join(join));
      expect(items.map(({ foodId, grams }) => [foodId, grams])).toEqual(
        meal.map(([{ id }, grams]) => [id, grams]),
      );
    }),
  );
});

test('a word that no food holds is never dropped', () => {
  const word = fc.constantFrom(
    ...'2 eggs no with and , ( ) half 100 g of toast made left cups but at x'.split(' '),
  );
  check(
    fc.property(fc.array(word, { maxLength: 5 }), fc.array(word, { maxLength: 5 }), (before, after) => {
      expect(read([...before, 'zqxjkv', ...after].join(' ')).unplaced.join(' ')).toContain('zqxjkv');
    }),
  );
});

test('any text gives valid items of some weight', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'no half rice eggs g kg x % , and plus 0 2 1/0 1,5 slices left dry each hundred - inch a'.split(' '),
    ),
    fc.string({ unit: 'grapheme' }),
    fc.nat().map(String),
  );
  check(
    fc.property(fc.array(word, { maxLength: 12 }), (words) => {
      for (const item of read(words.join(' ')).items)
        expect(foodItemSchema.parse(item).grams).toBeGreaterThan(0);
    }),
  );
});
