/** One word of what is sought. */
export interface QueryWord {
  term: string;
  /** As typed, where the user may not have finished it. */
  unfinished?: string;
  /** It may be part of the name ("big mac"), and costs nothing where it is not ("big apple"). */
  isOptional: boolean;
  /** It says what the food is: "sandwich" in "ham sandwich". */
  isNoun: boolean;
  followsJoin?: boolean;
}

/** A label's matches are the bits of one integer. */
export const MAX_QUERY_WORDS = 30;

export const bitsOf = <Sought extends QueryWord>(
  query: readonly Sought[],
  isSet: (word: Sought, at: number) => boolean,
): number => query.reduce((bits, word, at) => (isSet(word, at) ? bits | (1 << at) : bits), 0);

/** "Unsalted" and "skinless" are good to match, but "sugar-free" makes another food. */
export const isMereAbsence = (term: string): boolean => term.startsWith('-') && term !== '-sugar';

export const keyOf = (query: readonly QueryWord[]): string =>
  query
    .map(({ term, unfinished = '', isOptional, isNoun, followsJoin = false }) =>
      [term, unfinished, Number(isOptional), Number(isNoun), Number(followsJoin), ''].join(' '),
    )
    .join('');
