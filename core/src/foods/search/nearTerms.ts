import { COOKED, COOKING } from '../words/states';
import { stem, stemSet } from '../words/stem';

/** Words that may stand for one another at a cost: a British biscuit is an American cookie. */
const NEAR_TERMS = [
  'biscuit cookie',
  'crisp chip',
  'porridge oatmeal',
  'bun roll bap',
  'burger sandwich',
  'bap sandwich',
  'jam jelly',
  'meatless vegetable',
  'meatless quorn',
  'diet -sugar',
  'light lowfat reducedfat',
  'semiskimmed reducedfat',
].map((list) => list.split(' ').map(stem));

export const nearTermsOf = (term: string): string[] =>
  COOKING.has(term) && term !== 'fried'
    ? [COOKED]
    : NEAR_TERMS.filter((near) => near.includes(term)).flatMap((near) =>
        near.filter((other) => other !== term),
      );

const KINDS = Object.entries({
  vegetable:
    'carrot pumpkin squash zucchini eggplant spinach broccoli cauliflower cabbage mushroom pepper leek okra beet pea kale asparagus parsnip',
  fruit:
    'apple banana orange strawberry raspberry blueberry blackberry berry cherry peach mango pineapple pear plum apricot rhubarb grape lemon',
  fish: 'cod haddock salmon tuna trout mackerel sardine tilapia pollock hake',
  cheese: 'cheddar mozzarella feta brie stilton gouda edam parmesan halloumi',
  meat: 'beef pork lamb ham bacon sausage salami',
}).map((entry) => ({ kind: entry[0], members: stemSet(entry[1]) }));

/** Before a noun, a food may stand for its kind: "pumpkin curry" is a vegetable curry. */
export const kindOf = (term: string): string | undefined =>
  KINDS.find(({ members }) => members.has(term))?.kind;
