export { encodeFingerprint } from './fingerprint';
export { keptEstimateOf, keptEstimateSchema, type KeptEstimate, type RememberedMeal } from './memory';
export { personalise, type Basis, type PersonalEstimate } from './personalise';
export { rangeAfter } from './range';
