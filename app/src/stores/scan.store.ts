export async function loadScan(): Promise<void> {}
export async function runAutoScan(): Promise<void> {}
