import { NUTRIENTS, type FoodItem, type Nutrition } from '../../model';
import { portionUnitsOf } from '../amounts/units';
import type { Catalogue, Food } from '../food.types';
import { withoutState } from '../itemOf';
import { STATES } from '../words/states';
import { nounOf, stemsOf, wordsOf } from '../words/words';

/** An item of the estimate, as a note finds it. */
export interface Seen {
  item: FoodItem & { alternatives?: readonly FoodItem[] | undefined };
  /** Its catalogue food with the item's own name and figures, or a food made up from the item. */
  food: Food;
}

export function foodOf(catalogue: Catalogue, item: FoodItem): Food {
  const known = item.foodId ? catalogue.byId(item.foodId) : catalogue.match(withoutState(item.name));
  const per100g: Nutrition = { kcal: 0, protein: 0, carbs: 0, fat: 0 };
  NUTRIENTS.forEach(
    (key) => (per100g[key] = item.grams > 0 ? (100 * item[key]) / item.grams : (known?.per100g[key] ?? 0)),
  );
  return {
    id: item.foodId ?? '',
    name: item.name,
    aliases: known ? [known.name, ...known.aliases] : [],
    group: known?.group ?? 'main',
    per100g,
    portions: known?.portions ?? [{ label: '1 serving', grams: item.grams }],
    source: known?.source ?? { kind: 'own' },
  };
}

const BURGER = /^(cheese|ham|beef)burger$/;

const kindOfTerm = (term: string) => (BURGER.test(term) ? 'burger' : term);

interface Name {
  terms: string[];
  /** None for "fish and chips", which is neither. */
  noun: string | undefined;
}

const namesOf = (food: Food): Name[] =>
  [withoutState(food.name), ...food.aliases].map((name) => ({
    terms: stemsOf(name).filter((term) => !STATES.includes(term)),
    noun: / and /.test(name) ? undefined : nounOf(wordsOf(name))?.term,
  }));

/** Cream is not ice cream, though chicken may be fried chicken. */
const mayStandFor = (said: Food | undefined, seen: Food) =>
  !said || said.group === seen.group || !['dairy', 'condiment', 'drink'].includes(said.group);

/** Whether words name this very food: "rice" names brown rice, but "cheese" does not name cheese pizza. */
export function isNamedBy(seen: Food, terms: readonly string[], said?: Food): boolean {
  const last = terms[terms.length - 1];
  if (said?.id === seen.id) return true;
  return (
    last !== undefined &&
    mayStandFor(said, seen) &&
    namesOf(seen).some(
      (name) =>
        (name.terms.length === terms.length || name.noun === last || kindOfTerm(name.noun ?? '') === last) &&
        terms.every((term) => name.terms.includes(term) || name.terms.map(kindOfTerm).includes(term)),
    )
  );
}

/** "Brown rice" for rice, "diet coke" for cola: all of a name of the seen food, and more. */
export function isMoreExact(seen: Food, terms: readonly string[], said: Food): boolean {
  const last = terms[terms.length - 1];
  return (
    said.group === seen.group &&
    namesOf(seen).some((name) => name.noun === last && name.terms.every((term) => terms.includes(term)))
  );
}

/** A food's own noun, the heading that its table files it under, and what it is counted in: a latte is a coffee, and a Big Mac a burger. */
function kindsOf(food: Food): string[] {
  const heading =
    food.source.kind === 'table' && food.group === 'drink'
      ? nounOf(wordsOf(food.source.description))?.term
      : undefined;
  const [portion] = portionUnitsOf(food);
  const form = food.group === 'main' && !portion?.measure ? portion?.terms[0] : undefined;
  return [namesOf(food)[0]?.noun, heading, form].flatMap((term) => (term ? kindOfTerm(term) : []));
}

/** Another food of the same kind, or one that the estimate itself offered in its place. */
export function isSameKind({ food, item }: Seen, said: Food): boolean {
  const wasOffered = item.alternatives?.some(({ foodId }) => foodId === said.id) ?? false;
  return (
    said.group === food.group && (wasOffered || kindsOf(food).some((kind) => kindsOf(said).includes(kind)))
  );
}

export const namedTermsOf = (food: Food): string[] => namesOf(food).flatMap(({ terms }) => terms);

/** The items whose names together hold all the words: "chicken and rice", or "chicken" for a chicken curry. */
export function describedBy(meal: readonly Seen[], terms: readonly string[], said: Food): Seen[] {
  // Coffee is no part of coffee cake that the figures could tell, and cream none of ice cream.
  const holds = ({ food }: Seen, term: string) =>
    said.group !== 'drink' &&
    stemsOf(food.name).includes(term) &&
    (terms.length > 1 || namesOf(food)[0]?.noun !== term);
  const holders = terms.map(
    (term) =>
      meal.find(({ food }) => terms.length > 1 && isNamedBy(food, [term])) ??
      meal.find((seen) => holds(seen, term)),
  );
  return holders.includes(undefined) ? [] : meal.filter((seen) => holders.includes(seen));
}
