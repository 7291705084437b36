import type { Direction } from './differences';
import { datesNamedIn, figuresIn, isSameFigure } from './figures';
import { MEASURES, measuresNamedIn, type Measure } from './measures';
import { anyOf, splitSentences } from './sentences';
import type { Statement } from './statements';

/** Words that assert a movement. A bare "increase" or "improve" only proposes one. */
const MOVEMENTS = {
  up: anyOf(
    'rose|risen|rising|rises|increas(?:ed|es|ing)|climb(?:ed|ing)|grew|grown|growing|jumped|spiked?|upward|higher|elevated',
    '(?:rise|increase|jump) (?:in|of|from)|(?:an|the|this|that) (?:\\w+ )?(?:rise|increase)|(?:went|gone|going|is|was|are|were|trend\\w*) up|up (?:from|by)',
    '(?:slept|walked|ate|exercised|burned|logged|took|worked out) (?:more|longer)',
  ),
  down: anyOf(
    'fell(?! asleep)|fallen|falling(?! asleep)|falls|decreas(?:ed|es|ing)|drop(?:ped|ping|s)|declin(?:ed|es|ing)|dipped|reduced|shrank|downward|lower(?:ed)?',
    '(?:fall|decrease|drop|decline|dip|reduction) (?:in|of|from)|(?:a|the|this|that) (?:\\w+ )?(?:fall|decrease|drop|decline|dip)|(?:went|gone|going|is|was|are|were|trend\\w*) down|down (?:from|by)',
    '(?:slept|walked|ate|exercised|burned|logged|took|worked out) (?:less|fewer)',
  ),
  steady: anyOf(
    "steady|stable|unchanged|constant|consistent|flat|the same|(?:no|little) (?:\\w+ )?changes?|(?:not|\\w+n['’]t) (?:\\w+ )?changed?",
  ),
  better: anyOf('improv(?:ed|ing|ements?)|(?:got|was|is|were|slept) better'),
  worse: anyOf('worse(?:ned|ning)?|deteriorat\\w+'),
};
const NEGATION = anyOf("not|never|no|neither|nor|\\w+n['’]t");
const AVERAGE = anyOf(
  'averag\\w+|mean|typical\\w*|usual\\w*|(?:a|per|each|every) (?:day|night)|daily|nightly',
);
const EXTREME = anyOf(
  'highest|lowest|longest|shortest|most|fewest|best|peak\\w*|m(?:ax|in)imum|rang(?:e|ed|ing)',
);
const TOTAL = anyOf('total\\w*|in all|altogether');
const CLAUSE_BREAK = /[;:]|,\s|\s(?:but|while|whereas|although|and(?! \d+ min))\s/i;

function directionsIn(clause: string, measure: Measure | null): (Direction | 'unclear')[] {
  const better = measure ? MEASURES[measure].better : undefined;
  const worse = better && (better === 'up' ? 'down' : 'up');
  const meanings = [
    [MOVEMENTS.up, 'up'],
    [MOVEMENTS.down, 'down'],
    [MOVEMENTS.steady, 'steady'],
    [MOVEMENTS.better, better ?? 'unclear'],
    [MOVEMENTS.worse, worse ?? 'unclear'],
  ] as const;
  const isNegated = NEGATION.test(clause.replace(MOVEMENTS.steady, ''));
  return meanings
    .filter(([words]) => words.test(clause))
    .map(([, meaning]) => (isNegated ? 'unclear' : meaning));
}

function holdsDirection(clause: string, measure: Measure | null, facts: readonly Statement[]): boolean {
  const isTold = (direction: string) =>
    facts.some((fact) => fact.direction === direction && (fact.measure === measure || fact.measure === null));
  const [from, to] = figuresIn(/\bfrom\b.*\bto\b.*/i.exec(clause)?.[0] ?? '');
  const implied = from && to && !EXTREME.test(clause) ? [to.value > from.value ? 'up' : 'down'] : [];
  return [...directionsIn(clause, measure), ...implied].every(isTold);
}

/** A figure must come from a fact about the same measure, in the same role: a peak is not an average. */
function holdsFigures(clause: string, subjects: readonly Measure[], facts: readonly Statement[]): boolean {
  const quoted = figuresIn(clause);
  const fitsRole = ({ isExtreme = false, text, direction }: Statement) => {
    if (direction && /\bfrom about\b/.test(text)) return quoted.length > 1;
    if (TOTAL.test(clause) && !TOTAL.test(text)) return false;
    if (AVERAGE.test(clause) && (isExtreme || TOTAL.test(text))) return false;
    return EXTREME.test(clause) === isExtreme;
  };
  const related = facts.filter(
    ({ measure }) => measure === null || subjects.length === 0 || subjects.includes(measure),
  );
  const figures = related.filter(fitsRole).flatMap(({ text }) => figuresIn(text));
  const dates = related.flatMap(({ text }) => datesNamedIn(text));
  return (
    quoted.every((figure) => figures.some((fact) => isSameFigure(figure, fact))) &&
    datesNamedIn(clause).every((date) => dates.includes(date))
  );
}

/** It is one of the facts' own sentences, and so needs no reading. */
export const isCopied = (sentence: string, facts: readonly Statement[]): boolean =>
  facts.some(({ text }) => splitSentences(text).some((one) => one.trim() === sentence));

/** A clause that names no measure speaks of the last one named, or else of its sentence's. */
export function firstFalsehood(
  sentences: readonly string[],
  facts: readonly Statement[],
): 'wrong_number' | 'wrong_direction' | null {
  let subjects: Measure[] = [];
  for (const sentence of sentences) {
    const refersBack = /^(?:it|its|this|that|they)\b/i.test(sentence);
    if (!refersBack) subjects = measuresNamedIn(sentence);
    if (isCopied(sentence, facts)) continue;
    // Commas before "from" and "with" only set off the figures of the same assertion.
    for (const clause of sentence.replace(/,(?= (?:from|with \d|\d))/g, '').split(CLAUSE_BREAK)) {
      const named = measuresNamedIn(clause);
      if (named.length > 0) subjects = named;
      if (!holdsFigures(clause, subjects, facts)) return 'wrong_number';
      const measures = subjects.length > 0 ? subjects : [null];
      if (!measures.every((measure) => holdsDirection(clause, measure, facts))) return 'wrong_direction';
    }
  }
  return null;
}
