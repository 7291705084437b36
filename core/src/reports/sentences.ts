const BREAK = /([.!?…]["'”’)\]*]*\s+|\n\s*)/;
const ABBREVIATION = /(?:^|[\s(])(?:dr|mr|mrs|vs|approx|e\.g|i\.e|e\.r|a\.m|p\.m)\.\s+$/i;

/** Each piece keeps the white space after it, so joining the pieces gives the text back. */
export function splitSentences(text: string): string[] {
  const parts = text.split(BREAK);
  const sentences: string[] = [];
  let open = '';
  for (let index = 0; index < parts.length; index += 2) {
    const piece = `${parts[index] ?? ''}${parts[index + 1] ?? ''}`;
    open += piece;
    if (ABBREVIATION.test(piece)) continue;
    sentences.push(open);
    open = '';
  }
  return [...sentences, open].filter((sentence) => sentence !== '');
}

/** A pattern for any of the given whole words or phrases, in any case. */
export const anyOf = (...alternatives: string[]): RegExp =>
  new RegExp(`\\b(?:${alternatives.join('|')})\\b`, 'i');
