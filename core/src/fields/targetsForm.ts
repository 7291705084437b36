import * as z from 'zod';
import { TARGET_LIMITS } from '../model';
import { numberField } from './numberField';

export const targetsFormSchema = z.object({
  kcalTarget: numberField({ ...TARGET_LIMITS.kcalTarget, unit: 'kcal', isWhole: true }),
  proteinTarget: numberField({ ...TARGET_LIMITS.proteinTarget, unit: 'g', isWhole: true }),
});
