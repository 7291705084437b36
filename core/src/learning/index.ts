export { encodeFingerprint } from './fingerprint';
export { keptEstimateOf, keptEstimateSchema, type KeptEstimate, type RememberedMeal } from './memory';
export { personalise, recall, type Basis } from './recall';
export { rangeAfter } from './range';
