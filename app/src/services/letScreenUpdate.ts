/** Ends the current turn of work, so that what it changed is drawn before more follows. */
export const letScreenUpdate = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
