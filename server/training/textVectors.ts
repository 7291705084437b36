import { FOODS } from '@health-trends/core/foods';
import { sum } from '@health-trends/core/numbers';
import type { TextVectors } from '../src/models/meals/embedded/lexicon';
import { dot, pack } from '../src/models/meals/embedded/vectors';
import { FULL_MEALS, LIGHT_MEALS, MEAL_SUBJECTS, NOT_FOOD_SUBJECTS, PIZZA_GRAMS } from './scenePrompts';
import type { EmbedText } from './textEncoder';

/** SigLIP's own learnt scale from cosine to log odds. */
const LOGIT_SCALE = 117.33;

/** SigLIP was trained on lower-case text without punctuation, and its tokenizer here drops accented letters. */
const plain = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

const photoOf = (subject: string) => `a photo of ${plain(subject)}`;

function average(vectors: readonly Float32Array[]): Float32Array {
  const [first = new Float32Array()] = vectors;
  return first.map((_, at) => sum(vectors.map((vector) => vector[at] ?? 0)) / vectors.length);
}

const packDifference = (to: Float32Array, from: Float32Array) =>
  pack(to.map((value, at) => LOGIT_SCALE * (value - (from[at] ?? 0))));

export async function buildTextVectors(embed: EmbedText): Promise<TextVectors> {
  const embedAll = async (texts: readonly string[]) => {
    const vectors = [];
    for (const text of texts) vectors.push(await embed(text));
    return vectors;
  };
  const subjects = (list: readonly string[]) => embedAll(list.map(photoOf));

  const foods = new Map<string, Float32Array>();
  for (const { name } of FOODS) {
    const blend = average(await embedAll([photoOf(name), plain(name), `${photoOf(name)} a type of food`]));
    const length = Math.sqrt(dot(blend, blend));
    foods.set(
      name,
      blend.map((value) => value / length),
    );
  }

  // Scores are only ever compared, so what all the vectors share can go. The rest packs more finely.
  const centre = average([...foods.values()]);
  const packCentred = (vector: Float32Array) => packDifference(vector, centre);
  const notFood = await subjects(NOT_FOOD_SUBJECTS);
  const pizzaAmounts = [];
  for (const [subject, grams] of Object.entries(PIZZA_GRAMS)) {
    pizzaAmounts.push({ grams, vector: packCentred(await embed(photoOf(subject))) });
  }
  return {
    foods: Object.fromEntries([...foods].map(([name, vector]) => [name, packCentred(vector)])),
    meals: (await subjects(MEAL_SUBJECTS)).map(packCentred),
    notFood: notFood.map(packCentred),
    foodness: packDifference(average(await subjects(FOODS.map(({ name }) => name))), average(notFood)),
    fullness: packDifference(average(await subjects(FULL_MEALS)), average(await subjects(LIGHT_MEALS))),
    pizzaAmounts,
  };
}
