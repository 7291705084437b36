import { stemsOf, type Food, type FoodGroup } from '@health-trends/core/foods';
import { gramsOf, scaleServings, type Serving } from '../serving';
import { gramsFor, type Amount } from './amount';
import type { Mention, Note } from './parseNote';

/** A meal seldom has two foods from one of these, so a named one corrects the one that was seen. */
const SINGLE_GROUPS: readonly FoodGroup[] = ['main', 'soup', 'salad', 'protein', 'dessert'];

/** Whether the words name this food: "rice" names brown rice, but "cheese" does not name cheese pizza. */
function isNamedBy(food: Food, text: string): boolean {
  const said = stemsOf(text);
  return [food.name, ...food.aliases].some((label) => {
    const stems = stemsOf(label);
    const isWhole = stems.length === said.length;
    const endsAlike = stems.at(-1) === said.at(-1) && !/ (and|with|on) /.test(label);
    return (isWhole || endsAlike) && said.every((stem) => stems.includes(stem));
  });
}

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

/** The serving that a mention speaks of, under the name that it should have. */
function subjectOf(mention: Mention, open: readonly Serving[]): { seen: Serving; food: Food } | null {
  const named = open.find(({ food }) => food.name === mention.food.name || isNamedBy(food, mention.text));
  if (named) return { seen: named, food: named.food };
  const { group, name } = mention.food;
  const mistaken =
    open.find(({ alternatives }) => alternatives?.some((food) => food.name === name)) ??
    open.find(({ food }) => food.group === group && SINGLE_GROUPS.includes(group));
  return mistaken ? { seen: mistaken, food: mention.food } : null;
}

/** "Chicken" beside a chicken curry describes the curry. */
const isPartOf = (food: Food, text: string) =>
  stemsOf(text).every((stem) => stemsOf(food.name).includes(stem));

function resize(servings: Serving[], amount: Amount): Serving[] {
  const [main, ...rest] = servings;
  if (!main) return servings;
  if (amount.kind === 'count') return [{ ...main, grams: gramsFor(amount, main.food, main.grams) }, ...rest];
  const total = gramsOf(servings);
  return total > 0 ? scaleServings(servings, gramsFor(amount, main.food, total) / total) : servings;
}

/** Corrects what a model saw by what the user wrote. */
export function applyNote(seen: readonly Serving[], note: Note): Serving[] {
  const meal = withoutExcluded(seen, note);
  const open = new Set(meal);
  const extras: Serving[] = [];
  // Foods that were seen as named go first, so that none of them is taken for a mistake.
  const isSeen = ({ text }: Mention) => Number(meal.some(({ food }) => isNamedBy(food, text)));
  for (const mention of [...note.mentions].sort((a, b) => isSeen(b) - isSeen(a))) {
    const { food, amount, isExtra, text } = mention;
    const subject = isExtra ? null : subjectOf(mention, [...open]);
    if (subject) {
      const others = subject.seen.alternatives ?? [];
      open.delete(subject.seen);
      meal[meal.indexOf(subject.seen)] = {
        food: subject.food,
        grams: gramsFor(amount, subject.food, subject.seen.grams),
        alternatives: subject.food === subject.seen.food ? others : [subject.seen.food, ...others],
      };
    } else if (isExtra || amount || !meal.some((serving) => isPartOf(serving.food, text))) {
      (isExtra ? extras : meal).push({ food, grams: gramsFor(amount, food, food.portions[0].grams) });
    }
  }
  return [...note.whole.reduce(resize, meal), ...extras];
}
