export { FOODS } from '../catalogue';
export type { Food, FoodGroup } from '../food.types';
export { stemsOf } from '../words';
