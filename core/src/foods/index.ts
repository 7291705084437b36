export { FOODS } from './catalogue';
export type { Food, FoodGroup, Portion } from './food.types';
export { itemOf } from './itemOf';
export { matchFood, searchFoods } from './search';
