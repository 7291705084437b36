import { reportAnswerSchema } from '@health-trends/core/contract';
import type { Report, ReportSection } from '@health-trends/core/model';
import type { LocalDate } from '@health-trends/core/time';
import type { Sql } from './database';

export interface StoredReport extends Report {
  /** The window's last date, wherever the phone travels later. */
  lastDate: LocalDate;
}

type Row = Omit<StoredReport, 'sections'> & { sections: string };

const fromRow = (row: Row): StoredReport => ({
  ...row,
  sections: reportAnswerSchema.shape.sections.safeParse(JSON.parse(row.sections)).data ?? [],
});

/** Newest first, in the order they were made, which a change of the clock does not disturb. */
export async function newestReports(sql: Sql, count: number): Promise<StoredReport[]> {
  return (await sql.getAllAsync<Row>('SELECT * FROM reports ORDER BY rowid DESC LIMIT ?', count)).map(
    fromRow,
  );
}

/** A new attempt takes the place of a failed one, so only the newest report can be unfinished. */
export async function startReport(
  sql: Sql,
  report: Omit<StoredReport, 'sections' | 'status' | 'error'>,
): Promise<void> {
  const { id, createdAt, lastDate, windowDays, tier, inputsDigest } = report;
  await sql.runAsync(`DELETE FROM reports WHERE status != 'done'`);
  await sql.runAsync(
    `INSERT INTO reports (id, createdAt, lastDate, windowDays, tier, inputsDigest, sections, status)
     VALUES (?, ?, ?, ?, ?, ?, '[]', 'pending')`,
    [id, createdAt, lastDate, windowDays, tier, inputsDigest],
  );
}

export async function finishReport(sql: Sql, id: string, sections: ReportSection[]): Promise<void> {
  await sql.runAsync(`UPDATE reports SET status = 'done', error = NULL, sections = ? WHERE id = ?`, [
    JSON.stringify(sections),
    id,
  ]);
}

export async function failReport(sql: Sql, id: string, error: string): Promise<void> {
  await sql.runAsync(`UPDATE reports SET status = 'failed', error = ? WHERE id = ? AND status = 'pending'`, [
    error,
    id,
  ]);
}

export async function deleteReport(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM reports WHERE id = ?', id);
}
