import { mealAnalysisSchema } from '@health-trends/core/contract';
import { sum } from '@health-trends/core/numbers';
import { kcalOf } from '../serving';
import { assess } from './calibration';
import { estimateMeal } from './estimateMeal';
import { FAMILY_NAMES } from './families';
import { fitServings } from './fitServings';
import { loadKnowledge } from './knowledge';
import { textsOf } from './lexicon';
import { regression } from './trained/portionModel.json';
import { coordinatesOf, cosine, dot, pack, unpack, weightedSum } from './vectors';

const knowledge = loadKnowledge();
const { lexicon, calibration } = knowledge;
const known = (name) => lexicon.foods.find(({ food }) => food.name === name);

/** Stands in for a photo's embedding: it scores 15 for one text, as a clear photo does. */
const looksLike = (vector) => vector.map((value) => (15 * value) / dot(vector, vector));
const looksLikeFood = (name) => looksLike(known(name).vector);
const blend = (shares) =>
  weightedSum(Object.keys(shares).map(looksLikeFood), (at) => Object.values(shares)[at]);

function estimate(whole, { corner = whole, note = '' } = {}) {
  const regions = Array.from({ length: 16 }, (_, at) => (at < 5 ? corner : whole));
  // Far from every weighed plate, as most photos are.
  const features = Float32Array.from(
    regression.centres,
    (centre, at) => centre + Math.sin(at * at) / 30 / regression.scales[at],
  );
  const scores = [whole, ...regions].map((view) => coordinatesOf(view, textsOf(lexicon)));
  return estimateMeal({ whole, regions, features, scores }, note, knowledge);
}
const namesOf = ({ items }) => items.map(({ name }) => name);
const totalOf = ({ items }) => sum(items.map(({ kcal }) => kcal));

test('the trained files name only foods that a photo can be taken for (else run `npm run train:meals`)', () => {
  const ids = new Set(lexicon.foods.map(({ food }) => food.id));
  const companions = lexicon.foods.flatMap(({ habit }) =>
    habit.companions.flatMap(({ foods }) => Object.keys(foods)),
  );
  const used = [...FAMILY_NAMES.keys(), ...Object.keys(regression.ingredients), ...companions];
  expect(used.filter((id) => !ids.has(id))).toEqual([]);
});

test('lists one dish once, with other guesses as alternatives', () => {
  const meal = mealAnalysisSchema.parse(estimate(looksLikeFood('Lasagna')));
  expect(namesOf(meal)).toEqual(['Lasagna']);
  expect(meal.items[0].alternatives).toHaveLength(4);
});

test('finds a side in a corner, but not a second reading of the same thing', () => {
  const soup = looksLikeFood('Tomato soup');
  expect(namesOf(estimate(soup, { corner: looksLikeFood('Baguette') }))).toEqual(['Tomato soup', 'Baguette']);
  expect(namesOf(estimate(soup, { corner: looksLikeFood('Lentil soup') }))).toEqual(['Tomato soup']);
});

test('adds the rice that is glimpsed under a curry, unless the note rules it out', () => {
  const curry = blend({ 'Chicken curry': 1, 'White rice': 0.5 });
  expect(namesOf(estimate(curry))).toEqual(['Chicken curry', 'White rice (cooked)']);
  expect(namesOf(estimate(curry, { note: 'no rice' }))).toEqual(['Chicken curry']);
});

test('presumes what cannot be seen only where most of a kind have it', () => {
  expect(estimate(looksLikeFood('Pasta')).items).toHaveLength(2);
  expect(namesOf(estimate(looksLikeFood('Banana')))).toEqual(['Banana']);
});

test('a drink keeps its usual size, and does not swell the food beside it', () => {
  expect(estimate(looksLikeFood('Latte')).items).toMatchObject([
    { name: 'Latte', grams: known('Latte').habit.grams },
  ]);
  expect(
    totalOf(estimate(looksLikeFood('Coffee'), { corner: looksLikeFood('Dark chocolate') })),
  ).toBeLessThan(300);
});

test('names a meal after its family while the variant is in doubt', () => {
  const meal = estimate(blend({ 'Salmon roll': 0.5, 'California roll': 0.5 }));
  expect(meal.name).toBe('Sushi');
  expect(meal.items[0].name).toMatch(/roll/);
});

test('a fingerprint follows the photo and not the note', () => {
  const { fingerprint } = estimate(looksLikeFood('Lasagna'));
  expect(fingerprint.code).toHaveLength(128);
  expect(estimate(looksLikeFood('Lasagna'), { note: 'half' }).fingerprint).toEqual(fingerprint);
  expect(estimate(looksLikeFood('Sushi')).fingerprint.code).not.toBe(fingerprint.code);
});

test('an unfamiliar photo gets a wider range and less confidence', () => {
  const [unfamiliar, familiar] = [0, 1].map((familiarity) => assess(500, familiarity, calibration));
  expect(unfamiliar.kcalSpread).toBeGreaterThan(familiar.kcalSpread);
  expect(unfamiliar.confidence).toBeLessThan(familiar.confidence);
});

test('a note cannot turn something else into food', () => {
  expect(estimate(looksLike(lexicon.notFood[0]), { note: '200 g salmon' })).toMatchObject({
    isFood: false,
    items: [],
  });
});

describe('fitting servings', () => {
  const usual = ['Grilled chicken', 'White rice'].map((name) => ({ food: known(name).food, grams: 100 }));
  const lean = { kcal: 400, grams: 240, protein: 60, carbs: 10, fat: 11 };

  test('meets the energy, and shifts weight only towards a trusted target', () => {
    const [trusting, doubting] = [1, 0].map((trust) => fitServings(usual, lean, trust));
    expect(kcalOf(trusting)).toBeCloseTo(400);
    expect(trusting[0].grams).toBeGreaterThan(2 * trusting[1].grams);
    expect(doubting[0].grams).toBe(doubting[1].grams);
  });

  test.each(['Lettuce', 'Water'])('does not heap kilos of %s to meet it', (name) => {
    expect(fitServings([{ food: known(name).food, grams: 300 }], lean, 1)[0].grams).toBeLessThan(500);
  });
});

test('a packed vector keeps its direction and length', () => {
  const vector = Float32Array.from({ length: 768 }, (_, at) => Math.sin(at) * 3);
  const restored = unpack(pack(vector));
  expect(cosine(vector, restored)).toBeGreaterThan(0.9999);
  expect(dot(restored, restored) / dot(vector, vector)).toBeCloseTo(1, 2);
});
