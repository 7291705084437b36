import { DISHES, type Food } from '../../core/src/foods/food.types';
import {
  ROLE,
  WEIGHT,
  distinct,
  extra,
  spokenWords,
  termsOf,
  type LabelWord,
} from '../../core/src/foods/tables/labels';
import { COOKED, DRY, RAW, STATES, isState } from '../../core/src/foods/words/states';
import { stemSet } from '../../core/src/foods/words/stem';
import { ATTACHING, nounOf, stemsOf, wordsOf } from '../../core/src/foods/words/words';
import type { Entry } from './sourceTables';
import { plainDescription, segmentsOf } from './tableNames';

/** What it costs to leave a word of a description unsaid, by where it stands and what it says. */
const UNSAID = {
  heading: 0.25,
  brand: 0.5,
  modifier: 2,
  second: 0.75,
  later: 0.5,
  attached: 1.5,
  aside: 0,
  unusual: 2,
  rawMeat: 1.5,
};

const IMPLIES = { share: 0.6, headWeight: 0.5, nounWeight: 2.5 };

/** First segments that file a food and do not name it. */
const HEADINGS =
  /^(beverages|alcoholic beverages?|snacks|candies|candy|cereals?|breakfast cereal|fast foods?|pizza chain|restaurant|fish|crustaceans|mollusks|nuts|seeds|spices|game meat|leavening agents|formulated bar|school lunch|frozen novelties|desserts|chinese|latino|italian|mexican|family style|carbonated|distilled)$/i;
