import { list } from './list';

/** What a camera roll holds besides meals. Many are near misses: empty crockery, live animals, packaging. */
export const NOT_FOOD_SUBJECTS = list(`
  a person, a selfie, a group of friends, a child, a baby, a wedding, a crowd, a hand, feet, a face, a tattoo,
  a dog, a puppy, a cat, a kitten, a horse, a cow, a pig, a sheep, a rabbit, a hamster, a monkey, a bear,
  a wild animal, a zoo animal, a rodent, a bird, a live hen, a duck on a pond, a bird of prey, a parrot,
  a fish swimming, an aquarium, an angler holding a fish, a coral reef, a sea creature underwater, a jellyfish,
  a live crab on the shore, a live crustacean, a seashell, a live snail, a worm, a snake, a lizard, a turtle,
  a frog, an insect, a beetle, a butterfly, a spider, a flower, a bouquet, a house plant, a flower pot, a tree,
  leaves, a garden, a forest, a wild fungus in the woods, a field, hay, a mountain, a beach, the sea, a lake,
  a sunset, the sky, snow, rocks, sand, a fire, fireworks, a street, a city, a building, a house, a church,
  a monument, a bridge, a tower, a fence, a wall, a roof, a door, a window, a shop front, shop shelves,
  a restaurant interior, a kitchen, a living room, a bedroom, a bathroom, a toilet, an office, a gym, a stadium,
  a concert, a playground, a car, a truck, a bus, a train, a bicycle, a motorcycle, a boat, an aircraft,
  a tractor, a wheel, an engine, a machine, a tool, screws and nails, a rope, a chain, a weapon, a computer,
  a keyboard, a phone, a television, a camera, a remote control, an electronic device, cables, a loudspeaker,
  a clock, a watch, a measuring instrument, a lamp, a candle, a musical instrument, a ball, sports equipment,
  people playing sport, a toy, a stuffed toy, a balloon, a board game, a puzzle, furniture, a chair, a sofa,
  a desk, an empty table, a bed, a pillow, a curtain, a carpet, a towel, fabric, knitting, clothes, a dress,
  a jacket, a hat, a mask, a helmet, shoes, socks, a bag, a wallet, an umbrella, glasses, jewellery, keys,
  coins, cosmetics, a bottle of lotion, soap, a brush, pills, medical equipment, cleaning products,
  a rubbish bin, a bucket, a barrel, a basket, a cardboard box, a gift, paper towels, a vase, pottery,
  an ornament, a statue, a painting, a drawing, a cartoon, a logo, a sign, a poster, a map, a book, a pen,
  stationery, a document, a receipt, a printed menu, a nutrition label, handwriting, a screenshot, a web page,
  a chart, an empty plate, an empty bowl, an empty cup, an empty glass, an empty tray, an empty pan,
  a cooking pot, a teapot, cutlery, a kitchen utensil, a kitchen appliance, an oven, a refrigerator,
  tableware, dirty dishes, a pattern, a blank image, a black image, a blurry image, random noise, the floor,
  a terrier, a spaniel, a retriever, a hound, a bulldog, a poodle, a sheepdog, a husky, a small fluffy dog,
  a wolf, a fox, a lion, a leopard, an elephant, a deer, a goat, a camel, a zebra, an ape, a squirrel, an otter,
  a hedgehog, a seal, a whale, a shark, a stingray, an eel, a goldfish, a starfish, a sea urchin, a sea anemone,
  a slug, a salamander, a crocodile, a scorpion, a bee, an ant, a grasshopper, a caterpillar, a dragonfly,
  a songbird, a wading bird, a game bird in the wild, a swan, a penguin, a nest, a fossil, a toadstool, an acorn,
  a pine cone, berries on a bush, a carved pumpkin, a cactus, moss, a log, a cliff, a volcano, a fountain,
  a harbour, a castle, a barn, a greenhouse, a tent, a bench, a staircase, a library, a market stall,
  a vending machine, a slot machine, a petrol pump, a mailbox, a manhole cover, a traffic light, a flag, a cart,
  a pram, a crane, a cannon, a rocket, a parachute, a kayak, a fishing reel, a spool of thread, a sewing machine,
  a washing machine, a vacuum cleaner, a fan, a radiator, a stove, a toaster, a coffee machine, a frying pan,
  a ladle, a wooden spoon, a knife, a sieve, a corkscrew, a salt shaker, a jug, a mug, a water bottle, a bottle cap,
  a dish rack, a sink, a bathtub, a lampshade, a mirror, a cabinet, a padlock, a hammer, a shovel, a broom,
  a compass, a scale, a syringe, laboratory glassware, binoculars, a printer, a radio, a disc, a guitar, a drum,
  a piano, a trumpet, a dumbbell, a racket, a swimsuit, a uniform, a costume, armour, a wig, a necktie, gloves,
  a buckle, a hair clip, lipstick, perfume, a sticking plaster,
  a shopping list, a written recipe, a text message about food, food words typed on a white page,
  a plain colour swatch, a plain brown background, a plain beige background,
  a quilt, a doormat, an envelope, a comic, a bubble`);

/** Catch meals that look like no one food of the catalogue. */
export const MEAL_SUBJECTS = list(`
  food, a meal, a plate of food, a bowl of food, a tray of food, a small piece of food on a plate, leftovers,
  a takeaway meal in a box, a cafeteria lunch, breakfast, dinner at a restaurant, a table full of dishes of food,
  a person eating a meal, a snack, a dessert, a drink, vegetables on a plate, fruit on a plate, meat on a plate,
  a salad, soup and bread`);

/** Ways in which one meal holds more energy than another: size, richness, dishes and pieces. */
export const CONTRASTS = [
  {
    more: list(`a large portion of food, a huge serving, a plate piled high with food, a big meal,
      a generous helping of food, a plate full of food`),
    less: list(`a small portion of food, a tiny serving, a few bites of food, a small meal,
      a small helping of food, a nearly empty plate of food`),
  },
  {
    more: list(`a heavy high calorie meal, a big greasy meal, rich fattening food, fried food,
      creamy cheesy food, unhealthy food`),
    less: list(`a light low calorie meal, a diet meal, lean healthy food, steamed food, plain watery food,
      healthy food`),
  },
  {
    more: list(`a meal with several side dishes, a combo meal, many different foods, a full meal,
      a dinner with several dishes, two servings of food`),
    less: list(
      `a single food item, a snack, one kind of food, a side dish, a single dish, one serving of food`,
    ),
  },
  {
    more: list(`two pieces of food, three pieces of food, several slices, two slices`),
    less: list(`one piece of food, a single piece of food, one slice, a single slice`),
  },
];
