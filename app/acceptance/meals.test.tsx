import { sampleSetOf } from '@health-trends/core/localHealth';
import { CANNED_NOT_FOOD } from '@health-trends/server/fake';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useHealth } from '@/stores/health.store';
import { useMeals } from '@/stores/meals.store';
import { heldReply, withoutWaiting } from '../testing/failures';
import { createPhone, settle, tap } from '../testing/phone';
import { databaseFile } from '../testing/sqlite';

jest.setTimeout(60_000);

const CONSENTS = { mealPhoto: true, autoScan: false, report: false };

async function open(settings = {}, prepare = (_phone: ReturnType<typeof createPhone>) => {}) {
  const phone = createPhone({ now: '2026-05-12T13:00', settings: { consents: CONSENTS, ...settings } });
  prepare(phone);
  await phone.launch();
  await tap('Log');
  return phone;
}

async function pick(phone, exif?: object) {
  phone.devices.photos.pickNext({ uri: 'file:///lunch.heic', exif });
  await tap('Capture a meal');
  await tap('Library');
}

async function review(phone, exif?: object) {
  await pick(phone, exif);
  await tap('Analyse');
}

async function logSalmon(phone) {
  await review(phone);
  await tap(/^Save/);
}

async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

const meals = () => useMeals.getState().days.flatMap((day) => day.meals);
const inHealth = (phone) =>
  phone.devices.health.ownSamples().map(({ nutrient, value }) => `${nutrient} ${value}`);
const analyses = (phone) => phone.server.callsTo('/meal-analysis');
const button = (name: string | RegExp) => screen.queryByRole('button', { name });
const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();
const SALMON = ['kcal 560', 'protein 38', 'carbs 56', 'fat 19'];

test('check 7: a photo’s estimate, with edited grams, is saved to the log and to Health', async () => {
  const phone = await open();
  await review(phone, { DateTimeOriginal: '2026:05:12 08:10:00' });
  expectText('High confidence');
  expectText(/likely 430 to 720/);
  expect(screen.getByRole('switch', { name: 'Also save to Health' })).toBeChecked();
  await type('Grams of Salmon', '300');
  await tap('Save · 860 kcal');

  expect(button('Salmon with rice, Breakfast · 08:10, 860 kcal, Saved to Health')).toBeOnTheScreen();
  expect(meals()).toMatchObject([
    {
      totalKcal: 860,
      items: [{ grams: 300, kcal: 600 }, { kcal: 260 }],
      origin: 'photo',
      aiConfidence: 0.82,
    },
  ]);
  expect(inHealth(phone)).toEqual(['kcal 860', 'protein 71', 'carbs 56', 'fat 37']);
  expect(phone.devices.health.ownSamples().map(({ takenAt }) => takenAt)).toEqual(
    Array(4).fill(Date.parse('2026-05-12T06:10Z')),
  );
  expect(useHealth.getState().days.at(-1)?.derived.nutritionScore).toBeCloseTo(54.2);
});

test('check 8: swiping a saved entry away removes it and its samples, and Undo brings both back', async () => {
  const phone = await open();
  await logSalmon(phone);
  expect(inHealth(phone)).toEqual(SALMON);
  fireEvent(screen.getByRole('button', { name: /^Salmon with rice, / }), 'swipeableWillOpen');
  await settle();
  expect(button(/^Salmon with rice, /)).toBeNull();
  expect(inHealth(phone)).toEqual([]);

  await tap('Undo');
  expect(inHealth(phone)).toEqual(SALMON);
  await tap('More for Salmon with rice');
  await phone.answer('Delete');
  expect([meals(), inHealth(phone)]).toEqual([[], []]);
});

test('check 9: a free user’s fourth analysis is blocked with an upgrade prompt, and nothing is sent', async () => {
  const phone = await open();
  for (let count = 0; count < 3; count++) await logSalmon(phone);
  const send = jest.spyOn(phone.devices.network, 'send');
  await pick(phone);
  expectText('No photo analyses left today');
  await tap('Analyse');
  expectText('Get Pro');
  expect(send).not.toHaveBeenCalled();
  expect(analyses(phone)).toHaveLength(3);

  await tap(/^Subscribe/);
  expect(await screen.findByText('Review meal')).toBeOnTheScreen();
  expect(analyses(phone)).toHaveLength(4);
});

