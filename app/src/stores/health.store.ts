export async function loadHealth(): Promise<void> {}
export async function refreshHealth(): Promise<void> {}
export async function requestHealthAccess(): Promise<void> {}
export async function reloadLoggedMeals(): Promise<void> {}
