import {
  ACTIVITY,
  BASELINE,
  CARDIO_CAPACITY_DAYS,
  HEART,
  LOAD,
  NUTRITION,
  RECOVERY,
  SLEEP,
  STRESS,
} from '@health-trends/core/scores';
import { formatNumber } from '@/format/numbers';
import type { RootRoutes } from '@/routes';

export interface Method {
  title: string;
  purpose: string;
  /** The formula in words: what counts, and how much. */
  steps: [title: string, text: string][];
  limits: string[];
}

const USUAL = `Your usual is your average over the ${BASELINE.windowDays} days before, and needs at least ${BASELINE.minDays} readings. A notch is how much you ordinarily vary from day to day: one standard deviation.`;
const NIGHT_HRV = `HRV is the middle reading of the night. Without one, daytime readings are used, and compared only with other daytime readings. A reading above ${BASELINE.artefactFactor} times your typical one is taken for a sensor error and left out.`;
const UNFINISHED = 'Today is drawn as “so far”, and stays out of averages until it is over.';

const percent = (share: number) => `${formatNumber(share * 100)}%`;
const hrvStep = (points: number): Method['steps'][number] => [
  'HRV',
  `Adds ${points} for each notch above your usual, and takes as much for each notch below.`,
];
const restingStep = (points: number): Method['steps'][number] => [
  'Resting heart rate',
  `Adds ${points} for each notch below your usual, and takes as much for each notch above.`,
];

export const METHODS: Record<RootRoutes['Method']['score'], Method> = {
  recovery: {
    title: 'Recovery',
    purpose: `How last night compares with your own last ${BASELINE.windowDays} days, from 0 to 100. It starts at ${RECOVERY.base}.`,
    steps: [
      hrvStep(RECOVERY.hrvPoints),
      restingStep(RECOVERY.restingHrPoints),
      [
        'Sleep efficiency',
        `The share of your time in bed that you slept. Adds ${RECOVERY.sleepPoints} for each ${percent(RECOVERY.efficiencyStep)} above ${percent(RECOVERY.neutralEfficiency)}, and takes as much below.`,
      ],
    ],
    limits: [
      USUAL,
      'It needs today’s HRV or resting heart rate. A missing input adds nothing, and an older night is never shown as today’s.',
      NIGHT_HRV,
      `How long you slept and what you ate do not count, so a night under ${SLEEP.shortNightMinutes / 60} hours and yesterday’s food are shown beside the score.`,
    ],
  },
  loadRatio: {
    title: 'Training Load',
    purpose: `Your last ${LOAD.acuteDays} days against your last ${LOAD.chronicDays}. At 1.00 you are doing what you are used to.`,
    steps: [
      ['A day’s load', `Workout minutes, plus 1 for every ${LOAD.kcalPerPoint} kcal of active energy.`],
      [
        'The ratio',
        `The average load of ${LOAD.acuteDays} days, divided by the average of ${LOAD.chronicDays}.`,
      ],
      [
        'The label',
        `Below ${LOAD.optimalFrom} is low, up to ${LOAD.optimalUpTo} optimal, up to ${LOAD.highUpTo} high, and above that very high.`,
      ],
    ],
    limits: [
      `Days without data are left out, not counted as rest. The ratio needs ${LOAD.minAcuteDays} of the last ${LOAD.acuteDays} days, and ${LOAD.minChronicDays} of the last ${LOAD.chronicDays}.`,
      `Where no active energy was recorded, each step counts as ${LOAD.estimatedKcalPerStep} kcal.`,
      'Today joins in once its load reaches your recent daily average. So a quiet morning never reads as low, and a hard workout shows at once.',
    ],
  },
  stressIndex: {
    title: 'Stress Trend',
    purpose: `Which way your heart’s signals have moved this week, against your own last ${BASELINE.windowDays} days. It cannot tell how you feel, or why.`,
    steps: [
      [
        'The stress index',
        `The notches by which resting heart rate is above your usual, plus the notches by which HRV is below it, averaged over ${STRESS.smoothingDays} days.`,
      ],
      [
        'The trend',
        `The last ${STRESS.recentDays} days against the ${STRESS.priorDays} before. More than ${STRESS.threshold} higher is rising, more than ${STRESS.threshold} lower is falling, and anything between is steady.`,
      ],
    ],
    limits: [
      USUAL,
      `A day needs both readings, and the trend needs ${STRESS.minValuesPerSide} such days on each side.`,
      'Ordinary variation is often enough to read as rising or falling, so the card says when a change lies within your usual swing.',
    ],
  },
  activityScore: {
    title: 'Activity',
    purpose: 'How much you moved in a day, from 0 to 100.',
    steps: [
      ['Steps', `${ACTIVITY.stepsPoints} points for every ${formatNumber(ACTIVITY.steps)}.`],
      ['Workouts', `${ACTIVITY.workoutPoints} points for every ${ACTIVITY.workoutMinutes} minutes.`],
    ],
    limits: ['It needs steps. What your watch and phone both recorded counts once.', UNFINISHED],
  },
  heartScore: {
    title: 'Heart',
    purpose: `How a day compares with your own last ${BASELINE.windowDays} days, from 0 to 100. It starts at ${HEART.base}, so your average stays near there. It does not rate your heart’s health.`,
    steps: [hrvStep(HEART.hrvPoints), restingStep(HEART.restingHrPoints)],
    limits: [USUAL, 'It needs both readings.', NIGHT_HRV],
  },
  sleepScore: {
    title: 'Sleep',
    purpose: 'How long and how soundly you slept, from 0 to 100.',
    steps: [
      [
        'Efficiency',
        `Up to ${SLEEP.efficiencyPoints} points, by the share of your time in bed that you slept.`,
      ],
      ['Duration', `Up to ${SLEEP.durationPoints} points, reached at ${SLEEP.minutes / 60} hours.`],
    ],
    limits: [
      'A night belongs to the day on which you wake. Naps are left out.',
      'It needs both. Efficiency is unknown where your tracker recorded only the time asleep, or missed part of the night.',
    ],
  },
  nutritionScore: {
    title: 'Nutrition',
    purpose: `How close your logged food came to your targets. It starts at ${NUTRITION.base}.`,
    steps: [
      ['Calories', `Takes ${NUTRITION.kcalPoints / 10} for each 10% over or under your target.`],
      ['Protein', `Takes ${NUTRITION.proteinPoints / 10} for each 10% short of your target.`],
    ],
    limits: [
      'It knows only what was logged, here or in other apps, so a half-logged day scores low. Each meal counts once.',
      'It needs calories and protein. Your targets are in Settings.',
      UNFINISHED,
    ],
  },
  vo2max: {
    title: 'Cardio Capacity',
    purpose: 'Your VO2max as Health has it: the oxygen that your body can use per kilogram and minute.',
    steps: [
      [
        'Readings',
        'A watch estimates it during brisk outdoor walks, runs and hikes. The day’s last reading is shown.',
      ],
    ],
    limits: [`Readings are sparse, so the chart covers ${CARDIO_CAPACITY_DAYS} days on every plan.`],
  },
};
