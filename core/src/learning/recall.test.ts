import fc from 'fast-check';
import { mealAnalysisSchema } from '../contract';
import { encodeFingerprint, nearest } from './fingerprint';
import { kcalOf, keptEstimateOf } from './memory';
import { rangeAfter } from './range';
import { recall } from './recall';

const item = (name, grams, kcal = 1.5 * grams) => ({
  name,
  grams,
  kcal,
  protein: 5,
  carbs: 10,
  fat: 2,
  alternatives: [],
});
const PLAIN = [item('Chicken', 150), item('Rice', 160)];
const [CLOSE, SIMILAR, UNRELATED] = [0.01, 0.08, 0.7];

/** At this squared distance from the photo under review. */
const fingerprintAt = (distance, model = 'test') => ({
  model,
  code: encodeFingerprint(Array(6).fill(Math.sqrt(distance / 6))),
});
const analysis = (items = PLAIN) => ({
  isFood: true,
  confidence: 0.5,
  name: 'Chicken with rice',
  items,
  kcalRange: { low: 300, high: 700 },
  fingerprint: fingerprintAt(0),
});
const earlier = (
  id,
  distance,
  items,
  { plain = PLAIN, offered = plain, proposedKcal = undefined, ...rest } = {},
) => ({
  id,
  name: id,
  note: '',
  items,
  fingerprint: fingerprintAt(distance),
  estimate: keptEstimateOf(plain, offered, proposedKcal),
  ...rest,
});
const suggest = (history, note?, plain = analysis()) => recall(plain, history, note).suggestion;
const gramsOf = ({ items }) => Object.fromEntries(items.map(({ name, grams }) => [name, grams]));

const TOFU = [item('Tofu', 200), item('Rice', 160)];
const MORE_RICE = [item('Chicken', 150), item('Rice', 400)];

describe('a close match', () => {
  test('offers the meal as it was last corrected', () => {
    const history = [
      earlier('unchanged', 0, PLAIN),
      earlier('last', CLOSE, TOFU),
      earlier('first', 0, MORE_RICE),
    ];
    expect(suggest(history)).toMatchObject({
      name: 'last',
      items: TOFU,
      basis: { kind: 'same', meal: { id: 'last' } },
    });
  });

  test('still does after it has been accepted many times', () => {
    const accepted = Array.from({ length: 50 }, () => earlier('accepted', CLOSE, TOFU, { offered: TOFU }));
    expect(suggest([...accepted, earlier('first', CLOSE, TOFU)]).items).toEqual(TOFU);
  });

  test('is not the same plate half filled', () => {
    const half = [item('Chicken', 150)];
    expect(suggest([earlier('half', CLOSE, [item('Chicken', 160)], { plain: half })])?.basis.kind).not.toBe(
      'same',
    );
  });

  test("never puts a note on top of an earlier meal's", () => {
    const history = [earlier('halved', CLOSE, [item('Chicken', 75), item('Rice', 80)], { note: 'Half' })];
    expect(suggest(history, 'half ')).toMatchObject({ name: 'halved', isNoteApplied: true });
    expect(suggest(history, 'half, no rice')).toBeNull();
  });
});

describe('looser matches', () => {
  test('swap the food that the user swapped', () => {
    const suggestion = suggest([earlier('a', SIMILAR, TOFU)]);
    expect(suggestion).toMatchObject({
      name: 'Rice and Tofu',
      basis: { kind: 'similar', meal: { id: 'a' } },
    });
  });

  test('move the food that the user moved, less the further they are', () => {
    const [near, far] = [SIMILAR, 0.13].map((distance) =>
      gramsOf(suggest([earlier('a', distance, MORE_RICE)])),
    );
    expect(near.Rice).toBeGreaterThan(far.Rice);
    expect(far.Rice).toBeGreaterThan(200);
    expect(Math.abs(near.Chicken - 150)).toBeLessThan(25);
  });

  test('one correction outweighs many meals saved unchanged', () => {
    const unchanged = Array.from({ length: 20 }, () => earlier('unchanged', SIMILAR, PLAIN));
    expect(gramsOf(suggest([...unchanged, earlier('a', SIMILAR, MORE_RICE)])).Rice).toBeGreaterThan(300);
  });

  test('stop moving the energy once their proposals have not come true', () => {
    const soup = (grams) => [item('Soup', grams)];
    const misled = Array.from({ length: 5 }, () =>
      earlier('soup', UNRELATED, soup(290), { plain: soup(300), proposedKcal: 800 }),
    );
    const { suggestion, proposedKcal } = recall(analysis(), [...misled, earlier('a', SIMILAR, MORE_RICE)]);
    expect(suggestion).toBeNull();
    expect(proposedKcal).toBeGreaterThan(700);
  });
});

