import { isClaim } from './claims';
import { firstFalsehood, isCopied } from './clauseCheck';
import { MONTH, datesNamedIn, figuresIn, isSameFigure, type Figure } from './figures';
import { measuresNamedIn } from './measures';
import { orderFault } from './orderCheck';
import type { Passage } from './sections';
import { anyOf, splitSentences } from './sentences';
import { textOf } from './statements';

export type WordingFault =
  'degenerate' | 'claim' | 'advice' | 'off_topic' | 'wrong_number' | 'wrong_direction' | 'incomplete';

const MIN_WORDS = 4;
const MAX_WORDS = 140;
/** A run of this many words occurs twice only in a model that loops. */
const LOOP_WORDS = 12;

const NOT_PROSE = /[^\w\s.,;:!?%'’()/–—-]|_|^\s*(?:\d+[.)]|-)\s|:\s*\n/m;
const NOT_TO_READER = anyOf(
  "i|i['’]\\w+|me|my|we|our|ai|assistant|user|person|patient|he|she|his|her|facts?|questions?|sentences?|summary|rewrit\\w+|here(?: is| are|['’]s)",
);
const ADVICE = anyOf(
  'should|ought|must|needs? to|recommend\\w*|aim|make sure|ensure|avoid|goals?|targets?',
  '(?:un)?health(?:y|ier)|(?:ab)?normal|optimal|ideal|excellent|great|good|poor|bad|too|enough|(?:in)?sufficient|(?:in)?adequate|high|low|(?:above|below) average|concern\\w*|worr\\w+',
);
const EXPLAINING = anyOf(
  'because|due to|thanks to|caus\\w+|led to|result\\w*|indicat\\w+|suggest\\w*|means|likely|probably',
);
const CALENDAR_WORD = new RegExp(
  `\\b(?:(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day(?: \\d+)?|${MONTH}|[Yy]esterday|[Tt]oday|[Ww]eekend|[Ll]ast night)`,
  'g',
);

const wordsOf = (text: string): string[] => text.toLowerCase().match(/[a-z\d']+/g) ?? [];
const isQuestion = (sentence: string) => sentence.endsWith('?');
const assertions = (text: string) => splitSentences(text).filter((one) => !isQuestion(one.trim())).length;

function isDegenerate(text: string, sentences: string[]): boolean {
  const words = wordsOf(text);
  const runs = words
    .slice(LOOP_WORDS - 1)
    .map((_, start) => words.slice(start, start + LOOP_WORDS).join(' '));
  return (
    words.length < MIN_WORDS ||
    words.length > MAX_WORDS ||
    !/[.!?]$/.test(text) ||
    NOT_PROSE.test(text) ||
    new Set(runs).size < runs.length ||
    new Set(sentences).size < sentences.length
  );
}

/** The facts use some of these words themselves, as in "the optimal range". */
function addsAdvice(text: string, factText: string): boolean {
  const adviceIn = (words: string) => words.toLowerCase().match(new RegExp(ADVICE, 'g')) ?? [];
  const stated: string[] = adviceIn(factText);
  const written = adviceIn(text);
  return written.length > stated.length || written.some((word) => !stated.includes(word));
}

function isOffTopic(text: string, sentences: string[], passage: Passage): boolean {
  const factText = textOf(passage.statements);
  const known = measuresNamedIn(factText);
  const named = measuresNamedIn(text);
  const asksQuestions = passage.kind === 'reflection';
  const isAnchored = (sentence: string) =>
    isCopied(sentence, passage.statements) ||
    (isQuestion(sentence)
      ? asksQuestions
      : measuresNamedIn(sentence).length > 0 || /\d|\bchange/.test(sentence));
  return (
    NOT_TO_READER.test(text) ||
    (named.length === 0 && known.length > 0) ||
    !named.every((measure) => known.includes(measure)) ||
    !sentences.every(isAnchored) ||
    (asksQuestions && (!text.endsWith('?') || assertions(text) > assertions(factText))) ||
    (text.match(CALENDAR_WORD) ?? []).some((word) => !factText.includes(word))
  );
}

/** The reader must get each figure, and get it once: a small model drops some facts and stutters over others. */
function coverageFault(text: string, { kind, statements }: Passage): WordingFault | null {
  const facts = figuresIn(textOf(statements));
  const quoted = figuresIn(text);
  const timesQuoted = (fact: Figure) => quoted.filter((figure) => isSameFigure(figure, fact)).length;
  const timesStated = (fact: Figure) => facts.filter(({ value }) => value === fact.value).length;
  if (facts.some((fact) => timesQuoted(fact) > timesStated(fact))) return 'degenerate';
  const named = measuresNamedIn(text);
  const isComplete =
    (kind === 'reflection' || measuresNamedIn(textOf(statements)).every((one) => named.includes(one))) &&
    facts.every(timesQuoted) &&
    datesNamedIn(textOf(statements)).every((date) => datesNamedIn(text).includes(date));
  return isComplete ? null : 'incomplete';
}

/**
 * Why a model's wording of a passage cannot be shown, or null if it can. It errs towards refusing, since the
 * fixed sentences that take its place are always right.
 */
export function wordingFault(text: string, passage: Passage): WordingFault | null {
  const sentences = splitSentences(text).map((sentence) => sentence.trim());
  if (isDegenerate(text, sentences)) return 'degenerate';
  if (sentences.some(isClaim)) return 'claim';
  const factText = textOf(passage.statements);
  if (addsAdvice(text, factText) || sentences.some((one) => !isQuestion(one) && EXPLAINING.test(one)))
    return 'advice';
  if (isOffTopic(text, sentences, passage)) return 'off_topic';
  return (
    firstFalsehood(sentences, passage.statements) ??
    coverageFault(text, passage) ??
    orderFault(text, factText)
  );
}
