export { sampleHistory, type HistoryKind } from './history/sampleHistory';
export { daysOf, latestVo2max, readingOf } from './readingOf';
export { EMPTY_SAMPLES, datesOf, sampleSetOf, type LocalSample, type SampleSet } from './sampleSet';