describe('usual portions', () => {
  const eating = (...weights) =>
    weights.map((grams) => earlier('a', 0, [item('Rice', grams)], { fingerprint: null }));
  const withoutFingerprint = { ...analysis(), fingerprint: undefined };

  test("become the user's own, with no fingerprints at all", () => {
    const suggestion = suggest(eating(250, 250, 250), '', withoutFingerprint);
    expect(gramsOf(suggestion)).toEqual({ Chicken: 150, Rice: 250 });
    expect(suggestion.basis).toEqual({ kind: 'portions', foods: ['Rice'] });
  });

  test.each([[[250]], [[80, 330, 170, 100, 260]]])('are not read into %j', (weights) => {
    expect(suggest(eating(...weights), '', withoutFingerprint)).toBeNull();
  });
});

test("unrelated meals and another model's change nothing", () => {
  expect(
    suggest([
      earlier('a', UNRELATED, TOFU),
      earlier('b', 0, TOFU, { fingerprint: fingerprintAt(0, 'other') }),
    ]),
  ).toBeNull();
});

test('whatever the history, a suggestion keeps the contract and has its total inside its range', () => {
  const food = fc
    .tuple(fc.constantFrom('Chicken', 'Rice', 'Tea'), fc.nat(2000), fc.nat(3000))
    .map((args) => item(...args));
  const foods = fc.array(food, { minLength: 1, maxLength: 3 });
  const meal = fc
    .tuple(fc.double({ min: 0, max: 0.5, noNaN: true }), foods, foods, fc.nat(5000))
    .map(([distance, items, plain, proposedKcal]) => earlier('a', distance, items, { plain, proposedKcal }));
  fc.assert(
    fc.property(foods, fc.array(meal), (items, history) => {
      const plain = { ...analysis(items), kcalRange: { low: kcalOf(items) / 2, high: kcalOf(items) * 2 } };
      const { suggestion, proposedKcal = 0 } = recall(plain, history);
      const { items: offered, kcalRange } = mealAnalysisSchema.parse({ ...plain, ...suggestion });
      expect(proposedKcal).toBeGreaterThanOrEqual(0);
      expect(kcalRange.low).toBeLessThanOrEqual(kcalOf(offered));
      expect(kcalRange.high).toBeGreaterThanOrEqual(kcalOf(offered));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('the search that gives up early finds what a full one does', () => {
  const steps = fc.array(fc.integer({ min: -20, max: 20 }), { minLength: 7, maxLength: 7 });
  const codeOf = (values) => encodeFingerprint(values.map((value) => value / 100));
  fc.assert(
    fc.property(steps, fc.array(steps, { maxLength: 40, size: 'max' }), (target, all) => {
      const distanceOf = (values) =>
        values.reduce((total, value, at) => total + (value - target[at]) ** 2, 0);
      const expected = all
        .filter((values) => distanceOf(values) < 2000.5)
        .sort((a, b) => distanceOf(a) - distanceOf(b));
      const found = nearest(codeOf(target), all, codeOf, { count: 5, within: 0.20005 });
      expect(found.map(({ candidate }) => candidate)).toEqual(expected.slice(0, 5));
    }),
    { seed: 1 },
  );
});

test("a drink added to a cup of coffee does not multiply the coffee's range", () => {
  const coffee = { items: [item('Coffee', 300, 3)], kcalRange: { low: 0, high: 10 } };
  expect(rangeAfter(coffee, [...coffee.items, item('Milk', 200, 120)])).toEqual({ low: 100, high: 170 });
});
