export * from './windowReaching';
