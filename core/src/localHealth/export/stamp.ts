import { HOUR_MS, MINUTE_MS, type Instant } from '../../time';

const STAMP = /^\d{4}-\d\d-\d\d (?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d [+-][01]\d[0-5]\d$/;
/** A phone set to a 12-hour clock can write `2026-05-12 9:10:00 PM +0200`. */
const TWELVE_HOUR_TIME = / (0?[1-9]|1[0-2])(:\d\d:\d\d)\s?([ap])\.?m\.? /i;

/** Apps write 1970 or 4001 for "no date". One such record would stretch the history over decades. */
const YEARS = { first: 1971, last: 2099 };

const ZERO = '0'.charCodeAt(0);
const twoDigits = (text: string, at: number) =>
  (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO;

const to24Hours = (stamp: string) =>
  stamp.replace(TWELVE_HOUR_TIME, (_, hour: string, rest: string, half: string) => {
    const hourOfDay = (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
    return ` ${String(hourOfDay).padStart(2, '0')}${rest} `;
  });

/** By a date's digits as one number. Null for a date that does not exist. */
const midnights = new Map<number, Instant | null>();

function midnightOf(year: number, month: number, day: number): Instant | null {
  if (year < YEARS.first || year > YEARS.last || month < 1 || month > 12 || day < 1 || day > 31) return null;
  const key = (year * 100 + month) * 100 + day;
  let midnight = midnights.get(key);
  if (midnight === undefined) {
    midnight = Date.UTC(year, month - 1, day);
    if (midnight >= Date.UTC(year, month, 1)) midnight = null;
    midnights.set(key, midnight);
  }
  return midnight;
}

// Digits are read in place, which is several times faster than Date.parse, and this runs millions of times.
function instantOf(stamp: string): Instant | null {
  if (!STAMP.test(stamp)) return null;
  const year = twoDigits(stamp, 0) * 100 + twoDigits(stamp, 2);
  const midnight = midnightOf(year, twoDigits(stamp, 5), twoDigits(stamp, 8));
  if (midnight === null) return null;

  const time =
    twoDigits(stamp, 11) * HOUR_MS + twoDigits(stamp, 14) * MINUTE_MS + twoDigits(stamp, 17) * 1000;
  const offset = twoDigits(stamp, 21) * HOUR_MS + twoDigits(stamp, 23) * MINUTE_MS;
  return midnight + time + (stamp[20] === '+' ? -offset : offset);
}

/** The instant of a stamp such as `2026-05-12 21:10:00 +0200`, or null. The offset is that of the day of export. */
export const parseStamp = (stamp = ''): Instant | null => instantOf(stamp) ?? instantOf(to24Hours(stamp));
