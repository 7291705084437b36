import { encodeFingerprint } from '@health-trends/core/learning';
import { CANNED_MEAL } from '@health-trends/server/fake';
import { screen } from '@testing-library/react-native';
import { analyses, button, meals, open, pick, review, type } from '../testing/meals';
import { expectText, tap } from '../testing/phone';
import { databaseFile } from '../testing/sqlite';

jest.setTimeout(60_000);

const SEEN = {
  json: { ...CANNED_MEAL, fingerprint: { model: 'fake', code: encodeFingerprint([0.1, -0.2]) } },
};

test('Review says what the note did and did not understand, and a new note costs no analysis', async () => {
  const phone = await open();
  await pick(phone);
  await type('Note (optional)', 'with a coke, zzyzx');
  await tap('Analyse');
  expectText(/^Added Cola/);
  expectText('Not understood: “zzyzx”');
  await tap('Swap Salmon for Trout');
  for (const note of ['no salmon', 'h', 'half']) await type('Note', note);
  await tap('Save · 255 kcal');
  expect(meals()).toMatchObject([{ note: 'half', items: [{ name: 'Trout', grams: 75 }, { grams: 100 }] }]);
  expect(analyses(phone)).toHaveLength(1);
});

test('a note that an earlier version’s server applied is not applied again', async () => {
  const phone = await open();
  await review(phone);
  databaseFile().exec(`UPDATE meal_drafts SET note = 'half', isNoteInAnalysis = 1`);
  await phone.restart();
  await tap('Log');
  await tap(/Ready to review/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('half');
  expect(button('Save · 560 kcal')).toBeOnTheScreen();
});

test('a corrected meal comes back as corrected, until it is deleted', async () => {
  const phone = await open();
  phone.server.replyOnce('/meal-analysis', SEEN, SEEN, SEEN);
  await review(phone, { DateTimeOriginal: '2026:05:03 12:10:00' });
  await type('Grams of Salmon', '300');
  await tap('Save · 860 kcal');

  await review(phone);
  expectText('Like your lunch on 3 May');
  expect(button('Save · 860 kcal')).toBeOnTheScreen();
  await tap('Use the plain estimate');
  expect(button('Save · 560 kcal')).toBeOnTheScreen();
  await tap('Discard');
  await phone.answer('Discard');

  await tap('More for Salmon with rice');
  await phone.answer('Delete');
  await review(phone);
  expect(screen.queryByText(/^Like your/)).toBeNull();
  phone.setNow('2026-05-12T13:05');
  await phone.foreground();
  expect(databaseFile().prepare('SELECT * FROM meal_memories').all()).toEqual([]);
});
