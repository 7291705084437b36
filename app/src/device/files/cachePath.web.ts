/** SQLite in the browser keeps all its files in one flat store. */
export const cachePathOf = (name: string): string => name;
