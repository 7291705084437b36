import { roundTo } from '@health-trends/core/numbers';

const MINUS = '\u2212';

/** A space that keeps a figure and its unit on one line. */
export const NO_BREAK = '\u00a0';

/** What stands in place of a value that is not known. */
export const UNKNOWN = '\u2013';

/** "12,345" or "42.5". Written out, since `toLocaleString` is slow in Hermes. */
export function formatNumber(value: number, decimals = 0): string {
  const size = roundTo(Math.abs(value), decimals);
  const digits = size.toFixed(decimals).replace(/\B(?=(\d{3})+(\.|$))/g, ',');
  return value < 0 && size > 0 ? MINUS + digits : digits;
}

/** "+19", "−4" or "0". */
export function formatSigned(value: number, decimals = 0): string {
  return (roundTo(value, decimals) > 0 ? '+' : '') + formatNumber(value, decimals);
}

/** "7h 21m", or "45m". */
export function formatDuration(minutes: number): string {
  const whole = Math.round(minutes);
  return whole < 60
    ? `${whole}m`
    : `${Math.floor(whole / 60)}h${NO_BREAK}${String(whole % 60).padStart(2, '0')}m`;
}

/** "1 day", "3 days". */
export const countOf = (count: number, noun: string, plural = `${noun}s`): string =>
  `${formatNumber(count)} ${count === 1 ? noun : plural}`;
