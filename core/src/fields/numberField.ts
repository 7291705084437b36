import * as z from 'zod';

export const MAX_DECIMALS = 2;

export interface NumberRule {
  min?: number;
  max: number;
  /** Named in messages, such as "kcal". */
  unit?: string;
  isWhole?: boolean;
}

type Parsed = { value: number; error?: never } | { value?: never; error: string };

const DECIMAL = /^(\d*)(?:[.,](\d*))?$/;
/** "1,234" and "1.234" mean a thousand and more in one country, and just over one in the next. */
const LIKE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function read(text: string, isWhole: boolean): Parsed {
  if (text === '') return { error: 'Enter a number' };
  if (/^[-\u2212]/.test(text)) return { error: 'Cannot be negative' };
  const [, whole = '', fraction = ''] = DECIMAL.exec(text) ?? [];
  if (whole + fraction === '') return { error: 'Use digits, and at most one comma or point' };
  if (LIKE_THOUSANDS.test(text)) {
    return isWhole
      ? { value: Number(whole + fraction) }
      : { error: `Type ${whole}${fraction} without a separator, or use at most ${MAX_DECIMALS} decimals` };
  }
  const value = Number(`${whole}.${fraction}`);
  if (isWhole && /[1-9]/.test(fraction)) return { error: 'Enter a whole number' };
  if (/[1-9]/.test(fraction.slice(MAX_DECIMALS))) return { error: `Use at most ${MAX_DECIMALS} decimals` };
  return { value };
}

/** Reads a typed number with a decimal comma or point, or says in a few words what is wrong with it. */
export function parseNumber(text: string, { min = 0, max, unit, isWhole = false }: NumberRule): Parsed {
  const parsed = read(text.trim(), isWhole);
  const suffix = unit ? ` ${unit}` : '';
  if (parsed.value === undefined) return parsed;
  if (parsed.value < min) return { error: `At least ${min}${suffix}` };
  if (parsed.value > max) return { error: `At most ${max}${suffix}` };
  return parsed;
}

/** A form's text field that holds a number. */
export const numberField = (rule: NumberRule) =>
  z.string().transform((text, context) => {
    const { value, error } = parseNumber(text, rule);
    if (value !== undefined) return value;
    context.addIssue(error);
    return z.NEVER;
  });
