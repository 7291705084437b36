import { screen } from '@testing-library/react-native';
import { button, logSalmon, meals, open, type } from '../testing/meals';
import { expectText, tap } from '../testing/phone';

jest.setTimeout(60_000);

async function search(text: string) {
  await tap('Add a meal');
  await type('Search foods', text);
}

test('one line logs a meal, in the units that were said, and what it could not place is shown', async () => {
  await open();
  await search('2 eggs, 200 ml oat milk and zzyzx');
  expectText('Not understood: “zzyzx”');
  await tap(/^Add 2 foods/);
  expectText('Not added: “zzyzx”');
  expect(screen.getByLabelText(/^Amount of .*egg/i)).toHaveDisplayValue('2');
  await tap(/^More .*egg/i);
  await type(/^Amount of Oat milk/, '1 1/2 cups');
  await tap(/^Save/);
  expect(meals()[0]?.items).toMatchObject([
    { foodId: expect.any(String), measure: { count: 3 } },
    { foodId: expect.any(String), measure: { count: 1.5, unit: 'cup' } },
  ]);
});

test('a food from its label comes first in search, and changing or deleting it leaves past meals alone', async () => {
  const phone = await open();
  await search('Banana');
  await tap(/^New food from its label/);
  await type('Food name', 'Banana skyr');
  await type('One serving (optional)', '150');
  await type('Calories', '335');
  await tap('Type energy in kJ');
  await type('Protein', '9,5');
  await tap('Save food');
  expect(screen.getAllByRole('button', { name: /\skcal$/ })[0]).toHaveAccessibleName(
    /^Banana skyr, 1\sserving, 150\sg, 120/,
  );
  await tap(/^Banana skyr, /);
  await tap(/^Save/);

  await phone.restart();
  await tap('Log');
  await tap('My foods');
  await tap('Banana skyr');
  await type('Calories', '100');
  await tap('Save food');
  expectText(/150\skcal$/);
  await tap('Banana skyr');
  await tap('Delete food');
  expectText('Nothing here yet');
  await tap('Undo');
  expectText(/150\skcal$/);
  expect(meals()).toMatchObject([{ totalKcal: 120, protein: 14.3 }]);
});

test('a food typed into a meal can be found again, and counted in servings', async () => {
  await open();
  await search('Zorbo pie');
  await tap(/^Enter by hand/);
  await type('Calories', '420');
  await tap(/^Save/);
  await search('zorbo');
  expectText('My foods');
  await tap(/^Zorbo pie, 1\sserving/);
  await tap('More Zorbo pie');
  expect(button('Save · 630 kcal')).toBeOnTheScreen();
});

test('a recipe is logged by the serving or by its cooked weight', async () => {
  await open();
  await tap('My foods');
  await tap('New recipe');
  await tap(/^Enter by hand/);
  await type('Food name', 'Lentils');
  await type('Calories', '1200');
  await type('Name', 'Nani dal');
  await tap('Save recipe');
  expectText('Give the servings, the cooked weight, or both');
  await type('Servings', '4');
  await type('Cooked weight', '1600');
  await tap('Save recipe');
  await tap('Close');
  await search('nani');
  await tap(/^Nani dal, Recipe, 1\sserving, 400\sg, 300/);
  await tap(/^Unit of Nani dal/);
  await tap('Measure Nani dal in g');
  await type('Grams of Nani dal', '100');
  expect(button('Save · 75 kcal')).toBeOnTheScreen();
});

test('a favourite meal outlasts its entry, and comes apart into its foods', async () => {
  const phone = await open();
  await logSalmon(phone);
  for (const action of ['Add to favourites', 'Delete']) {
    await tap('More for Salmon with rice');
    await phone.answer(action);
  }
  await search('salmon');
  await tap(/^Salmon with rice, Favourite, 2 foods/);
  await tap(/^Save/);
  expect(meals()).toMatchObject([
    { name: 'Salmon with rice', items: [{ name: 'Salmon' }, { name: 'White rice' }] },
  ]);
});
