export async function loadMeals(): Promise<void> {}
export async function resumeMeals(): Promise<void> {}
