import type { Clock } from '../clock/clock.types';
import type { HealthDevice } from './health.types';

export const createLocalHealth = (_clock: Clock): HealthDevice => ({
  requestAccess: async () => {},
  read: async () => ({
    steps: [],
    activeKcal: [],
    restingHr: [],
    hrv: [],
    vo2max: [],
    sleep: [],
    workouts: [],
    diet: { kcal: [], protein: [], carbs: [], fat: [] },
  }),
  lastHeartRateAt: async () => null,
  writableNutrients: () => [],
  saveNutrient: async () => '',
  deleteNutrient: async () => {},
  deleteOwnSamples: async () => {},
});
