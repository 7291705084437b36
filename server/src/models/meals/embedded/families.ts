// Model-labelled from general knowledge. Only variants whose own names leave out the family are listed.
const FAMILIES = {
  Sushi: ['california-roll', 'salmon-roll', 'tuna-roll', 'vegetable-roll', 'nigiri'],
  Hamburger: ['cheeseburger', 'double-cheeseburger', 'bacon-cheeseburger', 'turkey-burger', 'sliders'],
  'Chicken curry': ['butter-chicken', 'chicken-tikka-masala', 'chicken-korma'],
  Dumplings: ['gyoza', 'shumai', 'pelmeni', 'pierogi'],
  'Ice cream': ['gelato', 'sorbet'],
  Steak: ['filet-mignon'],
  Ribs: ['short-ribs'],
  'Spring rolls': ['egg-rolls', 'summer-rolls'],
  'Chocolate cake': ['lava-cake', 'black-forest-cake'],
  Donuts: ['jelly-donut'],
  Coffee: ['espresso', 'latte', 'oat-latte', 'cappuccino', 'mocha'],
  Beer: ['ipa'],
};

/** By food ID: the everyday name that is still right when the model has picked the wrong variant. */
export const FAMILY_NAMES: ReadonlyMap<string, string> = new Map(
  Object.entries(FAMILIES).flatMap(([family, foods]) =>
    foods.map((food) => [`plain:${food}`, family] as const),
  ),
);
