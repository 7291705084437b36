export * from './change';
export * from './fuel';
export {
  MEASURED_PAIRS,
  OUTCOMES,
  isTagDriver,
  tagOfDriver,
  type Driver,
  type MeasuredDriver,
  type Outcome,
  type Pair,
  type TagDriver,
} from './pairs';
export * from './patterns';
export * from './planner';
export * from './regularity';
export * from './rules';
