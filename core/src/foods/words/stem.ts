/** Lower case, without accents or apostrophes. */
export const fold = (word: string): string =>
  /^[a-z\d]*$/i.test(word)
    ? word.toLowerCase()
    : word
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f'’]/g, '');

/** What a word's singular and plural share: "berry" and "berries" are both "berri". */
export function stem(word: string): string {
  // A sweet mango is no sweet.
  if (word === 'sweets') return word;
  const singular = word.length > 3 && word.endsWith('s') && !word.endsWith('ss') ? word.slice(0, -1) : word;
  if (singular.endsWith('y')) return `${singular.slice(0, -1)}i`;
  return singular.endsWith('e') && (/..(?:i|o|ch|sh)e$/.test(singular) || /(?:ss|x)es$/.test(word))
    ? singular.slice(0, -1)
    : singular;
}

/** A set of the words of a list, in the form in which words are compared. */
export const stemSet = (list: string): ReadonlySet<string> => new Set(list.split(' ').map(stem));

export const stemMap = <Value>(entries: Record<string, Value>): ReadonlyMap<string, Value> =>
  new Map(Object.entries(entries).map((entry) => [stem(entry[0]), entry[1]]));
