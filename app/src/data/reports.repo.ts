import type { ReportSection } from '@health-trends/core/model';
import type { Sql } from './database';
import { reportFromRow, type ReportRow, type StoredReport } from './reportRows';

export interface ReportPage {
  reports: StoredReport[];
  /** Rows of the page that cannot be read. They stay stored. */
  unreadableCount: number;
  hasOlder: boolean;
}

/** Newest first. An unfinished one is the latest attempt, whatever the clock said. */
export async function newestReports(sql: Sql, count: number): Promise<ReportPage> {
  const rows = await sql.getAllAsync<ReportRow>(
    `SELECT * FROM reports ORDER BY status = 'done', createdAt DESC, rowid DESC LIMIT ?`,
    count + 1,
  );
  const page = rows.slice(0, count);
  const reports = page.flatMap((row) => reportFromRow(row) ?? []);
  return { reports, unreadableCount: page.length - reports.length, hasOlder: rows.length > count };
}

/** A new attempt takes the place of a failed one, so only the newest report can be unfinished. */
export async function startReport(
  sql: Sql,
  report: Omit<StoredReport, 'sections' | 'status' | 'error'>,
): Promise<void> {
  const { id, createdAt, lastDate, windowDays, tier, inputsDigest } = report;
  await sql.runAsync(`DELETE FROM reports WHERE status != 'done'`);
  // Never dated before an earlier report, so that setting the clock back does not disturb their order.
  await sql.runAsync(
    `INSERT INTO reports (id, createdAt, lastDate, windowDays, tier, inputsDigest, sections, status)
     SELECT ?, max(?, coalesce(max(createdAt), 0)), ?, ?, ?, ?, '[]', 'pending'
     FROM reports WHERE typeof(createdAt) != 'text'`,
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
