import type { Log } from '../config/log';
import type { MealModel } from './meals/mealModel.types';
import { createModelSlot, type ModelSlot, type ModelSource } from './modelSlot';
import type { ReportModel } from './reports/reportModel.types';

export interface ModelSources {
  meals: ModelSource<MealModel>;
  reports: ModelSource<ReportModel> | null;
  /** How many calls each model takes at once. */
  concurrency: number;
}

export interface Models {
  meals: ModelSlot<MealModel>;
  reports: ModelSlot<ReportModel>;
  concurrency: number;
}

export const createModels = ({ meals, reports, concurrency }: ModelSources, log: Log): Models => ({
  meals: createModelSlot('photo model', meals, log),
  reports: createModelSlot('report model', reports, log),
  concurrency,
});
