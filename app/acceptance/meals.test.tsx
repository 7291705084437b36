import { sampleSetOf } from '@health-trends/core/localHealth';
import { NUTRIENTS } from '@health-trends/core/model';
import { CANNED_NOT_FOOD } from '@health-trends/server/fake';
import { fireEvent, screen } from '@testing-library/react-native';
import { useHealth } from '@/stores/health.store';
import { heldReply, withoutWaiting } from '../testing/failures';
import {
  SALMON,
  analyses,
  button,
  inHealth,
  logSalmon,
  meals,
  open,
  pick,
  review,
  type,
} from '../testing/meals';
import { expectText, settle, tap } from '../testing/phone';
import { databaseFile } from '../testing/sqlite';

jest.setTimeout(60_000);

test('check 7: a photo’s estimate, with edited grams, is saved to the log and to Health', async () => {
  const phone = await open();
  await review(phone, { DateTimeOriginal: '2026:05:12 08:10:00' });
  expectText(/^Likely 430 to 720 kcal · AI confidence 82%/);
  expect(screen.getByRole('switch', { name: 'Also save to Health' })).toBeChecked();
  await type('Grams of Salmon', '300');
  expect(screen.queryByText(/^Likely /)).toBeNull();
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
  test('asks before the first upload, then sends the photo and keeps the note', async () => {
    const phone = await open({ consents: { mealPhoto: false, autoScan: false, report: false } });
    await pick(phone);
    await type('Note (optional)', 'no butter');
    await tap('Analyse');
    await phone.answer('Not now');
    expect(analyses(phone)).toEqual([]);
    await tap('Analyse');
    await phone.answer('Allow');
    expect(analyses(phone)).toMatchObject([{ note: null }]);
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
    await tap(/^Banana, \d/);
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
    const held = heldReply({ malformed: true });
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

describe('the Log', () => {
  test('shows a failed write-back, and Retry mends it', async () => {
    const phone = await open({}, ({ devices }) => devices.health.set({ failingWrites: 1 }));
    await logSalmon(phone);
    expectText('Meal saved, but not in Health');
    expectText('Health sync failed');
    await tap(/^Retry/);
    expectText('Saved to Health');
    expect(inHealth(phone).sort()).toEqual([...SALMON].sort());
  });

  test('holds meals back while Health allows no writes, and writes one or all of them later', async () => {
    const phone = await open({}, ({ devices }) => devices.health.set({ deniedWrites: [...NUTRIENTS] }));
    for (let count = 0; count < 3; count++) await logSalmon(phone);
    expectText('Meal saved, but not in Health');
    phone.devices.health.set({ deniedWrites: [] });
    await phone.foreground();
    fireEvent.press(screen.getAllByRole('button', { name: /^Save to Health/ })[0]);
    await settle();
    expect(inHealth(phone)).toEqual(SALMON);
    expectText('2 meals are not in Health');
    await tap('Save all to Health');
    expect(inHealth(phone)).toHaveLength(12);
    expect(screen.queryByText(/are not in Health/)).toBeNull();
  });

  test('undoes two deletes at once', async () => {
    const phone = await open();
    await logSalmon(phone);
    await logSalmon(phone);
    for (let count = 0; count < 2; count++) {
      fireEvent(screen.getAllByRole('button', { name: /^Salmon with rice, / })[0], 'swipeableWillOpen');
      await settle();
    }
    await tap('Undo');
    expect(meals()).toHaveLength(2);
  });

  test('shows the rest beside a row that cannot be read, and keeps that row and its samples', async () => {
    const phone = await open();
    await logSalmon(phone);
    await logSalmon(phone);
    databaseFile().exec(`UPDATE meals SET items = '[{', isHealthPending = 1 WHERE rowid = 1`);
    await phone.restart();
    await tap('Log');
    expectText('1 meal could not be read');
    expectText(/^1,120 of 2,000/);
    expect([meals().length, inHealth(phone).length]).toEqual([1, 8]);
    expect(databaseFile().prepare('SELECT items FROM meals').pluck().get()).toBe('[{');
    await tap('Add a meal');
    expectText('Eaten lately');
  });

  test('shows each other app’s food as its own line, counts each meal once, and keeps dates after a flight', async () => {
    const start = Date.parse('2026-05-12T10:00Z');
    const samples = sampleSetOf(
      ['Lose It', 'Yazio'].map((sourceName) => ({
        type: 'kcal',
        value: 240,
        start,
        end: start,
        source: 'other',
        sourceName,
      })),
    );
    const phone = await open({}, ({ devices }) => devices.health.set({ samples }));
    await logSalmon(phone);
    await phone.foreground();
    expectText(/^1,040 of/);
    await tap('Options for Yazio');
    await phone.answer('Switch off');
    expectText('Switched off · 240 kcal not counted');
    expectText('800 of 2,000 kcal · 38 of 100 g protein');

    phone.devices.clock.travelTo('Pacific/Kiritimati');
    await phone.foreground();
    expect(meals()).toMatchObject([{ date: '2026-05-12', minute: 13 * 60 }]);
  });
});
