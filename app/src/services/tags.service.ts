import type { LocalDate } from '@health-trends/core/time';
import { allNotes, allTags, putNote, putTag } from '@/data/tags.repo';
import type { Context } from './context';

export const readTags = ({ db }: Context) => db.read(allTags);

export const readNotes = ({ db }: Context) => db.read(allNotes);

export const storeTag = ({ db }: Context, date: LocalDate, tag: string, isOn: boolean): Promise<void> =>
  db.write((sql) => putTag(sql, date, tag, isOn));

export const storeNote = ({ db }: Context, date: LocalDate, note: string): Promise<void> =>
  db.write((sql) => putNote(sql, date, note));
