export { FOODS } from './catalogue';
export { creditOf } from './credit';
export * from './first/api';
export type { Catalogue, Food, FoodGroup, FoodSource, OfferedItem, Portion, UserFoods } from './food.types';
export { itemOf, withoutState } from './itemOf';
export { matchFood } from './matchFood';
export { openCatalogue } from './openCatalogue';
export { searchFoods } from './search';
export { stemsOf } from './words';
