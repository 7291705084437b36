import { SCAN, type ScanCandidate, type ScanProgress } from '@health-trends/core/scan';
import type { Instant } from '@health-trends/core/time';
import type { LibraryPhoto } from '@/device/library/library.types';
import type { Sql } from './database';

const IS_LOGGED = `(EXISTS (SELECT 1 FROM meals WHERE meals.assetId = scan_candidates.assetId)
  OR EXISTS (SELECT 1 FROM meal_drafts WHERE meal_drafts.assetId = scan_candidates.assetId))`;
const IS_OPEN = `dismissed = 0 AND NOT ${IS_LOGGED}`;
const IS_QUEUED = `verdict = 'pending' AND ${IS_OPEN}`;

export const readProgress = (sql: Sql): Promise<ScanProgress | null> =>
  sql.getFirstAsync<ScanProgress>('SELECT switchedOnAt, searchedAt, allowedUntil FROM scan_state');

export async function writeProgress(
  sql: Sql,
  { switchedOnAt, searchedAt, allowedUntil }: ScanProgress,
): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO scan_state VALUES (1, ?, ?, ?)', [
    switchedOnAt,
    searchedAt,
    allowedUntil,
  ]);
}

/** Forgets the photos that were never sent. Those that were stay known, so that none is sent twice. */
export async function clearQueue(sql: Sql): Promise<void> {
  await sql.execAsync(`DELETE FROM scan_candidates WHERE ${IS_QUEUED}; DELETE FROM scan_state;`);
}

export async function knownSince(sql: Sql, start: Instant): Promise<Set<string>> {
  const rows = await sql.getAllAsync<LibraryPhoto>(
    'SELECT assetId FROM scan_candidates WHERE takenAt >= ?',
    start,
  );
  return new Set(rows.map((row) => row.assetId));
}

export async function addCandidates(sql: Sql, candidates: readonly ScanCandidate[]): Promise<void> {
  for (const { assetId, takenAt, verdict, dismissed } of candidates) {
    await sql.runAsync(
      'INSERT OR IGNORE INTO scan_candidates (assetId, takenAt, verdict, dismissed) VALUES (?, ?, ?, ?)',
      [assetId, takenAt, verdict, dismissed],
    );
  }
}

/** Oldest first. */
export const queuedPhotos = (sql: Sql): Promise<LibraryPhoto[]> =>
  sql.getAllAsync<LibraryPhoto>(
    `SELECT assetId, takenAt FROM scan_candidates WHERE ${IS_QUEUED} ORDER BY takenAt, rowid`,
  );

export const isQueued = async (sql: Sql, assetId: string): Promise<boolean> =>
  (await sql.getFirstAsync(`SELECT 1 FROM scan_candidates WHERE assetId = ? AND ${IS_QUEUED}`, assetId)) !==
  null;

/** Newest first. */
export const inboxPhotos = (sql: Sql): Promise<LibraryPhoto[]> =>
  sql.getAllAsync<LibraryPhoto>(
    `SELECT assetId, takenAt FROM scan_candidates WHERE verdict = 'food' AND ${IS_OPEN}
     ORDER BY takenAt DESC, rowid DESC`,
  );

/** Also where the queue was cleared while the answer was on its way, since the answer is paid for. */
export async function saveVerdict(
  sql: Sql,
  photo: LibraryPhoto,
  verdict: ScanCandidate['verdict'],
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO scan_candidates (assetId, takenAt, verdict) VALUES (?, ?, ?)
     ON CONFLICT (assetId) DO UPDATE SET verdict = excluded.verdict`,
    [photo.assetId, photo.takenAt, verdict],
  );
}

export async function countFailure(sql: Sql, assetId: string): Promise<void> {
  await sql.runAsync(
    'UPDATE scan_candidates SET failures = failures + 1, dismissed = failures + 1 >= ? WHERE assetId = ?',
    [SCAN.triesPerPhoto, assetId],
  );
}

/** So that a logged photo stays out also after its meal has been deleted. */
export const dismissLoggedPhotos = (sql: Sql): Promise<void> =>
  sql.execAsync(
    `UPDATE scan_candidates SET dismissed = 1 WHERE verdict IN ('pending', 'food') AND dismissed = 0 AND ${IS_LOGGED}`,
  );

export async function setDismissed(sql: Sql, assetId: string, isDismissed: boolean): Promise<void> {
  await sql.runAsync('UPDATE scan_candidates SET dismissed = ? WHERE assetId = ?', [isDismissed, assetId]);
}

export async function forgetCandidate(sql: Sql, assetId: string): Promise<void> {
  await sql.runAsync('DELETE FROM scan_candidates WHERE assetId = ?', assetId);
}
