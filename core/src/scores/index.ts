export { isShortNight, wholePoints } from './breakdowns';
export * from './formulas';
export { loadCardDay, loadLabelOf, ratioWithExtraLoad } from './load';
export * from './metrics';
export { dayOn, scoreDays } from './scoreDays';
export * from './series';
export type * from './types';
