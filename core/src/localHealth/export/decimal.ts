const DECIMAL = /^(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const COMMA_DECIMAL = /^\d+,\d+$/;
/** Could as well be a whole number with a thousands mark. */
const GROUPED = /^[1-9]\d{0,2},\d{3}$/;

/** Whether an export's locale, such as `de_DE`, writes a decimal comma. */
export function writesDecimalComma(locale: string): boolean {
  try {
    return (1.5).toLocaleString(locale.replace(/@.*/, '').replaceAll('_', '-')).includes(',');
  } catch {
    return false;
  }
}

/** A number that is not negative, or NaN. "1,234" is read only in an export whose locale settles it. */
export function decimalOf(text: string, isCommaLocale: boolean): number {
  if (DECIMAL.test(text)) return Number(text);
  const isDecimal = COMMA_DECIMAL.test(text) && (isCommaLocale || !GROUPED.test(text));
  return isDecimal ? Number(text.replace(',', '.')) : NaN;
}
