import { openCatalogue, type Catalogue, type Food } from '../../core/src/foods';
import type { Row } from '../../core/src/foods/tables/foodRow';
import { ROLE, type LabelWord } from '../../core/src/foods/tables/labels';
import { writeTables } from '../../core/src/foods/tables/shelf';
import { stem } from '../../core/src/foods/words/stem';
import { SYNONYMS } from '../../core/src/foods/words/synonyms';
import { readPlainFoods } from './plainFoods';
import type { Entry } from './sourceTables';
import { tableFood } from './tableFoods';
import { plainLabels, tableLabels } from './tableLabels';

/** What a food costs before any word is weighed. Each step down in how often it is eaten adds a little. */
const PRIOR = { plain: 0, fndds: 1.3, sr28: 2.6, cofid: 2.5, unranked: 1, perLogRank: 0.1, general: -0.4 };
const PLAIN = { rarityShare: 0.4, perPlace: 0.004, lastPlace: 40 };
const ALIAS_COST = { plain: 0.1, table: 0.8 };

interface Listed {
  food: Food;
  prior: number;
  aliasCost: number;
  labels: LabelWord[][];
}

const rarityOf = (rank: number | undefined) => (rank ? PRIOR.perLogRank * Math.log(rank) : PRIOR.unranked);

function listPlain(entries: readonly Entry[]): Listed[] {
  const ranks = new Map(entries.map(({ code, rank }) => [code, rank]));
  return readPlainFoods(entries).map((food, at, foods) => {
    const rarity = rarityOf(food.source.kind === 'table' ? ranks.get(food.source.code) : undefined);
    // Everyday foods stand near the top of their file.
    const place = Math.min(PLAIN.lastPlace, at - foods.findIndex(({ group }) => group === food.group));
    const prior = PRIOR.plain + PLAIN.rarityShare * rarity + PLAIN.perPlace * place;
    return { food, prior, aliasCost: ALIAS_COST.plain, labels: plainLabels(food) };
  });
}

function listTables(entries: readonly Entry[]): Listed[] {
  const foods = entries.map((entry) => ({ entry, food: tableFood(entry) }));
  const labels = tableLabels(foods);
  return foods.map(({ food, entry: { table, rank, description } }, at) => ({
    food,
    prior:
      PRIOR[table] +
      (table === 'fndds' ? rarityOf(rank) : 0) +
      (/NFS$|average$/.test(description) ? PRIOR.general : 0),
    aliasCost: ALIAS_COST.table,
    labels: labels[at] ?? [],
  }));
}

const SPELLINGS = new Map(
  Object.entries(SYNONYMS).flatMap(([term, others]) =>
    others
      .split(',')
      .filter((other) => /^[a-z]+$/.test(other) && /^[a-z]+$/.test(term))
      .map((other) => [stem(other), stem(term)] as const),
  ),
);

const rowOf = ({ food, labels: [words = []] }: Listed): Row => ({
  food,
  kind: words.find(({ role }) => role === ROLE.noun)?.term ?? '',
});

function write(plain: Listed[], others: Listed[]): string {
  const listed = [...plain, ...others];
  const labels = listed.flatMap(({ labels: named, prior, aliasCost }, row) =>
    named.map((words, at) => ({ row, words, prior: prior + (at > 0 ? aliasCost : 0) })),
  );
  return writeTables({ rows: listed.map(rowOf), labels, plainRows: plain.length, spellings: SPELLINGS });
}

const LIKE = { kcalRatio: 1.6, kcalFloor: 40, sought: 8 };

/** CoFID has no portions. A food takes those of the nearest food of its kind and richness, and never its figures. */
function withPortions(listed: Listed, lenders: Catalogue): Listed {
  const {
    food,
    labels: [words = []],
  } = listed;
  const query = words.map(({ term, role }) => ({
    term,
    isOptional: role < ROLE.naming,
    isNoun: role === ROLE.noun,
  }));
  const nouns = query.reduce((bits, { isNoun }, at) => bits | (Number(isNoun) << at), 0);
  const richness = ({ per100g }: Food) => Math.log(per100g.kcal + LIKE.kcalFloor);
  const like = lenders
    .rank(query, LIKE.sought)
    .hits.find(
      (hit) =>
        hit.noun &&
        hit.named & nouns &&
        Math.abs(richness(hit.food) - richness(food)) < Math.log(LIKE.kcalRatio),
    );
  if (!like) return listed;
  const [usual, ...others] = like.food.portions;
  return {
    ...listed,
    food: { ...food, group: like.food.group, portions: [usual, ...others.slice(0, LIKE.sought)] },
  };
}

/** The text of `foods.txt`. */
export function buildTables(entries: readonly Entry[]): string {
  const plain = listPlain(entries);
  const tables = listTables(entries);
  const isBritish = ({ food }: Listed) => food.id.startsWith('cofid');
  const lenders = openCatalogue(
    write(
      plain,
      tables.filter((listed) => !isBritish(listed)),
    ),
  );
  return write(
    plain,
    tables.map((listed) => (isBritish(listed) ? withPortions(listed, lenders) : listed)),
  );
}
