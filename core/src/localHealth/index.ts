export { ExportError } from './export/errors';
export { isClinicalName, type ExportFile } from './export/exportFile';
export { readExport, type HealthExport } from './export/readExport';
export { sampleHistory, type HistoryKind } from './history/sampleHistory';
export { daysOf, latestVo2max, readingOf } from './readingOf';
export { EMPTY_SAMPLES, datesOf, sampleSetOf, type LocalSample, type SampleSet } from './sampleSet';
