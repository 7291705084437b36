import * as z from 'zod';
import { savedSettingsSchema } from './savedSettings';

/** Raise this where an earlier release could not restore all of what is saved. */
export const ARCHIVE_FORMAT = 1;

/** Few enough that the screen can update between parts. */
export const ROWS_PER_PART = 200;

/** It becomes a file's name on the phone, so it may hold no path. */
export const photoNameSchema = z.string().regex(/^[\w-]{1,80}\.jpg$/);

export type Row = Record<string, string | number | null>;

export const manifestSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  savedAt: z.number(),
  settings: savedSettingsSchema,
  /** How many rows each table has. */
  rows: z.record(z.string(), z.int().min(0)),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function inParts<Item>(items: readonly Item[]): Item[][] {
  const count = Math.ceil(items.length / ROWS_PER_PART);
  return Array.from({ length: count }, (_, part) =>
    items.slice(part * ROWS_PER_PART, (part + 1) * ROWS_PER_PART),
  );
}
