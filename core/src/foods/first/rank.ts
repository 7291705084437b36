import { readingsOf, type Reading } from './readings';
import type { Label } from './wordIndex';

/** What each way of falling short costs a label. The cheapest ranks first. */
const COST = {
  slip: 5,
  unfinishedWord: 3.5,
  extraWord: 1,
  misplacedWord: 0.6,
  otherPhrase: 0.6,
  alias: 0.3,
  otherNumber: 0.1,
  place: 0.01,
};
/** A long group's later foods are no rarer than a short group's last. */
const LAST_PLACE = 28;

interface Hit {
  label: Label;
  cost: number;
  /** How many of the typed words the label holds, and the last of those. */
  found: number;
  lastFound: number;
  /** A bit for each of the label's words that a typed word has taken. */
  taken: number;
}

function costOf({ term, isWhole, slips }: Reading, typed: string): number {
  if (isWhole && slips === 0) return term.word === typed ? 0 : COST.otherNumber;
  // A word that many foods use is the likelier guess: "chi" is "chicken" before it is "chickpeas".
  const familiarity = Math.log10(term.labels.length);
  return slips * COST.slip + (isWhole ? 0 : COST.unfinishedWord) - familiarity;
}

const labelCost = (label: Label): number =>
  label.words.length * COST.extraWord +
  (label.isName ? 0 : COST.alias) +
  Math.min(label.place, LAST_PLACE) * COST.place;

/** The labels that hold the most of the words, best first. `phrase` is the words as typed, fillers and all. */
export function rankLabels(
  words: string[],
  phrase: string,
  accepts: (reading: Reading, typed: string) => boolean = () => true,
): Hit[] {
  const hits = new Map<Label, Hit>();
  let mostFound = 0;
  words.forEach((typed, position) => {
    const readings = readingsOf(typed)
      .filter((reading) => accepts(reading, typed))
      .map((reading) => ({ term: reading.term, isWhole: reading.isWhole, cost: costOf(reading, typed) }))
      .sort((a, b) => a.cost - b.cost);
    readings.forEach(({ term, isWhole, cost }) =>
      term.labels.forEach((label) => {
        const hit = hits.get(label) ?? { label, cost: labelCost(label), found: 0, lastFound: -1, taken: 0 };
        const slot = label.words.findIndex((word, i) => word === term.word && !(hit.taken & (1 << i)));
        if (hit.lastFound === position || slot < 0) return;
        hit.taken |= 1 << slot;
        // A name's last word says what the food is: "sandwich" means a ham sandwich before a sandwich cookie.
        const expectedSlot = isWhole && position === words.length - 1 ? label.words.length - 1 : position;
        hit.cost += cost + (slot === expectedSlot ? 0 : COST.misplacedWord);
        hit.found++;
        hit.lastFound = position;
        mostFound = Math.max(mostFound, hit.found);
        hits.set(label, hit);
      }),
    );
  });
  const best: Hit[] = [];
  hits.forEach((hit) => {
    if (hit.found === mostFound) best.push(hit);
  });
  best.forEach((hit) => (hit.cost += hit.label.text === phrase ? 0 : COST.otherPhrase));
  return best.sort((a, b) => a.cost - b.cost);
}
