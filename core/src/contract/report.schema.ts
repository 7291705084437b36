import * as z from 'zod';
import { WINDOWS } from '../model';
import { installIdSchema } from './common.schema';

const between = (low: number, high: number) => z.number().min(low).max(high).nullish();
const MINUTES_IN_LONGEST_DAY = 25 * 60;

export const reportDaySchema = z.object({
  date: z.iso.date(),
  steps: between(0, 300_000),
  activeKcal: between(0, 20_000),
  restingHr: between(20, 250),
  hrvMs: between(0, 1000),
  sleepMinutes: between(0, MINUTES_IN_LONGEST_DAY),
  inBedMinutes: between(0, MINUTES_IN_LONGEST_DAY),
  sleepEfficiency: between(0, 1),
  deepMinutes: between(0, MINUTES_IN_LONGEST_DAY),
  workoutMinutes: between(0, MINUTES_IN_LONGEST_DAY),
  vo2max: between(5, 100),
  dietKcal: between(0, 30_000),
  protein: between(0, 5000),
  carbs: between(0, 5000),
  fat: between(0, 5000),
});
export type ReportDay = z.infer<typeof reportDaySchema>;

export const reportRequestSchema = z.object({
  installId: installIdSchema,
  windowDays: z.literal(WINDOWS),
  days: z.array(reportDaySchema).max(Math.max(...WINDOWS)),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportAnswerSchema = z.object({
  sections: z
    .array(
      z.object({
        title: z.string().trim().min(1),
        body: z.string().trim().min(1),
        writtenBy: z.enum(['model', 'facts']).default('model'),
      }),
    )
    .min(1),
});
export type ReportAnswer = z.infer<typeof reportAnswerSchema>;
