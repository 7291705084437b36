export const mealScreens = null;