describe('Capture', () => {
  test('asks before the first upload, then sends the photo and the note', async () => {
    const phone = await open({ consents: { ...CONSENTS, mealPhoto: false } });
    await pick(phone);
    await type('Note (optional)', 'no butter');
    await tap('Analyse');
    await phone.answer('Not now');
    expect(analyses(phone)).toEqual([]);
    await tap('Analyse');
    await phone.answer('Allow');
    expect(analyses(phone)).toMatchObject([{ note: 'no butter' }]);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('no butter');
  });

  test('a cancelled or timed-out analysis costs nothing, and can be tried again', async () => {
    const phone = await open();
    phone.server.replyOnce('/meal-analysis', heldReply().reply, heldReply().reply);
    await review(phone);
    await tap('Cancel');
    await withoutWaiting(() => tap('Analyse'));
    expectText(/took too long/);
    expectText('3 of 3 photo analyses left today');
    await tap('Try again');
    expectText('Review meal');
  });

  test('“not food” costs a use, and leaves no entry and no photo', async () => {
    const phone = await open();
    phone.server.replyOnce('/meal-analysis', { json: CANNED_NOT_FOOD });
    await review(phone);
    expectText('No food found in this photo');
    expectText('2 of 3 photo analyses left today');
    await tap('Close');
    expectText('No meals yet');
    expect(await phone.devices.files.names()).toEqual([]);
  });

  test('offline, the photo waits through a restart, and can be logged by hand', async () => {
    const phone = await open({}, ({ devices }) => devices.network.setOnline(false));
    await pick(phone);
    expectText('Needs a connection');
    expect(button('Analyse')).toBeDisabled();
    await type('Note (optional)', 'at work');
    await phone.restart();
    await tap('Log');
    await tap(/Not analysed yet/);
    await tap('Log by hand');
    await type('Search foods', 'bananna');
    await tap(/^Banana, /);
    await tap(/^Save/);
    const [photoUri] = await phone.devices.files.names();
    expect(meals()).toMatchObject([
      { name: 'Banana', note: 'at work', photoUri, origin: 'manual', healthSync: 'saved' },
    ]);
    expect(screen.queryByText('Photos to finish')).toBeNull();
  });

  test('an answer that comes after the sheet closed outlives a restart, and is paid for once', async () => {
    const phone = await open();
    const held = heldReply();
    phone.server.replyOnce('/meal-analysis', held.reply);
    await review(phone);
    await tap('Close');
    await held.release();
    expectText('Your estimate is ready in the Log');
    await phone.restart();
    await tap('Log');
    await tap(/Ready to review/);
    await tap('Discard');
    await phone.answer('Discard');
    expect([meals(), await phone.devices.files.names(), analyses(phone).length]).toEqual([[], [], 1]);
  });

  test('says so when an analysis fails after its sheet closed', async () => {
    const phone = await open();
    const held = heldReply({ status: 500 });
    phone.server.replyOnce('/meal-analysis', held.reply);
    await review(phone);
    await tap('Close');
    await held.release();
    expectText('The analysis failed. Try again from the Log');
    expect(button(/Analysis failed/)).toBeOnTheScreen();
  });

  test('hides a denied source, and leads to Settings', async () => {
    const phone = await open({}, ({ devices }) => devices.photos.setDenied('camera', true));
    await tap('Capture a meal');
    expect(button('Camera')).toBeNull();
    expect(button('Library')).toBeOnTheScreen();
    await tap('Allow access in Settings');
    expect(phone.openSettings).toHaveBeenCalled();
  });

  test('repeats a meal in two taps from Today, once however fast the taps, at no cost', async () => {
    const phone = await open();
    await logSalmon(phone);
    await tap('Today');
    await tap('Capture a meal');
    const again = screen.getByRole('button', { name: 'Log again: Salmon with rice' });
    fireEvent.press(again);
    fireEvent.press(again);
    await settle();
    expect(meals().map(({ origin }) => origin)).toEqual(['manual', 'photo']);
    expect([inHealth(phone), analyses(phone).length]).toEqual([[...SALMON, ...SALMON], 1]);
  });
});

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
    expect(screen.queryByText(/^Not saved yet/)).toBeNull();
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
    const moveTo = (date: Date) =>
      act(async () => fireEvent(screen.getByLabelText('Eaten'), 'valueChange', {}, date));
    await moveTo(new Date('2026-05-12T19:00+02:00'));
    expect(await screen.findByText('This time has not come yet')).toBeOnTheScreen();
    await moveTo(new Date('2026-05-11T19:00+02:00'));
    await tap('Also save to Health', 'switch');
    await tap(/^Save/);
    expect(button('Salmon with rice, Dinner · 19:00, 560 kcal, Local')).toBeOnTheScreen();
    expect([meals()[0]?.date, inHealth(phone)]).toEqual(['2026-05-11', []]);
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

describe('the Log', () => {
  test('shows a failed write-back, and Retry mends it', async () => {
    const phone = await open({}, ({ devices }) => devices.health.set({ failingWrites: 1 }));
    await logSalmon(phone);
    expectText('Health sync failed');
    await tap(/^Retry/);
    expectText('Saved to Health');
    expect(inHealth(phone).sort()).toEqual([...SALMON].sort());
  });

  test('shows other apps’ food as its own line, counts each meal once, and keeps dates after a flight', async () => {
    const start = Date.parse('2026-05-12T10:00Z');
    const samples = sampleSetOf([{ type: 'kcal', value: 240, start, end: start, source: 'other' }]);
    const phone = await open({}, ({ devices }) => devices.health.set({ samples }));
    await logSalmon(phone);
    await phone.foreground();
    expectText('From other apps');
    expectText('800 of 2,000 kcal · 38 of 100 g protein');

    phone.devices.clock.travelTo('Pacific/Kiritimati');
    await phone.foreground();
    expect(meals()).toMatchObject([{ date: '2026-05-12', minute: 13 * 60 }]);
  });
});
