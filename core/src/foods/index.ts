export { FOODS } from './catalogue';
export type { Food, FoodGroup, Portion } from './food.types';
export { itemOf } from './itemOf';
export { matchFood } from './matchFood';
export { searchFoods } from './search';
export { stemsOf } from './words';
