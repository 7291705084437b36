import type { TagsByDate } from '@health-trends/core/tags';
import type { LocalDate } from '@health-trends/core/time';
import type { Sql } from './database';

export async function allTags(sql: Sql): Promise<TagsByDate> {
  const rows = await sql.getAllAsync<{ date: LocalDate; tag: string }>(
    'SELECT date, tag FROM day_tags ORDER BY rowid',
  );
  const tags = new Map<LocalDate, string[]>();
  for (const { date, tag } of rows) tags.set(date, [...(tags.get(date) ?? []), tag]);
  return tags;
}

export async function putTag(sql: Sql, date: LocalDate, tag: string, isOn: boolean): Promise<void> {
  await sql.runAsync(
    isOn
      ? 'INSERT OR IGNORE INTO day_tags (date, tag) VALUES (?, ?)'
      : 'DELETE FROM day_tags WHERE date = ? AND tag = ?',
    [date, tag],
  );
}

export async function allNotes(sql: Sql): Promise<ReadonlyMap<LocalDate, string>> {
  const rows = await sql.getAllAsync<{ date: LocalDate; note: string }>('SELECT date, note FROM day_notes');
  return new Map(rows.map(({ date, note }) => [date, note]));
}

/** An empty note is no row. */
export async function putNote(sql: Sql, date: LocalDate, note: string): Promise<void> {
  if (note === '') await sql.runAsync('DELETE FROM day_notes WHERE date = ?', [date]);
  else await sql.runAsync('INSERT OR REPLACE INTO day_notes (date, note) VALUES (?, ?)', [date, note]);
}
