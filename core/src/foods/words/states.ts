import { stem, stemSet } from './stem';

export const RAW = stem('raw');
export const DRY = stem('dry');
export const COOKED = stem('cooked');
export const CANNED = stem('canned');
export const COOKING = stemSet(
  'baked boiled braised fried grilled poached roast sauteed simmered steamed stewed',
);

export const STATES = [RAW, DRY, COOKED];
/** It tells how a food was prepared, and names none. */
export const isState = (term: string): boolean => STATES.includes(term) || COOKING.has(term);
