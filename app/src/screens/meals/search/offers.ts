import { itemOf, type Catalogue, type Food } from '@health-trends/core/foods';
import {
  eatenMatches,
  ownCountOf,
  ownItemsOf,
  readTypedLine,
  usualItemOf,
  usualOf,
  type EatenFood,
  type OwnFood,
  type TypedLine,
} from '@health-trends/core/meals';
import type { FoodItem } from '@health-trends/core/model';
import { OWN_KIND_NAMES } from '@/format/meals';
import { isOwnFoodId } from '@/stores/ownFoods.store';
import type { Offer } from './FoodRow';

const MOST = { own: 5, eaten: 10, eatenMatches: 3, found: 12 };

/** What the search offers someone who has logged nothing yet. */
const COMMON_FOODS = [
  'banana',
  'oatmeal-with-milk',
  'boiled-egg',
  'toast',
  'latte',
  'chicken-breast',
  'white-rice',
  'garden-salad',
];

export interface Sources {
  catalogue: Catalogue | null;
  ownFoods: readonly OwnFood[];
  eaten: readonly EatenFood[];
}

export interface Offers {
  /** What a sentence was read as. */
  line?: TypedLine;
  sections: { heading: string; offers: Offer[] }[];
}

export function offerOf(item: FoodItem, catalogue: Catalogue | null): Offer {
  const isEstimate = item.foodId && catalogue?.byId(item.foodId)?.source.kind === 'recipe';
  return { name: item.name, items: [item], remark: isEstimate ? 'Estimate' : undefined };
}

export const ownOffer = (own: OwnFood, grams = 0): Offer => ({
  name: own.name,
  items: ownItemsOf(own, grams > 0 && own.kind !== 'meal' && usualOf(own).grams ? ownCountOf(own, grams) : 1),
  remark: own.kind === 'food' ? undefined : OWN_KIND_NAMES[own.kind],
});

const withOffers = (sections: Offers['sections']) => sections.filter(({ offers }) => offers.length > 0);

/** Before anything is typed. */
export function firstOffers({ catalogue, ownFoods, eaten }: Sources): Offers {
  const newest = [...ownFoods].sort((a, b) => b.updatedAt - a.updatedAt).slice(0, MOST.own);
  const lately = eaten.filter(({ item }) => !isOwnFoodId(item.foodId)).slice(0, MOST.eaten);
  const common =
    lately.length > 0 ? [] : COMMON_FOODS.flatMap((name) => catalogue?.byId(`plain:${name}`) ?? []);
  return {
    sections: withOffers([
      { heading: 'My foods', offers: newest.map((own) => ownOffer(own)) },
      { heading: 'Eaten lately', offers: lately.map(({ item }) => offerOf(item, catalogue)) },
      { heading: 'Common foods', offers: common.map((food) => offerOf(usualItemOf(food), catalogue)) },
    ]),
  };
}

/** `grams` is the weight of the food that is being replaced, or 0 for usual amounts. */
export function searchOffers({ catalogue, ownFoods, eaten }: Sources, query: string, grams: number): Offers {
  const found = catalogue?.search(query, MOST.found) ?? [];
  const mine = found.flatMap(({ id }) => ownFoods.find((own) => own.id === id) ?? []);
  const earlier = eatenMatches(eaten, query)
    .filter(({ name }) => !mine.some((own) => own.name === name))
    .slice(0, MOST.eatenMatches);
  const tableOffer = (food: Food) => offerOf(grams > 0 ? itemOf(food, grams) : usualItemOf(food), catalogue);
  return {
    sections: withOffers([
      { heading: 'My foods', offers: mine.map((own) => ownOffer(own, grams)) },
      { heading: 'Eaten lately', offers: earlier.map((item) => offerOf(item, catalogue)) },
      { heading: 'Foods', offers: found.filter(({ source }) => source.kind !== 'own').map(tableOffer) },
    ]),
  };
}

/** One field serves both: a name is searched for, and anything more is read as a line of foods. */
export function typedOffers(sources: Sources, text: string): Offers {
  const { catalogue, ownFoods } = sources;
  const line = catalogue && readTypedLine(catalogue, ownFoods, text);
  if (line?.hasAmount) return { line, sections: [] };
  const { sections } = searchOffers(sources, text, 0);
  // "Fish and chips" may be two foods or one.
  const isLine = line && line.items.length > (sections.length > 0 ? 1 : 0);
  return { line: isLine ? line : undefined, sections };
}