/** Headings that people say as the food's noun: "perch fish", "pine nuts". */
const KINDS = stemSet('cereal candy fish nut seed');
const isBrand = (segment: string) => /^(Mc)?[A-Z][A-Z'.&\d -]+$/.test(segment);

/** What a food is unless someone says otherwise. */
const ASSUMED = stemSet(
  'cooked fresh plain regular whole average retail homemade commercial readytoeat prepared drained enriched fortified unenriched unfortified pasteurised table ripe type style flavor variety all solids choice select boneless eaten restaurantfood restaurant reheated food made',
);
/** What it is only when someone says so. */
const UNUSUAL = stemSet(
  'dry powder mix concentrate condensed undiluted baby babyfood infant toddler formula imitation substitute meatless diet weighed native navajo commodity industrial school use',
);

const OFFCUTS = /^(skin|fat|rind|peel)( only)?$/;

const detail = (term: string, weight: number): LabelWord => ({ term, role: ROLE.detail, weight });

function segmentWords(segment: string, place: number, food: Food): LabelWord[] {
  const aside = [...segment.matchAll(/\(([^)]*)\)/g)].flatMap(([, inside = '']) => termsOf(wordsOf(inside)));
  const text = segment.replace(/\([^)]*\)/g, ' ');
  const words = wordsOf(text);
  const noun = place === 0 ? nounOf(words) : undefined;
  // A product goes by its brand: "Butterfinger" for "BUTTERFINGER Bar".
  const brand =
    noun &&
    words.findLast(({ start, end }) => end <= noun.end && /^[A-Z']{4,}$/.test(text.slice(start, end)));
  const attachedFrom = words.find(({ term }) => ATTACHING.has(term))?.start ?? Infinity;
  // Only one side of an "or" will be said.
  const share = words.some(({ term }) => term === 'or') ? 0.6 : 1;
  const own = termsOf(words).map(({ word, term }): LabelWord => {
    if (word === noun)
      return {
        term,
        role: ROLE.noun,
        weight: (brand && brand !== noun ? UNSAID.second : WEIGHT.noun) * share,
      };
    if (word === brand) return { term, role: ROLE.noun, weight: IMPLIES.nounWeight };
    if (term.startsWith('-')) return detail(term, WEIGHT.without);
    if (place > 0 && OFFCUTS.test(segment)) return detail(term, UNSAID.unusual);
    if (ASSUMED.has(term)) return detail(term, UNSAID.aside);
    if (term === RAW)
      return detail(term, ['protein', 'side'].includes(food.group) ? UNSAID.rawMeat : UNSAID.aside);
    if (UNUSUAL.has(term))
      return { term, role: place === 0 ? ROLE.naming : ROLE.detail, weight: UNSAID.unusual };
    if (word.start > attachedFrom) return detail(term, (place < 2 ? UNSAID.attached : UNSAID.second) * share);
    if (place > 1) return detail(term, UNSAID.later * share);
    return { term, role: ROLE.naming, weight: (place === 0 ? UNSAID.modifier : UNSAID.second) * share };
  });
  return [
    ...own,
    ...aside.map(({ term }) =>
      detail(term, UNUSUAL.has(term) || term.startsWith('-') ? WEIGHT.without : UNSAID.aside),
    ),
  ];
}

const DRY_STAPLE_CARBS = 40;

function describedWords(food: Food, description: string): LabelWord[] {
  const segments = segmentsOf(plainDescription(description));
  const isFiling = (segment: string, at: number) =>
    at < segments.length - 1 &&
    !stemsOf(segments[at + 1] ?? '').every(
      (term) => term.endsWith('ed') || isState(term) || ASSUMED.has(term) || UNUSUAL.has(term),
    ) &&
    (HEADINGS.test(segment) || (isBrand(segment) && (at === 0 || /^[A-Z]/.test(segments[at + 1] ?? ''))));
  const first = segments.findIndex((segment, at) => !isFiling(segment, at));
  const filing = segments.slice(0, first).flatMap((segment) =>
    stemsOf(segment).map((term) => ({
      term,
      role: KINDS.has(term) ? ROLE.noun : ROLE.naming,
      weight: isBrand(segment) ? UNSAID.brand : UNSAID.heading,
    })),
  );
  const words = segments.slice(first).flatMap((segment, place) => segmentWords(segment, place, food));
  // Tables call rice and lentils raw, where people say dry.
  const isDryStaple =
    food.per100g.carbs > DRY_STAPLE_CARBS &&
    words.some(({ term }) => term === RAW || term === DRY) &&
    !['fruit', 'snack'].includes(food.group);
  if (isDryStaple) words.push(detail(RAW, 0), detail(DRY, 0));
  return distinct([...words, ...filing, ...(food.state ? [detail(food.state, 0)] : [])]);
}

/** "Cheese, Brie" is named by "brie" alone, since the tables have little Brie that is not cheese. */
function withImpliedNouns(labels: LabelWord[][]): LabelWord[][] {
  const counts = new Map<string, number>();
  const count = (key: string) => counts.set(key, (counts.get(key) ?? 0) + 1);
  const headOf = (words: LabelWord[]) => words.find(({ role }) => role === ROLE.noun);
  for (const words of labels) {
    for (const { term } of words) [term, `${term} ${headOf(words)?.term}`].forEach(count);
  }
  return labels.map((words) => {
    const head = headOf(words);
    const implying = words.findLast(
      ({ term, role, weight }) =>
        role === ROLE.naming &&
        weight >= UNSAID.second &&
        !/(ed|ing|less)$/.test(term) &&
        (counts.get(`${term} ${head?.term}`) ?? 0) >= IMPLIES.share * (counts.get(term) ?? 0),
    );
    return words.map((word) => {
      if (word === implying) return { ...word, role: ROLE.noun, weight: IMPLIES.nounWeight };
      return implying && word === head ? { ...word, weight: IMPLIES.headWeight } : word;
    });
  });
}

const UNTELLING_NOTE = /\b(NS|NFS|OS|any|all|with or without|or not|other)\b/;
const MAX_WORDS_IN_ALIAS = 5;

/** The ways to name each table food: its description, then its brands and other names. */
export function tableLabels(foods: readonly { food: Food; entry: Entry }[]): LabelWord[][][] {
  const described = withImpliedNouns(foods.map(({ food, entry }) => describedWords(food, entry.description)));
  const vocabulary = new Set(described.flatMap((words) => words.map(({ term }) => term)));
  return foods.map(({ entry }, at) => {
    const words = described[at] ?? [];
    const notes = entry.notes.filter((note) => !UNTELLING_NOTE.test(note));
    const brands =
      entry.table === 'fndds'
        ? [...entry.description.matchAll(/\(([A-Z][^)]*)\)/g)].map(([, brand = '']) => brand)
        : [];
    const nouns = words.filter(({ role }) => role === ROLE.noun).map(({ term }) => term);
    // A note such as "red" or "with cheese" is no name, but "Crystal Light" and "farina" are.
    const isName = (note: string) =>
      stemsOf(note).length <= MAX_WORDS_IN_ALIAS &&
      !/^(with|no|made|from)\b/.test(note) &&
      (/^[A-Z].* /.test(note) ||
        stemsOf(note).some((term) => !vocabulary.has(term)) ||
        (stemsOf(note).length > 1 && nouns.includes(nounOf(wordsOf(note))?.term ?? '')));
    // An alias is no plainer than the description, so "light" and "with cheese" still cost.
    const qualifiers = words.map(({ term, role, weight }) =>
      detail(term, role === ROLE.noun ? 0 : Math.min(weight, UNSAID.later)),
    );
    const aliases = [...brands, ...notes.filter(isName)].map((alias) =>
      distinct([...spokenWords(alias), ...qualifiers]),
    );
    const extras = notes.flatMap((note) => termsOf(wordsOf(note))).map(({ term }) => extra(term));
    return [distinct([...words, ...extras]), ...aliases];
  });
}

const UNSWEETENED_CARBS = 1;

/** A plain food also answers to the words of its table entry. */
export function plainLabels(food: Food): LabelWord[][] {
  const { source, name, aliases, state } = food;
  const described = source.kind === 'table' ? describedWords(food, source.description) : [];
  const isStated = stemsOf(name).some((term) => STATES.includes(term));
  const known = described.map(({ term }) =>
    STATES.includes(term) && !isStated ? detail(term, 0) : extra(term),
  );
  return [name, ...aliases].map((label) =>
    distinct([
      ...spokenWords(label),
      ...(state ? [detail(state, 0)] : []),
      ...known,
      ...(food.group === 'drink' ? [extra('drink')] : []),
      ...(food.portions.some(({ label: portion }) => / bar$/.test(portion)) ? [extra('bar')] : []),
      ...(DISHES.includes(food.group) && !isStated ? [extra(COOKED)] : []),
      ...(food.per100g.carbs < UNSWEETENED_CARBS ? [detail('-sugar', 0)] : []),
    ]),
  );
}
