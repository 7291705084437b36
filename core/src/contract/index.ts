export * from './common.schema';
export * from './photo.schema';
export * from './report.schema';
