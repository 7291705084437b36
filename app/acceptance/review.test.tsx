import { act, fireEvent, screen } from '@testing-library/react-native';
import { SALMON, button, inHealth, logSalmon, meals, open, review, type } from '../testing/meals';
import { expectText, tap } from '../testing/phone';
import { databaseFile } from '../testing/sqlite';

jest.setTimeout(60_000);

const moveTo = (date: Date) =>
  act(async () => fireEvent(screen.getByLabelText('Eaten'), 'valueChange', {}, date));

describe('Review', () => {
  test('halves, swaps and removes in a tap each, renames the meal, and asks before leaving', async () => {
    const phone = await open();
    await review(phone);
    await tap('Halve the meal');
    expect(button('Save · 280 kcal')).toBeOnTheScreen();
    await tap('Swap Salmon for Trout');
    await tap('Remove White rice');
    await tap('Close');
    await phone.answer('Keep editing');
    await tap('Save · 125 kcal');
    expect(meals()).toMatchObject([{ name: 'Trout', items: [{ name: 'Trout', grams: 75 }] }]);
  });

  test('Undo brings back a removed food in its place, with the meal’s name', async () => {
    const phone = await open();
    await review(phone);
    await tap('Remove Salmon');
    await tap('Remove White rice');
    await tap(/^Save/);
    expectText('Not saved yet. Add a food first.');
    await tap('Undo the removal');
    await tap('Undo the removal');
    expect(screen.queryByText(/^Not saved yet/)).toBeNull();
    expect(button('Save · 560 kcal')).toBeOnTheScreen();
    await tap('Close');
    await phone.answer('Discard changes');
    expectText(/^Not logged yet/);

    await tap(/Ready to review/);
    await tap('Remove Salmon');
    await tap('Undo the removal');
    await tap(/^Save/);
    expectText('Meal saved');
    expect(meals()).toMatchObject([
      { name: 'Salmon with rice', totalKcal: 560, items: [{ name: 'Salmon' }, { name: 'White rice' }] },
    ]);
  });

  test('offers a newcomer eight common foods', async () => {
    await open();
    await tap('Add a meal');
    expect(screen.getAllByRole('button', { name: /\d\skcal$/ })).toHaveLength(8);
  });

  test('refuses a bad number beside its field, keeps the rest, and stores 13,37 as 13.37', async () => {
    await open({ units: 'imperial' });
    await tap('Add a meal');
    await tap(/^Enter by hand/);
    expect(screen.queryByRole('alert')).toBeNull();
    await type('Food name', 'Gran’s pie');
    await type('Ounces of Gran’s pie', '4');
    for (const [text, message] of [
      ['', 'Enter a number'],
      ['-5', 'Cannot be negative'],
      ['99999', 'At most 500 g'],
    ] as const) {
      await type('Protein', text);
      await tap(/^Save/);
      expectText(message);
      expectText('Not saved yet. Check Gran’s pie.');
    }
    expect(meals()).toEqual([]);
    await type('Protein', '13,37');
    await tap(/^Save/);
    expect(meals()).toMatchObject([
      { name: 'Gran’s pie', protein: 13.37, items: [{ grams: 113.4, protein: 13.37 }] },
    ]);
  });

  test('moves a meal to another day but not into the future, and switching Health off removes its samples', async () => {
    const phone = await open();
    await logSalmon(phone);
    await tap(/^Salmon with rice, /);
    await moveTo(new Date('2026-05-12T19:00+02:00'));
    expect(await screen.findByText('This time has not come yet')).toBeOnTheScreen();
    await moveTo(new Date('2026-05-11T19:00+02:00'));
    await tap('Also save to Health', 'switch');
    await tap(/^Save/);
    expect(button('Salmon with rice, Dinner · 19:00, 560 kcal, Local')).toBeOnTheScreen();
    expect([meals()[0]?.date, inHealth(phone)]).toEqual(['2026-05-11', []]);
  });

  test('keeps a chosen type whatever the time, and drops a removed food from a saved meal’s name', async () => {
    const phone = await open();
    await review(phone);
    await tap('Dinner', 'radio');
    await moveTo(new Date('2026-05-11T21:00+02:00'));
    await moveTo(new Date('2026-05-12T01:00+02:00'));
    await tap(/^Save/);
    await tap(/^Salmon with rice, Dinner/);
    await tap('Remove White rice');
    await tap(/^Save/);
    expect(meals()).toMatchObject([{ name: 'Salmon', mealType: 'dinner' }]);
  });

  test('keeps its changes through a kill, until they are saved or discarded', async () => {
    const phone = await open();
    const kill = () => phone.restart().then(() => tap('Log'));
    await review(phone);
    await type('Grams of Salmon', '300');
    await type('Meal name', 'Sunday');
    await kill();
    await tap(/Changed, not saved yet/);
    await tap('Save · 860 kcal');

    await tap(/^Sunday, /);
    await tap('Halve the meal');
    await kill();
    await tap(/Not saved yet/);
    expect(button('Save · 430 kcal')).toBeOnTheScreen();
    await tap('Close');
    await phone.answer('Discard changes');
    await kill();
    expect(screen.queryByText('Unsaved changes')).toBeNull();
    expect(meals()).toMatchObject([{ name: 'Sunday', totalKcal: 860 }]);
  });

  test('shows a save that failed, and keeps the form for another try', async () => {
    const phone = await open();
    await review(phone);
    databaseFile().pragma('query_only = ON');
    await tap(/^Save/);
    expectText(/could not be saved/);
    databaseFile().pragma('query_only = OFF');
    await tap(/^Save/);
    expect(inHealth(phone)).toEqual(SALMON);
  });
});
