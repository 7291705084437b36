export { MAX_DECIMALS, numberField, parseNumber, type NumberRule } from './numberField';
