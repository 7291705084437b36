import * as z from 'zod';
import { REPORT_SECTION_TITLES, TARGET_LIMITS, WINDOWS } from '../model';
import { installIdSchema } from './common.schema';

const between = (low: number, high: number) => z.number().min(low).max(high).nullish();
const MINUTES_IN_LONGEST_DAY = 25 * 60;

/** What a day recorded. */
export const recordedNumbersSchema = z.object({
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

const score = between(0, 100);

export const reportNumbersSchema = recordedNumbersSchema.extend({
  recovery: score,
  acuteLoad: between(0, 10_000),
  chronicLoad: between(0, 10_000),
  loadRatio: between(0, 100),
  stressIndex: between(-1000, 1000),
  activityScore: score,
  heartScore: score,
  sleepScore: score,
  nutritionScore: score,
});
const fieldSchema = reportNumbersSchema.keyof();
export type ReportField = z.infer<typeof fieldSchema>;

const targetsSchema = z.object({
  kcalTarget: between(TARGET_LIMITS.kcalTarget.min, TARGET_LIMITS.kcalTarget.max),
  proteinTarget: between(TARGET_LIMITS.proteinTarget.min, TARGET_LIMITS.proteinTarget.max),
});

const reportDaySchema = z.object({
  date: z.iso.date(),
  ...reportNumbersSchema.shape,
  stressTrend: z.enum(['rising', 'steady', 'falling', 'unknown']).nullish(),
  leftOut: z.array(fieldSchema).optional().describe('The values that do not count, as on an unfinished day'),
  targets: targetsSchema.optional().describe('Where the date had other targets than the request'),
});
export type ReportDay = z.infer<typeof reportDaySchema>;

const usualSchema = z.object({
  mean: z.number().min(0).max(300_000),
  sd: z.number().min(0).max(300_000),
  days: z.int().min(1),
});
export type ReportUsual = z.infer<typeof usualSchema>;

export const reportRequestSchema = z.object({
  installId: installIdSchema,
  windowDays: z.literal(WINDOWS),
  days: z.array(reportDaySchema).max(Math.max(...WINDOWS)),
  targets: targetsSchema.nullish(),
  usual: z
    .partialRecord(fieldSchema, usualSchema.nullable())
    .nullish()
    .describe('Each field over the days before the window'),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type ReportInputs = Omit<ReportRequest, 'installId'>;

export const reportAnswerSchema = z.object({
  sections: z
    .array(
      z.object({
        title: z.string().trim().min(1),
        body: z.string().trim().min(1),
        writtenBy: z.enum(['model', 'facts']).default('model'),
        endsWithCaveat: z
          .boolean()
          .optional()
          .describe('The last paragraph says what is missing or left out'),
      }),
    )
    .refine(
      (sections) => REPORT_SECTION_TITLES.every((wanted) => sections.some(({ title }) => title === wanted)),
      'must hold all six sections',
    ),
});
export type ReportAnswer = z.infer<typeof reportAnswerSchema>;
