import { mealAnalysisSchema, type MealAnalysis, type ScanVerdict } from '@health-trends/core/contract';
import { ApiError } from '../apiError';
import { MAX_WAITING_PHOTOS } from '../config/limits';
import type { MealModel, Photo } from '../models/meals/mealModel.types';
import type { Models } from '../models/models';
import type { Caller, Ceilings } from './ceiling.service';
import { checkPhoto, decodePhoto } from './decodePhoto';
import { createWorkQueue } from './workQueue';

export function createPhotoService(models: Models, ceilings: Ceilings) {
  // Decoding has a line of its own, so that a damaged photo is refused without waiting for the model.
  const decoding = createWorkQueue(1, MAX_WAITING_PHOTOS + models.concurrency);
  const inference = createWorkQueue(models.concurrency, MAX_WAITING_PHOTOS);

  async function withPhoto<T>(
    caller: Caller,
    file: Blob,
    ask: (model: MealModel, photo: Photo) => Promise<T>,
  ) {
    const bytes = Buffer.from(await file.arrayBuffer());
    await checkPhoto(bytes);
    const photo = await decoding.run(caller.signal, () => decodePhoto(bytes));
    // Counting waits on Redis, so it stays outside the model's queue.
    return ceilings.spend('photos', caller, () =>
      // Asked for only now, since a model can be lost and loaded again during the wait.
      inference.run(caller.signal, () => ask(models.meals.require(), photo)),
    );
  }

  return {
    analyse: (caller: Caller, file: Blob, note: string): Promise<MealAnalysis> =>
      withPhoto(caller, file, async (model, photo) => {
        const { data } = mealAnalysisSchema.safeParse(await model.analyse(photo, note, caller.signal));
        if (!data) throw new ApiError('model_failed', 'The model gave an estimate that cannot be used.');
        return data;
      }),

    classify: (caller: Caller, file: Blob): Promise<ScanVerdict> =>
      withPhoto(caller, file, async (model, photo) => ({
        verdict: (await model.isFood(photo, caller.signal)) ? 'food' : 'not_food',
      })),
  };
}

export type PhotoService = ReturnType<typeof createPhotoService>;
