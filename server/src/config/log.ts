/** Takes fixed wording only: never a health value, a note, a photo, an install ID or a client's address. */
export type Log = (line: string) => void;

export const consoleLog: Log = (line) => console.log(`[server] ${line}`);
