export async function checkConnection(): Promise<void> {}
