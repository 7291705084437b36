import type { Food } from '@health-trends/core/foods';
import type { TextVectors } from '../src/models/meals/embedded/lexicon';
import { average, difference, pack } from '../src/models/meals/embedded/vectors';
import { unit } from './algebra';
import { CONTRASTS, MEAL_SUBJECTS, NOT_FOOD_SUBJECTS } from './scenePrompts';
import type { EmbedTexts } from './textEncoder';

/** SigLIP's own learnt scale from cosine to log odds. */
const LOGIT_SCALE = 117.33;

const photoOf = (subject: string) => `a photo of ${subject}`;

const packDifference = (to: Float32Array, from: Float32Array) =>
  pack(difference(to, from).map((value) => LOGIT_SCALE * value));

export async function buildTextVectors(foods: readonly Food[], embed: EmbedTexts): Promise<TextVectors> {
  const subjects = (list: readonly string[]) => embed(list.map(photoOf));
  const vectors = new Map<string, Float32Array>();
  for (const { id, name } of foods) {
    vectors.set(id, unit(average(await embed([photoOf(name), name, `${photoOf(name)} a type of food`]))));
  }

  // Scores are only ever compared, so what all the vectors share can go. The rest packs more finely.
  const centre = average([...vectors.values()]);
  const packCentred = (vector: Float32Array) => packDifference(vector, centre);
  const notFood = await subjects(NOT_FOOD_SUBJECTS);
  return {
    foods: Object.fromEntries([...vectors].map(([id, vector]) => [id, packCentred(vector)])),
    meals: (await subjects(MEAL_SUBJECTS)).map(packCentred),
    notFood: notFood.map(packCentred),
    foodness: packDifference(average(await subjects(foods.map(({ name }) => name))), average(notFood)),
  };
}

/** The direction from words for a light meal to words for a heavy one. */
export async function heavinessOf(embed: EmbedTexts): Promise<Float32Array> {
  const directions = [];
  for (const { more, less } of CONTRASTS) {
    directions.push(
      difference(average(await embed(more.map(photoOf))), average(await embed(less.map(photoOf)))),
    );
  }
  return average(directions);
}
