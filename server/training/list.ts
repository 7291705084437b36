/** The entries of a comma-separated list that runs over several lines. */
export const list = (text: string): string[] => text.split(',').map((entry) => entry.trim());
