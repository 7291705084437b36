import type { Nutrition } from '../model';

export interface Portion {
  label: string;
  grams: number;
}

export interface Food {
  /** The FNDDS 2021-2023 food code that the figures come from. Several foods can share one. */
  code: number;
  /** Unique in the catalogue. */
  name: string;
  aliases: string[];
  group: string;
  per100g: Nutrition;
  /** The usual portion comes first. */
  portions: [Portion, ...Portion[]];
}
