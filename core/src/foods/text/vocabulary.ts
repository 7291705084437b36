import { stemMap, stemSet } from '../words/stem';

/** Words of a sentence about eating that say nothing of the food. */
export const NARRATIVE = stemSet(
  [
    'i im ive id ill we were weve you he she they me my myself our us your his her their it this these those there thisis',
    'am is are was be been being have has had having will would do did does got get getting go going went',
    'eat ate eaten eating drink drank drunk drinking consume consumed consuming enjoy enjoyed enjoying savor savoring savouring',
    'take took taken taking grab grabbed make made making prepare preparing cook cooking use used ordered ordering bought',
    'finish finished try tried trying snacked snacking sip sipping munching indulging feeding served add adding log logged please',
    'possess want like love chose choice decided plan planning comes started ready placed put poured shared treat received opted picked selected decide ideal perfect pure',
    'today tonight yesterday morning afternoon evening night noon now currently later earlier usual usually again',
    'about around roughly approx approximately maybe probably nearly almost only just exactly really very quite so too well',
    'some any all each per total totaling totalling size sized amount worth weigh weighs weighed weighing measure measuring measured across diameter length top yielding equal',
    'instead the of at as by to up out off over into onto some lot bit full filled variety kind type assorted various',
    'friend family mum mom dad wife husband partner colleague home work office cafe canteen deal',
    'meal dish lunch brunch supper delicious tasty yummy nice lovely good great hearty refreshing healthy simple quick warm what commercially included favorite favourite',
  ].join(' '),
);

/** Words that leave a food's figures as they are, unless a name holds them. */
export const DESCRIBING = stemSet(
  [
    'breakfast dinner snack dessert side homemade leftovers organic fresh freshly ripe plain natural classic original ordinary normal',
    'chopped diced sliced grated shredded cubed crumbled crushed melted cut hot cold chilled iced prepared whole added spread level',
    'juicy creamy crusty fluffy tangy zesty flavorful succulent fragrant',
    'baby boneless extravirgin style takeaway restaurant store shop brand own nfs food beverage',
  ].join(' '),
);

/** How a clause hangs on the one before it. */
export type Join = 'none' | 'list' | 'with' | 'inside' | 'madeOf' | 'plus' | 'stop';

const joins = (list: string, join: Join) => Object.fromEntries(list.split(' ').map((word) => [word, join]));

export const JOINS = stemMap<Join>({
  ...joins(', and & n or nor but', 'list'),
  ...joins('with w on', 'with'),
  ...joins('in from for that which while during as', 'inside'),
  ...joins('containing using meantfor (', 'madeOf'),
  ...joins('plus +', 'plus'),
  ...joins(') ; . ! ? \n', 'stop'),
});

export const MORE = stemSet('more another extra additional');
/** After these, an amount is what was not eaten. */
export const LEAVING = stemSet('left minus didnt less fewer');
export const RULING_OUT = stemSet(
  'no not without w/o except insteadof skip skipped hold remove didnt left minus isnt wasnt',
);
/** The share that was eaten, where the user said that some was left. */
export const SHARES_EATEN = stemMap({ leftsome: 0.7, leftmost: 0.25 });
export const NUTRIENT_WORDS = stemSet('protein carb carbohydrate fat fiber fibre');
export const ENERGY_UNITS = stemSet('kcal cal cals calorie kj');
