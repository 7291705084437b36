export * from './itemForm';
export * from './logDays';
export * from './meal';
export * from './mealForm';
export * from './mealName';
export * from './mealTime';
export * from './totals';
export * from './weight';
