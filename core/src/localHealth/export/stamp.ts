import { MINUTE_MS, type Instant } from '../../time';

/** `2026-05-12 21:10:00 +0200`. A phone set to a 12-hour clock can write `2026-05-12 9:10:00 PM +0200`. */
const STAMP =
  /^(\d{4})-(\d\d)-(\d\d)[ T](\d\d?):([0-5]\d):([0-5]\d)(?:\s?([ap])\.?m\.?)?\s?([+-])([01]\d):?([0-5]\d)$/i;

/** Apps write 1970 or 4001 for "no date". One such record would stretch the history over decades. */
const YEARS = { first: 1971, last: 2099 };

/** The instant of an export's time stamp, or null. Its offset is that of the day of export, and says nothing more. */
export function parseStamp(stamp: string | undefined): Instant | null {
  const parts = stamp === undefined ? null : STAMP.exec(stamp);
  if (parts === null) return null;
  const year = Number(parts[1]);
  const month = Number(parts[2]);
  const day = Number(parts[3]);
  const clockHour = Number(parts[4]);
  const half = parts[7]?.toLowerCase();
  if (year < YEARS.first || year > YEARS.last || month < 1 || month > 12 || day < 1) return null;
  if (clockHour > (half ? 12 : 23)) return null;

  const hour = half ? (clockHour % 12) + (half === 'p' ? 12 : 0) : clockHour;
  const wallClock = Date.UTC(year, month - 1, day, hour, Number(parts[5]), Number(parts[6]));
  if (day > 28 && wallClock >= Date.UTC(year, month, 1)) return null;
  const offset = (Number(parts[9]) * 60 + Number(parts[10])) * MINUTE_MS;
  return parts[8] === '+' ? wallClock - offset : wallClock + offset;
}
