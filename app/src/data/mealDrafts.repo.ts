import type { MealAnalysis } from '@health-trends/core/contract';
import type { MealDraft } from '@health-trends/core/meals';
import type { Sql } from './database';
import { draftRowSchema, readableRows } from './mealRows';

/** Newest first. */
export const allDrafts = async (sql: Sql): Promise<MealDraft[]> =>
  readableRows(draftRowSchema, await sql.getAllAsync('SELECT * FROM meal_drafts ORDER BY takenAt DESC'));

export async function insertDraft(sql: Sql, draft: MealDraft): Promise<void> {
  const { id, takenAt, date, minute, note, photoUri, origin, assetId } = draft;
  await sql.runAsync(
    `INSERT INTO meal_drafts (id, takenAt, date, minute, note, photoUri, origin, assetId)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, takenAt, date, minute, note, photoUri, origin, assetId],
  );
}

export async function setDraftNote(sql: Sql, id: string, note: string): Promise<void> {
  await sql.runAsync('UPDATE meal_drafts SET note = ? WHERE id = ?', [note, id]);
}

export async function setDraftAnalysis(sql: Sql, id: string, analysis: MealAnalysis): Promise<void> {
  await sql.runAsync('UPDATE meal_drafts SET analysis = ?, isNoteInAnalysis = 0 WHERE id = ?', [
    JSON.stringify(analysis),
    id,
  ]);
}

/** Resolves to the draft as it was, or to null if there was none. */
export async function deleteDraft(sql: Sql, id: string): Promise<MealDraft | null> {
  const rows = await sql.getAllAsync('DELETE FROM meal_drafts WHERE id = ? RETURNING *', [id]);
  return readableRows(draftRowSchema, rows)[0] ?? null;
}
