export * from './archiveError';
export * from './archiveReader';
export * from './archiveWriter';
export { inParts, photoNameSchema, type Manifest, type Row } from './layout';
export * from './mergeStays';
export { mergeSettings } from './savedSettings';
export * from './spreadsheets';
export type { ZipFile } from './zip/zipReader';
export type { Bytes } from './zip/zipFormat';
