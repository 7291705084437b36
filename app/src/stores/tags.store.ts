import { SICK, datesTagged, withTag, type TagsByDate } from '@health-trends/core/tags';
import type { LocalDate } from '@health-trends/core/time';
import { readNotes, readTags, storeNote, storeTag } from '@/services/tags.service';
import { createStore } from './createStore';
import { context } from './runtime';

interface TagsState {
  tags: TagsByDate;
  /** Keeps its identity while other tags change, so that only a sick day causes rescoring. */
  sickDates: ReadonlySet<LocalDate>;
  notes: ReadonlyMap<LocalDate, string>;
}

export const useTags = createStore<TagsState>({ tags: new Map(), sickDates: new Set(), notes: new Map() });

export async function loadTags(): Promise<void> {
  const [tags, notes] = await Promise.all([readTags(context()), readNotes(context())]);
  useTags.setState({ tags, notes, sickDates: datesTagged(tags, SICK) });
}

/** Rejects where it could not be stored, and then changes nothing. */
export async function setTag(date: LocalDate, tag: string, isOn: boolean): Promise<void> {
  await storeTag(context(), date, tag, isOn);
  useTags.setState((state) => {
    const tags = withTag(state.tags, date, tag, isOn);
    return { tags, sickDates: tag === SICK ? datesTagged(tags, SICK) : state.sickDates };
  });
}

export async function setNote(date: LocalDate, typed: string): Promise<void> {
  const note = typed.trim();
  await storeNote(context(), date, note);
  useTags.setState(({ notes }) => ({ notes: new Map(notes).set(date, note) }));
}
