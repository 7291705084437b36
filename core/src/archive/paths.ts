// Where things lie in the zip.
export const MANIFEST = 'health-trends.json';
export const photoPath = (name: string): string => `photos/${name}`;
export const recordsPath = (table: string, part: number): string => `records/${table}-${part + 1}.json`;
