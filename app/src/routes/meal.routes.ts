export type MealRoutes = { Capture: undefined };
