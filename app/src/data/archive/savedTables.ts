import { photoNameSchema, type Row } from '@health-trends/core/archive';
import * as z from 'zod';
import { draftRowSchema, jsonColumn, mealRowSchema, ownFoodRowSchema } from '../mealRows';
import { storedReportSchema } from '../reportRows';
import { PLAN_TABLES } from '../schema/plan.schema';

export interface SavedTable {
  /** The columns that tell one row from another, on any phone. */
  key: readonly string[];
  /** Passes the rows that the app can read. */
  schema: z.ZodType;
  /** The rows that count: only these are saved, and only these stand in the way of a restored one. */
  where?: string;
  /** The row with the higher value wins. Without it, the phone's own row does. */
  version?: string;
}

const date = z.iso.date();
const text = z.string();

const TABLES = {
  meals: {
    key: ['id'],
    where: 'deletedAt IS NULL',
    version: 'updatedAt',
    schema: mealRowSchema.extend({
      photoUri: photoNameSchema.nullable(),
      deletedAt: z.null(),
      healthVersion: z.int().min(0),
      healthNutrients: text,
    }),
  },
  meal_drafts: { key: ['id'], schema: draftRowSchema.extend({ photoUri: photoNameSchema }) },
  meal_memories: {
    key: ['mealId'],
    where: 'mealId IN (SELECT id FROM meals WHERE deletedAt IS NULL)',
    schema: z.object({ mealId: text, model: text, fingerprint: text, estimate: text }),
  },
  own_foods: { key: ['id'], version: 'updatedAt', schema: ownFoodRowSchema },
  day_tags: { key: ['date', 'tag'], schema: z.object({ date, tag: text }) },
  day_notes: { key: ['date'], schema: z.object({ date, note: text }) },
  reports: {
    key: ['id'],
    where: `status = 'done'`,
    schema: z
      .looseObject({ sections: jsonColumn(z.unknown()), status: z.literal('done') })
      .refine((report) => storedReportSchema.safeParse(report).success),
  },
  left_out_workouts: { key: ['id'], schema: z.object({ id: text }) },
  muted_food_apps: { key: ['name'], schema: z.object({ name: text }) },
  zone_stays: { key: ['since'], schema: z.object({ since: z.int(), zone: text }) },
} satisfies Record<string, SavedTable>;

export type TableName = keyof typeof TABLES;
export type Records = Record<TableName, Row[]>;

/** Every table of what the user has made. Rows travel as they are stored, with all their columns. */
export const SAVED_TABLES: Record<TableName, SavedTable> = TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** A test fails for a table that is in neither list. Health's days are in another file, and are read again. */
export const UNSAVED_TABLES = [
  // A file carries no quota and no entitlement.
  ...PLAN_TABLES,
  // Auto-scan starts anew on each phone, from that phone's consent.
  'scan_candidates',
  'scan_state',
  // Work that is under way on this phone.
  'meal_edits',
  'erase_order',
];

export const emptyRecords = (): Records =>
  Object.fromEntries(TABLE_NAMES.map((name): [string, Row[]] => [name, []])) as Records;

/** The photos that these rows show, in the rows' order. */
export const photosOf = (rows: readonly Row[]): string[] => [
  ...new Set(rows.flatMap(({ photoUri }) => (typeof photoUri === 'string' ? [photoUri] : []))),
];
