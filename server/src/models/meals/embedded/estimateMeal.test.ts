import { FOODS } from '@health-trends/core/foods';
import { parseNote } from '../note';
import { kcalOf } from '../serving';
import { estimateMeal } from './estimateMeal';
import { fitServings } from './fitServings';
import { NAME_PRIORS } from './foodPriors';
import { toLexicon } from './lexicon';
import portions from './trained/portionModel.json';
import textVectors from './trained/textVectors.json';
import { cosine, dot, pack, unpack } from './vectors';

const lexicon = toLexicon(textVectors);
const names = FOODS.map(({ name }) => name);
const food = (name) => FOODS.find((known) => known.name === name);

/** Stands in for a photo's embedding: it scores 15 for one text, as a clear photo does. */
const looksLike = (vector) => vector.map((value) => (15 * value) / dot(vector, vector));
const looksLikeFood = (name) => looksLike(unpack(textVectors.foods[name]));

function estimate(whole, { corner = whole, note = '' } = {}) {
  const regions = Array.from({ length: 16 }, (_, at) => (at < 5 ? corner : whole));
  const features = new Float32Array(portions.amounts.kcal.weights.length);
  return estimateMeal({ whole, regions, features }, parseNote(note), { lexicon, portions });
}
const namesOf = ({ items }) => items.map(({ name }) => name);

describe('the trained files are in step with the catalogue (else run `npm run train:meals`)', () => {
  test('every food has a text embedding', () => {
    expect(Object.keys(textVectors.foods).sort()).toEqual([...names].sort());
  });

  test('every prior and learnt ingredient names a food', () => {
    const used = [...NAME_PRIORS.keys(), ...Object.keys(portions.ingredients)];
    expect(used.filter((name) => !names.includes(name))).toEqual([]);
  });
});

test('lists one dish once, with other guesses as alternatives', () => {
  const meal = estimate(looksLikeFood('Lasagna'));
  expect(namesOf(meal)).toEqual(['Lasagna']);
  expect(meal.items[0].alternatives).toHaveLength(4);
});

test('finds a side in a corner, but not a second reading of the same thing', () => {
  const soup = looksLikeFood('Tomato soup');
  expect(namesOf(estimate(soup, { corner: looksLikeFood('Baguette') }))).toEqual(['Tomato soup', 'Baguette']);
  expect(namesOf(estimate(soup, { corner: looksLikeFood('Lentil soup') }))).toEqual(['Tomato soup']);
});

test('adds the rice under a curry, unless the note rules it out', () => {
  const curry = looksLikeFood('Thai green curry');
  const withRice = curry.map((value, at) => value + 0.5 * looksLikeFood('White rice')[at]);
  expect(namesOf(estimate(withRice))).toEqual(['Thai green curry', 'White rice']);
  expect(namesOf(estimate(withRice, { note: 'no rice' }))).toEqual(['Thai green curry']);
});

test('is less confident of a photo that could be either of two dishes', () => {
  const [lasagna, ziti] = ['Lasagna', 'Baked ziti'].map(looksLikeFood);
  const between = lasagna.map((value, at) => 0.4 * value + 0.6 * ziti[at]);
  expect(estimate(between).confidence).toBeLessThan(estimate(lasagna).confidence);
});

test('a note cannot turn something else into food', () => {
  expect(estimate(looksLike(lexicon.notFood[0]), { note: '200 g salmon' })).toMatchObject({
    isFood: false,
    items: [],
  });
});

describe('fitting servings', () => {
  const usual = ['Grilled chicken', 'White rice'].map((name) => ({ food: food(name), grams: 100 }));
  const lean = { kcal: 400, grams: 240, protein: 60, carbs: 10, fat: 11 };

  test('meets the energy, and shifts weight only towards a trusted target', () => {
    const [trusting, doubting] = [1, 0].map((trust) => fitServings(usual, lean, trust));
    expect(kcalOf(trusting)).toBeCloseTo(400);
    expect(trusting[0].grams).toBeGreaterThan(2 * trusting[1].grams);
    expect(doubting[0].grams).toBe(doubting[1].grams);
  });

  test.each(['Coffee', 'Water'])('does not pour litres of %s to meet it', (name) => {
    expect(fitServings([{ food: food(name), grams: 300 }], lean, 1)[0].grams).toBeLessThan(500);
  });
});

test('a packed vector keeps its direction and length', () => {
  const vector = Float32Array.from({ length: 768 }, (_, at) => Math.sin(at) * 3);
  const restored = unpack(pack(vector));
  expect(cosine(vector, restored)).toBeGreaterThan(0.9999);
  expect(dot(restored, restored) / dot(vector, vector)).toBeCloseTo(1, 2);
});
