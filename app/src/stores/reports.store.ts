export async function loadReports(): Promise<void> {}
