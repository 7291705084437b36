export * from './day';
export * from './healthTypes';
export * from './meal';
export * from './quantities';
export * from './report';
export * from './samples';
export * from './settings';
export * from './targetHistory';
