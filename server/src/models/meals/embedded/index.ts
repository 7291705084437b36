import type { EmbeddedMealModelOptions, MealModel, Photo } from '../mealModel.types';
import { estimateMeal, showsFood } from './estimateMeal';
import { loadKnowledge } from './knowledge';
import { textsOf } from './lexicon';
import { loadVisionEncoder, toSight } from './siglip/visionEncoder';

export async function loadEmbeddedMealModel(options: EmbeddedMealModelOptions): Promise<MealModel> {
  const knowledge = loadKnowledge();
  const encode = await loadVisionEncoder(options, textsOf(knowledge.lexicon));

  async function see(photo: Photo, signal: AbortSignal) {
    signal.throwIfAborted();
    const encoded = await encode(photo);
    signal.throwIfAborted();
    return toSight(encoded);
  }

  return {
    analyse: async (photo, note, signal) => estimateMeal(await see(photo, signal), note, knowledge),
    isFood: async (photo, signal) => showsFood(await see(photo, signal), knowledge),
  };
}
