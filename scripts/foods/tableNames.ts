import { MAX_NAME_LENGTH } from '../../core/src/model';

type Rewrite = [pattern: RegExp, replacement: string];

const rewritten = (text: string, rewrites: Rewrite[]) =>
  rewrites
    .reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
    .replace(/\s+/g, ' ')
    .replace(/ ?,[ ,]*/g, ', ')
    .replace(/^[, ]+|[, ]+$/g, '');

/** Survey and trade wording that tells a reader nothing, or that search would misread. */
const JARGON: Rewrite[] = [
  [/;/g, ','],
  [/\b(NFS|NS as to [^,]*)/g, ''],
  [/,? (from|made from) (raw|fresh)\b/g, ''],
  [/\bfrom dried\b/g, 'cooked'],
  [
    /(vegetables?),? including carr\w+, broccoli,? and\/or dark.green leafy/g,
    '$1 (carrots, broccoli or greens)',
  ],
  [
    /(vegetables?),? excluding carr\w+, broccoli,? and dark.green leafy/g,
    '$1 (no carrots or broccoli or greens)',
  ],
  [
    /\b(broilers? or fryers|variety meats and by-products|all grades|all classes|imported|domestic|mixed species)\b/g,
    '',
  ],
  [
    /\b(separable|commercially prepared|year round average|composite of trimmed retail cuts|mature seeds)\b/g,
    '',
  ],
  [/^(Pork|Lamb, Australian,) ?,? fresh\b/, '$1'],
  [/\b([A-Z]{4,}), \1/g, '$1'],
  [/^Cereals ready-to-eat/, 'Cereal'],
  [/, for use (on a sandwich|with vegetables)/, ', as a topping'],
  [/\bon (white|wheat)(?=,|$)/, 'on $1 bread'],
  [/^Pork, cured, (ham|bacon)\b/, '$1, cured'],
  [/^Babyfood/, 'Baby food'],
  [/\bcooked, (boiled|braised|roasted|grilled|broiled|baked|fried|pan-fried|simmered|stewed|steamed)/g, '$1'],
  [/\b(in unsalted water|flesh only)\b/g, ''],
];

/** A description without its jargon. Search reads this. */
export const plainDescription = (description: string): string => rewritten(description, JARGON);

const SHORTER: Rewrite[] = [
  [
    /^(Beverages|Alcoholic beverages?|Snacks|Candies|Crustaceans|Mollusks|Spices|Game meat|Leavening agents), /i,
    '',
  ],
  [/, (un)?(fortified|enriched)\b(?! )/g, ''],
  [/\b(MARS SNACKFOOD US|M&M MARS), /g, ''],
  [/trimmed to ([\d/]+) ?" ?fat/g, '$1" trim'],
  [/, (drained, )?without salt\b/g, ''],
  [/ \((includes|may contain)[^)]*\)/gi, ''],
  [/\bready-to-(eat|serve|drink)\b/g, ''],
];

/** Words that the name must keep, since the figures depend on them. */
export const STATE_WORDS =
  /\b(raw|dry|dried|dehydrated|(un)?cooked|(un)?prepared|boiled|roast(ed)?|baked|fried|grilled|broiled|braised|stewed|steamed|poached|smoked|canned|rotisserie|sauteed|pickled|powder|concentrate|condensed)\b/i;

export const segmentsOf = (text: string) => text.split(/, (?![^(]*\))/);

function shortened(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  const bare = name.replace(/ \([^)]*\)(?!.*\()/, '');
  if (bare !== name) return shortened(bare);
  const segments = segmentsOf(name);
  const spare = segments.findLastIndex((segment, at) => at > 1 && !STATE_WORDS.test(segment));
  if (spare > 0) return shortened(segments.filter((_, at) => at !== spare).join(', '));
  const state = segments.length > 1 ? STATE_WORDS.exec(segments.at(-1) ?? '')?.[0] : undefined;
  const ending = state ? `..., ${state}` : '...';
  return name.slice(0, MAX_NAME_LENGTH - ending.length + 1).replace(/[, ]+\S*$/, '') + ending;
}

const INITIALS = /^(USDA|KFC|BBQ|UHT|ABV|DHA|ARA|USA|TLC)$/;
const calmed = (word: string) => (INITIALS.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase());

/** A name that fits an item, with brands in ordinary case. The full description stays in the food's source. */
export function nameOf(description: string): string {
  const name = rewritten(plainDescription(description), SHORTER).replace(/[A-Z][A-Z']{2,}/g, calmed);
  return shortened(name.charAt(0).toUpperCase() + name.slice(1));
}
