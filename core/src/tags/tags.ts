import * as z from 'zod';
import type { LocalDate } from '../time';

/** The one tag that changes scores: its days leave the baselines. */
export const SICK = 'Sick';
export const STANDARD_TAGS = [SICK, 'Alcohol', 'Late caffeine', 'Travel', 'Stress'] as const;

export const MAX_TAG_LENGTH = 24;
export const MAX_DAY_NOTE_LENGTH = 500;

/** A tag is its name, and belongs to the date on which the thing happened. Untagged dates have no entry. */
export type TagsByDate = ReadonlyMap<LocalDate, readonly string[]>;

export const tagNameSchema = z
  .string()
  .transform((typed) => typed.normalize().replace(/\s+/g, ' ').trim())
  .pipe(
    z
      .string()
      .min(1, 'Type a name for the tag.')
      .max(MAX_TAG_LENGTH, `Use at most ${MAX_TAG_LENGTH} characters.`),
  );

/** The standard tags, then the user's own in alphabetical order. */
export function knownTags(tags: TagsByDate): string[] {
  const own = new Set([...tags.values()].flat());
  for (const standard of STANDARD_TAGS) own.delete(standard);
  return [...STANDARD_TAGS, ...[...own].sort((a, b) => a.localeCompare(b))];
}

/** Someone who types "sick" means the tag that is already there. */
export const matchTag = (name: string, known: readonly string[]): string =>
  known.find((tag) => tag.toLowerCase() === name.toLowerCase()) ?? name;

export function withTag(tags: TagsByDate, date: LocalDate, tag: string, isOn: boolean): TagsByDate {
  const others = (tags.get(date) ?? []).filter((other) => other !== tag);
  const changed = new Map(tags).set(date, isOn ? [...others, tag] : others);
  if (!isOn && others.length === 0) changed.delete(date);
  return changed;
}

export const datesTagged = (tags: TagsByDate, tag: string): Set<LocalDate> =>
  new Set([...tags].filter(([, names]) => names.includes(tag)).map(([date]) => date));
