export * from './day';
export * from './meal';
export * from './report';
export * from './samples';
export * from './settings';
