import type { Food } from '@health-trends/core/foods';
import { list } from './list';

// Model-labelled from general knowledge, with no photos. A prior settles close calls in favour of the
// commoner food or the plainer name: "Ice cream" over "Gelato".

const EVERYDAY = list(`
  Boiled egg, Chicken breast, Grilled chicken, Chicken thigh, Roast chicken, Grilled salmon, Steak, Bacon, Ham,
  Sausage, Pork, Beef, White fish, Tuna, Shrimp, Egg whites, Tofu, Black beans, Chickpeas, Apple, Banana, Orange,
  Strawberries, Blueberries, Grapes, Avocado, Berries, Pear, Watermelon, Cantaloupe, Honeydew melon, Pineapple,
  Tomato, Broccoli, Carrot, Cucumber, Potatoes, Sweet potato, Mixed greens, Spinach, Cherry tomatoes,
  Bell pepper, Mushrooms, Cauliflower, Green beans, Peas, Corn, Corn on the cob, Brussels sprouts, Asparagus,
  Zucchini, Squash, Olives, Yogurt, Cheese, White rice, Brown rice, Pasta, Noodles, Roasted potatoes,
  Mashed potatoes, Quinoa, White bread, Whole wheat bread, Toast, Bread roll, Bagel, Croissant, Scrambled eggs,
  Fried egg, Oatmeal, Cereal, Avocado toast, Cheese pizza, Pepperoni pizza, Cheeseburger, Turkey sandwich,
  Fried chicken, Meatballs, Chili con carne, Beef stew, Pasta with tomato sauce, Chow mein, Chicken stir-fry,
  Beef stir-fry, Vegetable soup, Chicken noodle soup, Tomato soup, Lentil soup, Garden salad, Coffee, Latte, Tea,
  Orange juice, Smoothie, Beer, Red wine, Almonds, Mixed nuts, Potato chips, Chocolate chip cookie, Brownie, Muffin`);

/** The dishes that diners photograph most, after the classes of Food-101 (Bossard et al., 2014). */
const MUCH_PHOTOGRAPHED = list(`
  Apple pie, Baby back ribs, Baklava, Beef carpaccio, Beef tartare, Beet salad, Beignets, Bibimbap, Bread pudding,
  Breakfast burrito, Bruschetta, Caesar salad, Cannoli, Caprese salad, Carrot cake, Ceviche, Cheese plate,
  Cheesecake, Chicken curry, Chicken quesadilla, Chicken wings, Chocolate cake, Chocolate mousse, Churros,
  Clam chowder, Club sandwich, Crab cakes, Creme brulee, Croque madame, Cupcakes, Deviled eggs, Donuts, Dumplings,
  Edamame, Eggs Benedict, Escargots, Falafel, Filet mignon, Fish and chips, Foie gras, French fries,
  French onion soup, French toast, Fried calamari, Fried rice, Frozen yogurt, Garlic bread, Gnocchi, Greek salad,
  Grilled cheese sandwich, Guacamole, Gyoza, Hamburger, Hot and sour soup, Hot dog, Huevos rancheros, Hummus,
  Ice cream, Lasagna, Lobster bisque, Lobster roll sandwich, Macaroni and cheese, Macarons, Miso soup, Mussels,
  Nachos, Omelette, Onion rings, Oysters, Pad Thai, Paella, Pancakes, Panna cotta, Peking duck, Pho, Pork chop,
  Poutine, Prime rib, Pulled pork sandwich, Ramen, Ravioli, Red velvet cake, Risotto, Samosa, Sashimi, Scallops,
  Seaweed salad, Shrimp and grits, Spaghetti bolognese, Spaghetti carbonara, Spring rolls, Strawberry shortcake,
  Sushi, Tacos, Takoyaki, Tiramisu, Tuna tartare, Waffles`);

/** Mostly met inside other foods, or names that the model also reads as something else. */
const SELDOM_ALONE = list(
  `Half and half, Cream, Egg yolk, Garlic, Broth, Spam, Dates, Water, Deep-dish pizza`,
);

/** Whole plates under one name. Their parts are easier to size, and for the user to correct. */
const COMBINATIONS = list(`
  Chicken and rice, Chicken curry with rice, Rice and beans, Roast dinner, Bento box, Bacon and eggs, Grain bowl,
  Thali, Steak frites, Biscuits and gravy, Mixed vegetables`);

/** In natural-log odds, by food name. */
export const NAME_PRIORS = new Map([
  ...[...EVERYDAY, ...MUCH_PHOTOGRAPHED].map((name) => [name, 1.5] as const),
  ...[...SELDOM_ALONE, ...COMBINATIONS].map((name) => [name, -2] as const),
]);

export const priorOf = ({ name, group }: Food): number =>
  NAME_PRIORS.get(name) ?? (group === 'condiment' ? -2 : 0);
