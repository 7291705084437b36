export async function loadPlan(): Promise<void> {}
export async function verifyPlan(): Promise<void> {}
