export type Library = object;
