import { HOUR_MS, zoneCalendar } from '../time';
import { mealTimeAt, mealTypeAt, movedTo, photoTime } from './mealTime';

const prague = zoneCalendar('Europe/Prague');
const NOW = Date.parse('2026-05-12T18:00Z');

test('a photo with an offset keeps the clock of the place where it was taken', () => {
  const exif = { DateTimeOriginal: '2026:05:12 00:30:59', OffsetTimeOriginal: '+09:00' };
  expect(photoTime(exif, NOW, prague)).toEqual({
    takenAt: Date.parse('2026-05-11T15:30Z'),
    date: '2026-05-12',
    minute: 30,
  });
});

test.each([undefined, '+99:00', 7])(
  'a photo with the offset %j is read on the phone’s clock',
  (OffsetTimeOriginal) => {
    const exif = { DateTimeOriginal: '2026:05:11 12:15:00', OffsetTimeOriginal };
    expect(photoTime(exif, NOW, prague).takenAt).toBe(Date.parse('2026-05-11T10:15Z'));
  },
);

test.each([
  undefined,
  '',
  '0000:00:00 00:00:00',
  '2026:02:30 10:00:00',
  '2026:05:11 25:00:00',
  '2027:01:01 10:00:00',
  5,
])('a photo stamped %j counts as taken now', (DateTimeOriginal) => {
  expect(photoTime({ DateTimeOriginal }, NOW, prague)).toEqual(mealTimeAt(NOW, prague));
});

test('moving a meal across a clock change keeps the chosen time on the wall', () => {
  const moved = movedTo(mealTimeAt(NOW, prague), '2026-03-01', 20 * 60, prague);
  expect(moved).toEqual({ takenAt: Date.parse('2026-03-01T19:00Z'), date: '2026-03-01', minute: 20 * 60 });
});

test('a meal from a trip is moved on that trip’s clock', () => {
  const inTokyo = mealTimeAt(NOW, zoneCalendar('Asia/Tokyo'));
  expect(movedTo(inTokyo, inTokyo.date, inTokyo.minute - 60, prague)).toEqual({
    takenAt: NOW - HOUR_MS,
    date: '2026-05-13',
    minute: 120,
  });
});

test('the time of day suggests the meal type', () => {
  expect([2, 7, 11, 16, 19, 22].map((hour) => mealTypeAt(hour * 60))).toEqual([
    'snack',
    'breakfast',
    'lunch',
    'snack',
    'dinner',
    'snack',
  ]);
});
