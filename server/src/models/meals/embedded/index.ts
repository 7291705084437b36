import type { EmbeddedMealModelOptions, MealModel, Photo } from '../mealModel.types';
import { parseNote } from '../note';
import { estimateMeal, showsFood } from './estimateMeal';
import { toLexicon } from './lexicon';
import { loadVisionEncoder, toSight } from './siglip/visionEncoder';
import portions from './trained/portionModel.json';
import textVectors from './trained/textVectors.json';

export async function loadEmbeddedMealModel(options: EmbeddedMealModelOptions): Promise<MealModel> {
  const encode = await loadVisionEncoder(options);
  const knowledge = { lexicon: toLexicon(textVectors), portions };

  async function see(photo: Photo, signal: AbortSignal) {
    signal.throwIfAborted();
    const encoded = await encode(photo);
    signal.throwIfAborted();
    return toSight(encoded);
  }

  return {
    analyse: async (photo, note, signal) =>
      estimateMeal(await see(photo, signal), parseNote(note), knowledge),
    isFood: async (photo, signal) => showsFood(await see(photo, signal), knowledge),
  };
}
