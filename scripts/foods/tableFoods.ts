import type { Food, FoodGroup, FoodTable } from '../../core/src/foods/food.types';
import { MAX_NAME_LENGTH } from '../../core/src/model';
import type { Entry } from './sourceTables';
import { STATE_WORDS, nameOf } from './tableNames';
import { portionsOf } from './tablePortions';

type Rules = [pattern: RegExp, group: FoodGroup][];

const BY_DESCRIPTION: Rules = [
  [/^[^,]*\bsoups?\b/i, 'soup'],
  [
    /^(sauce|gravy|oil|salad dressing|dressing|spices|syrups?|sugars?|butter|margarine|dip)\b|^\w+ (sauce|dressing|oil)(,|$)/i,
    'condiment',
  ],
  [
    /^(beverages|alcoholic|milk|coffee|tea|beer|lager|wine|cider|water)\b(?! cake)|^[\w ]+ (juice|drink)\b/i,
    'drink',
  ],
  [/^[^,]*\bsalad(,|$)/i, 'salad'],
];

/** Each table numbers its foods by kind. */
const BY_CODE: Record<FoodTable, Rules> = {
  fndds: [
    [/^(11[^4]|9[2-5]|64|612|78)/, 'drink'],
    [/^(13|53|915|916)/, 'dessert'],
    [/^1/, 'dairy'],
    [/^(2[0-6]|31|41)/, 'protein'],
    [/^(3|55|57)/, 'breakfast'],
    [/^(4|54|917)/, 'snack'],
    [/^5[0-2]/, 'bread'],
    [/^(56|71)/, 'side'],
    [/^6/, 'fruit'],
    [/^7/, 'vegetable'],
    [/^[89]/, 'condiment'],
  ],
  sr28: [
    [/^01/, 'dairy'],
    [/^0[24]/, 'condiment'],
    [/^(05|07|10|13|15|16|17|23)/, 'protein'],
    [/^08/, 'breakfast'],
    [/^09/, 'fruit'],
    [/^11/, 'vegetable'],
    [/^(12|19|25|28)/, 'snack'],
    [/^14/, 'drink'],
    [/^18/, 'bread'],
    [/^20/, 'side'],
  ],
  cofid: [
    [/^11/, 'side'],
    [/^12/, 'dairy'],
    [/^13/, 'vegetable'],
    [/^14/, 'fruit'],
    [/^1[68]/, 'protein'],
    [/^17/, 'snack'],
  ],
};

const groupBy = (rules: Rules, text: string) => rules.find(([pattern]) => pattern.test(text))?.[1];

/** FNDDS gives foods as eaten, and often leaves unsaid that meat, fish, pulses and grains are cooked. */
const COOKED_IN_FNDDS = /^(2[1-4][0-4]|26[13]|41[13]0|56200|56205)/;
const CURED = /\b(ham|bacon|jerky|corned|anchov|caviar|prosciutto|sandwich)/i;
const COOKED_ENDING = ' (cooked)';

export function tableFood(entry: Entry): Food {
  const { id, table, code, description, per100g } = entry;
  const name = nameOf(description);
  const isCooked =
    table === 'fndds' &&
    COOKED_IN_FNDDS.test(code) &&
    !STATE_WORDS.test(name) &&
    !CURED.test(name) &&
    (name + COOKED_ENDING).length <= MAX_NAME_LENGTH;
  return {
    id,
    name,
    ...(isCooked && { state: 'cooked' }),
    aliases: [],
    group: groupBy(BY_DESCRIPTION, description) ?? groupBy(BY_CODE[table], code) ?? 'main',
    per100g,
    portions: portionsOf(entry),
    source: { kind: 'table', table, code, description },
  };
}
