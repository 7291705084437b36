import type { Config } from '../config/config';
import { loadEmbeddedMealModel } from './meals/embedded';
import { selfHostedMealModel } from './meals/selfHosted';
import type { ModelSources } from './models';
import { modelServerSource } from './modelServer';
import { reportSource } from './reports/reportSource';

function mealSource({ modelServer, mealModelDir, hub }: Config): ModelSources['meals'] {
  if (modelServer) return modelServerSource(modelServer, selfHostedMealModel, { needsImages: true });
  return {
    load: (onProgress, onLost) => loadEmbeddedMealModel({ hub, folder: mealModelDir, onProgress, onLost }),
    retrySeconds: 30,
  };
}

export const modelSources = (config: Config): ModelSources => ({
  meals: mealSource(config),
  reports: reportSource(config),
  concurrency: config.modelServer?.concurrency ?? 1,
});
