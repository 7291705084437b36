import type { Food } from './old';
import { gramsOf, scaleServings, type Serving } from './serving';
import type { Amount } from './amount';
import { gramsFor } from './grams';
import type { Mention, Note } from './parseNote';
import { describedBy, isNamedBy, mistakenFor } from './subject';

function withoutExcluded(servings: readonly Serving[], { excluded, mentions }: Note): Serving[] {
  const isEaten = (food: Food) => !excluded.some((text) => isNamedBy(food, text));
  const kept = servings.filter(({ food }) => isEaten(food));
  const [first] = servings;
  if (kept.length > 0 || !first) return kept;
  // Nothing is left, so the note says that the guess was wrong.
  const candidates = [...mentions.map(({ food }) => food), ...(first.alternatives ?? [])];
  const [food = first.food, ...alternatives] = new Set(candidates.filter(isEaten));
  return [{ food, grams: first.grams, alternatives }];
}

/** A count is of the main item. Any other amount is of all the servings together. */
function resize(servings: Serving[], amount: Amount | null): Serving[] {
  const [main, ...rest] = servings;
  const total = gramsOf(servings);
  if (!main || !amount) return servings;
  if (amount.kind === 'count') return [{ ...main, grams: gramsFor(amount, main.food, main.grams) }, ...rest];
  const scaled = scaleServings(servings, total > 0 ? gramsFor(amount, main.food, total) / total : 1);
  const isWeighed = amount.kind === 'weight' && !amount.isLeft;
  return isWeighed ? scaled.map((serving) => ({ ...serving, isWeighed })) : scaled;
}

const added = ({ food, amount }: Mention) => resize([{ food, grams: food.portions[0].grams }], amount);

/** The servings that a mention speaks of, and what they become. */
function correct(
  mention: Mention,
  open: readonly Serving[],
  meal: readonly Serving[],
): [Serving[], Serving[]] {
  const { food, text, amount } = mention;
  const named = open.find((seen) => seen.food.name === food.name || isNamedBy(seen.food, text));
  if (named) return [[named], resize([named], amount)];
  const described = describedBy(meal, text);
  if (described.length > 1 || (described.length === 1 && !amount))
    return [described, resize(described, amount)];
  const mistaken = mistakenFor(food, open);
  if (!mistaken) return [[], added(mention)];
  const alternatives = [mistaken.food, ...(mistaken.alternatives ?? [])];
  return [[mistaken], resize([{ food, grams: mistaken.grams, alternatives }], amount)];
}

/** Corrects what a model saw by what the user wrote. */
export function applyNote(seen: readonly Serving[], note: Note): Serving[] {
  let meal = withoutExcluded(seen, note);
  let open = meal;
  // Foods that were seen as named go first, so that none of them is taken for a mistake.
  const isSeen = ({ text }: Mention) => Number(meal.some(({ food }) => isNamedBy(food, text)));
  for (const mention of note.mentions
    .filter(({ isExtra }) => !isExtra)
    .sort((a, b) => isSeen(b) - isSeen(a))) {
    const [before, after] = correct(mention, open, meal);
    open = open.filter((serving) => !before.includes(serving));
    meal = [
      ...meal.map((serving) => after[before.indexOf(serving)] ?? serving),
      ...after.slice(before.length),
    ];
  }
  return [
    ...note.whole.reduce(resize, meal),
    ...note.mentions.filter(({ isExtra }) => isExtra).flatMap(added),
  ];
}
