import { knownTags, matchTag, tagNameSchema } from '@health-trends/core/tags';
import type { LocalDate } from '@health-trends/core/time';
import { useState } from 'react';
import { setNote, setTag, useTags } from '@/stores/tags.store';

const NO_TAGS: readonly string[] = [];

/** Every tap and letter is stored at once, so only a new tag's name and a failed note can be unsaved. */
export function useTagForm(date: LocalDate) {
  const tags = useTags((state) => state.tags);
  const storedNote = useTags((state) => state.notes.get(date) ?? '');
  // An own tag stays on offer after its last use is switched off, until the sheet closes.
  const [offered, setOffered] = useState(() => knownTags(tags));
  const [typedNotes, setTypedNotes] = useState<Record<LocalDate, string>>({});
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState<string>();
  const [didSaveFail, setSaveFailed] = useState(false);
  const note = typedNotes[date] ?? storedNote;

  async function save(change: Promise<void>): Promise<boolean> {
    const isSaved = await change.then(
      () => true,
      () => false,
    );
    setSaveFailed(!isSaved);
    return isSaved;
  }

  async function addTag(): Promise<boolean> {
    const parsed = tagNameSchema.safeParse(name);
    setNameError(parsed.error?.issues[0]?.message);
    if (!parsed.success) return false;
    const tag = matchTag(parsed.data, offered);
    if (!(await save(setTag(date, tag, true)))) return false;
    setOffered((known) => (known.includes(tag) ? known : [...known, tag]));
    setName('');
    return true;
  }

  const hasName = name.trim() !== '';
  const isNoteUnsaved = didSaveFail && note.trim() !== storedNote;

  return {
    offered,
    chosen: tags.get(date) ?? NO_TAGS,
    note,
    name,
    nameError,
    didSaveFail,
    isUnsaved: hasName || isNoteUnsaved,
    addTag,
    changeTag: (tag: string, isOn: boolean) => void save(setTag(date, tag, isOn)),
    changeName(typed: string) {
      setName(typed);
      setNameError(undefined);
    },
    changeNote(typed: string) {
      setTypedNotes((notes) => ({ ...notes, [date]: typed }));
      void save(setNote(date, typed));
    },
    /** Resolves to whether nothing is left unsaved. */
    saveRest: async () =>
      (!isNoteUnsaved || (await save(setNote(date, note)))) && (!hasName || (await addTag())),
  };
}
