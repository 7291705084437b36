export { MAX_DECIMALS, numberField, parseNumber, type NumberRule } from './numberField';
export { targetsFormSchema } from './targetsForm';
