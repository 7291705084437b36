export * from './change';
export * from './fuel';
export { PAIRS, type Driver, type Outcome, type Pair } from './pairs';
export * from './patterns';
export * from './planner';
export * from './regularity';
export * from './rules';
