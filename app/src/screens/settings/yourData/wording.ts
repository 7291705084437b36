import { NO_BREAK, countOf } from '@/format/numbers';
import type { ArchiveContents, ArchiveJob, ArchiveOutcome } from '@/stores/archive.store';
import type { Tone } from '@/theme/colors';

const NOUNS: Record<keyof ArchiveContents, string> = {
  meals: 'meal',
  photos: 'photo',
  ownFoods: 'own food',
  tags: 'tag',
  notes: 'note',
  reports: 'report',
};

/** "2 meals, 1 photo and 3 tags", or nothing. */
function listContents(contents: ArchiveContents): string {
  const kinds = Object.keys(NOUNS) as (keyof ArchiveContents)[];
  const counts = kinds
    .filter((kind) => contents[kind] > 0)
    .map((kind) => countOf(contents[kind], NOUNS[kind]).replace(' ', NO_BREAK));
  return counts.join(', ').replace(/, (?!.*, )/, ' and ');
}

const sentences = (...all: (string | false)[]) => all.filter(Boolean).join(' ');

const FAILURES: Record<ArchiveJob, { title: string; cause: string }> = {
  save: { title: 'No file was made', cause: 'Check that your phone has free space, then try again.' },
  restore: {
    title: 'Nothing was changed',
    cause: 'The file could not be copied. Check that your phone has free space, then try again.',
  },
};

export function describeOutcome(
  job: ArchiveJob,
  outcome: ArchiveOutcome,
): { tone: Tone; title: string; message: string } {
  if (outcome.kind === 'failed')
    return { tone: 'danger', title: FAILURES[job].title, message: outcome.refusal ?? FAILURES[job].cause };

  if (outcome.kind === 'saved') {
    const { entries, photos } = outcome.leftOut;
    return {
      tone: entries + photos > 0 ? 'warning' : 'success',
      title: `Made a file with ${listContents(outcome.contents) || 'your settings and days'}`,
      message: sentences(
        entries > 0 && `Left out, as unreadable: ${countOf(entries, 'entry', 'entries')}.`,
        photos > 0 && `Left out, as missing or too many for one file: ${countOf(photos, 'photo')}.`,
        'It exists only where you saved or sent it.',
      ),
    };
  }

  const { missingPhotos, mealsNotInHealth } = outcome;
  const added = listContents(outcome.added);
  return {
    tone: missingPhotos > 0 ? 'warning' : 'success',
    title: added ? `Restored ${added}` : 'Nothing was missing',
    message: sentences(
      added
        ? 'Your settings are back too.'
        : 'This phone has all of the file’s entries, and now its settings too.',
      missingPhotos > 0 && `The file lacked ${countOf(missingPhotos, 'photo')}.`,
      mealsNotInHealth > 0 &&
        `Health lacks ${countOf(mealsNotInHealth, 'meal')} of these, which the Log offers to save there.`,
    ),
  };
}
