import { mealAnalysisSchema, type MealAnalysis } from '@health-trends/core/contract';
import type { MealDraft } from '@health-trends/core/meals';
import type { Sql } from './database';

type DraftRow = Omit<MealDraft, 'analysis'> & { analysis: string | null };

/** Newest first. */
export async function allDrafts(sql: Sql): Promise<MealDraft[]> {
  const rows = await sql.getAllAsync<DraftRow>('SELECT * FROM meal_drafts ORDER BY takenAt DESC');
  return rows.map((row) => ({
    ...row,
    analysis: row.analysis === null ? null : mealAnalysisSchema.parse(JSON.parse(row.analysis)),
  }));
}

export async function insertDraft(sql: Sql, draft: MealDraft): Promise<void> {
  await sql.runAsync(
    'INSERT INTO meal_drafts (id, takenAt, date, minute, note, photoUri, origin) VALUES (?, ?, ?, ?, ?, ?, ?)',
    [draft.id, draft.takenAt, draft.date, draft.minute, draft.note, draft.photoUri, draft.origin],
  );
}

export async function setDraftNote(sql: Sql, id: string, note: string): Promise<void> {
  await sql.runAsync('UPDATE meal_drafts SET note = ? WHERE id = ?', [note, id]);
}

export async function setDraftAnalysis(sql: Sql, id: string, analysis: MealAnalysis): Promise<void> {
  await sql.runAsync('UPDATE meal_drafts SET analysis = ? WHERE id = ?', [JSON.stringify(analysis), id]);
}

/** Tells whether there was such a draft. */
export async function deleteDraft(sql: Sql, id: string): Promise<boolean> {
  return (await sql.runAsync('DELETE FROM meal_drafts WHERE id = ?', [id])).changes > 0;
}
