import { addDays } from '@health-trends/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { context } from '@/stores/runtime';
import { setTag } from '@/stores/tags.store';
import { TODAY, control, launchWith, night, span, usualNights } from '../testing/healthSamples';
import { expectText, settle, tap } from '../testing/phone';

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

test('a tag is two taps from Today, and stays with its note without any saving', async () => {
  const phone = await launchWith(usualNights);
  await tap('Add a tag');
  await tap('Travel', 'checkbox');
  await type('Note', 'Train to Brno');
  await tap('Yesterday', 'radio');
  await type('Your own tag', ' alcohol ');
  await tap('Done');

  await phone.restart();
  expect(await control('Tags: Travel')).toBeOnTheScreen();
  expectText('Train to Brno');
  expect(await control(/^Monday 11 May, Recovery \d+, Alcohol$/)).toBeOnTheScreen();
});

test('a note that cannot be stored is said to be unsaved, and is not dropped without a question', async () => {
  const phone = await launchWith(usualNights);
  await tap('Add a tag');
  await context().db.write((sql) => sql.execAsync('DROP TABLE day_notes'));
  await type('Note', 'Sore throat');
  await tap('Done');
  expectText(/^That could not be saved/);
  await tap('Close');
  expect(phone.question()).toMatch(/^Discard your changes/);
});

test('a week after a tagged cold, the usual HRV is that of the same life without it', async () => {
  const cold = span(7, 13);
  await launchWith(
    span(0, 40).flatMap((daysAgo) => night(daysAgo, cold.includes(daysAgo) ? 34 : 57 + (daysAgo % 3), 60)),
  );
  expect(await control(/^HRV 57 ms, usual 52/)).toBeOnTheScreen();
  for (const daysAgo of cold) await act(() => setTag(addDays(TODAY, -daysAgo), 'Sick', true));
  expect(await control(/^HRV 57 ms, usual 58/)).toBeOnTheScreen();
});
