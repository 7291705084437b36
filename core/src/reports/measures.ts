import type { ReportField } from '../contract';
import { roundTo } from '../numbers';
import { anyOf } from './sentences';

export type Measure = Exclude<ReportField, 'inBedMinutes' | 'acuteLoad' | 'chronicLoad'>;

interface MeasureInfo {
  /** Follows "your". */
  name: string;
  show: (value: number) => string;
  /** The least change that is worth a sentence, in the measure's unit. */
  noticeable: number;
  /** What "improved" means for it, where that is agreed. */
  better?: 'up' | 'down';
  /** How a text may refer to it. */
  mention: RegExp;
}

const withUnit =
  (unit: string, decimals = 0) =>
  (value: number) =>
    `${roundTo(value, decimals).toLocaleString('en-US')}${unit}`;

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

function duration(value: number): string {
  const total = roundTo(value, 0);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return counted(minutes, 'minute');
  return minutes === 0 ? counted(hours, 'hour') : `${counted(hours, 'hour')} ${counted(minutes, 'minute')}`;
}

const nutrient = (name: string, mention: string): MeasureInfo => ({
  name: `logged ${name}`,
  show: withUnit(' g'),
  noticeable: 10,
  mention: anyOf(mention),
});

const score = (name: string): MeasureInfo => ({
  name,
  show: withUnit(''),
  noticeable: 10,
  better: 'up',
  mention: anyOf(name),
});

/** A narrower name stands before the wider one that it contains, as "deep sleep" does before "sleep". */
export const MEASURES: Record<Measure, MeasureInfo> = {
  recovery: score('Recovery'),
  activityScore: score('Activity score'),
  heartScore: score('Heart score'),
  sleepScore: score('Sleep score'),
  nutritionScore: score('Nutrition score'),
  loadRatio: {
    name: 'Training Load',
    show: (ratio) => roundTo(ratio, 2).toFixed(2),
    noticeable: 0.2,
    mention: anyOf('(?:training )?load'),
  },
  stressIndex: { name: 'stress index', show: withUnit('', 1), noticeable: 0.3, mention: anyOf('stress') },
  steps: {
    name: 'step count',
    show: (steps) => withUnit(roundTo(steps, 0) === 1 ? ' step' : ' steps')(steps),
    noticeable: 750,
    better: 'up',
    mention: anyOf('steps?', 'walk(?:s|ed|ing)?', 'active days?'),
  },
  activeKcal: {
    name: 'active energy',
    show: withUnit(' kcal'),
    noticeable: 60,
    better: 'up',
    mention: anyOf('active (?:energy|calories)', '(?:calories )?burn(?:ed|t|ing)?'),
  },
  workoutMinutes: {
    name: 'daily workout time',
    show: duration,
    noticeable: 10,
    better: 'up',
    mention: anyOf('work(?:ed|ing)? ?outs?', 'exercis\\w+', 'training', 'hardest (?:day|stretch|spell)'),
  },
  vo2max: {
    name: 'cardio capacity',
    show: withUnit(' ml/kg/min', 1),
    noticeable: 1,
    better: 'up',
    mention: anyOf('cardio (?:capacity|fitness)', 'vo2 ?max'),
  },
  hrvMs: {
    name: 'HRV',
    show: withUnit(' ms'),
    noticeable: 4,
    better: 'up',
    mention: anyOf('heart rate variability', 'hrv'),
  },
  restingHr: {
    name: 'resting heart rate',
    show: withUnit(' bpm'),
    noticeable: 2,
    better: 'down',
    mention: anyOf('heart ?rate', 'pulse'),
  },
  sleepEfficiency: {
    name: 'sleep efficiency',
    show: (share) => withUnit('%')(share * 100),
    noticeable: 0.03,
    better: 'up',
    mention: anyOf('(?:sleep )?efficiency', 'asleep for', 'time in bed'),
  },
  deepMinutes: {
    name: 'deep sleep',
    show: duration,
    noticeable: 10,
    better: 'up',
    mention: anyOf('deep sleep'),
  },
  sleepMinutes: {
    name: 'sleep time',
    show: duration,
    noticeable: 20,
    better: 'up',
    mention: anyOf('sleep(?:s|ing)?', 'slept', '(?:longest|shortest|short) nights?', 'nights? (?:was|were)'),
  },
  protein: nutrient('protein', 'protein'),
  carbs: nutrient('carbohydrate', 'carbs?|carbohydrates?'),
  fat: nutrient('fat', 'fats?'),
  dietKcal: {
    name: 'logged food',
    show: withUnit(' kcal'),
    noticeable: 200,
    mention: anyOf(
      'food',
      'meals?',
      'calories?',
      'caloric',
      'diet',
      'ate',
      'eat(?:ing|en)?',
      'nutrition',
      'logged [\\d,]+ kcal',
    ),
  },
};

const isMeasure = (key: string): key is Measure => key in MEASURES;
export const ALL_MEASURES = Object.keys(MEASURES).filter(isMeasure);

export function measuresNamedIn(text: string): Measure[] {
  let rest = text;
  return ALL_MEASURES.filter((measure) => {
    const pieces = rest.split(MEASURES[measure].mention);
    rest = pieces.join(' ');
    return pieces.length > 1;
  });
}
