import { WORKOUT_CAP } from '@health-trends/core/days';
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
import { FULL_DAY_RULE } from '@/format/leftOut';
import { formatNumber } from '@/format/numbers';
import type { RootRoutes } from '@/routes';

export type Entry = [title: string, text: string];

interface Method {
  title: string;
  purpose: string;
  /** The formula in words: what counts, and how much. */
  steps: Entry[];
  limits: Entry[];
}

const percent = (share: number) => `${formatNumber(share * 100)}%`;
const { credible } = BASELINE;

const hrvStep = (points: number): Entry => [
  'HRV',
  `Adds ${points} for each notch above your usual, and takes as much for each notch below.`,
];
const restingStep = (points: number): Entry => [
  'Resting heart rate',
  `Adds ${points} for each notch below your usual, and takes as much for each notch above.`,
];

const USUAL: Entry = [
  'Your usual, and a notch',
  `Your usual is your average over the ${BASELINE.windowDays} days before, from at least ${BASELINE.minDays} readings. A notch is how much you ordinarily vary: one standard deviation, and at least ${BASELINE.minSd.hrv} ms or ${BASELINE.minSd.restingHr} bpm.`,
];

const HEART_READINGS: Entry[] = [
  [
    'Like with like',
    'A reading is compared only with others from the same tracker, so a new watch or ring first learns its own usual. HRV is the middle reading of the night. Without one it comes from a mindful session, or else the day, and each is compared with its own kind.',
  ],
  [
    'Sick days',
    'A day that you tag as sick keeps its score, but stays out of your usual. So a cold does not flatter the weeks after it.',
  ],
  [
    'Sensor errors',
    `An HRV above ${credible.hrv.high} times your typical one is left out, as is a resting heart rate under ${percent(credible.restingHr.low)} of it or above ${credible.restingHr.high} times it.`,
  ],
];

const WORKOUTS: Entry = [
  'Workouts',
  `One that two apps recorded counts once, and one that you leave out not at all. One left running counts for at most ${WORKOUT_CAP.minutes / 60} hours, or a minute for every ${WORKOUT_CAP.kcalPerMinute} kcal if that is more. Without any energy the limit is ${WORKOUT_CAP.minutesWithoutEnergy / 60} hours.`,
];

const UNFINISHED: Entry = [
  'Unfinished days',
  'Today, and a day that was last read before it ended, is drawn hollow and stays out of averages.',
];

export const METHODS: Record<RootRoutes['Method']['score'], Method> = {
  recovery: {
    title: 'Recovery',
    purpose: `How this morning compares with your own last ${BASELINE.windowDays} days, from 0 to 100. It starts at ${RECOVERY.base}.`,
    steps: [
      hrvStep(RECOVERY.hrvPoints),
      restingStep(RECOVERY.restingHrPoints),
      [
        'Sleep efficiency',
        `The share of your time in bed that you slept. Adds ${RECOVERY.sleepPoints} for each ${percent(RECOVERY.efficiencyStep)} above ${percent(RECOVERY.neutralEfficiency)}, and takes as much below.`,
      ],
      USUAL,
      [
        'The band',
        `Below ${RECOVERY.moderateFrom} is low, from ${RECOVERY.highFrom} high, and between them moderate. The score stops at 0 and 100, but its place among your mornings uses the full sum.`,
      ],
    ],
    limits: [
      [
        'Missing readings',
        'It needs that day’s HRV or resting heart rate. A missing input adds nothing, and an older night is never shown as today’s.',
      ],
      ...HEART_READINGS,
      [
        'What it leaves out',
        'How long you slept and what you ate do not count, so a short night can still score well.',
      ],
    ],
  },
  loadRatio: {
    title: 'Training Load',
    purpose: `Your last ${LOAD.acuteDays} days against your last ${LOAD.chronicDays}. At 1.00 you are doing what you are used to.`,
    steps: [
      ['A day’s load', `Workout minutes, plus 1 for every ${LOAD.kcalPerPoint} kcal of active energy.`],
      [
        'The ratio',
        `Your ${LOAD.acuteDays}-day load divided by your ${LOAD.chronicDays}-day load. Each is the average of those days.`,
      ],
      [
        'The label',
        `Below ${LOAD.optimalFrom} is low, up to ${LOAD.optimalUpTo} optimal, up to ${LOAD.highUpTo} high, and above that very high.`,
      ],
    ],
    limits: [
      [
        'Today',
        `It joins in once its load reaches your ${LOAD.acuteDays}-day load. So a quiet morning never reads as low, and a hard workout shows at once.`,
      ],
      [
        'Days without your devices',
        `A day with no workout and under ${LOAD.minKcal} kcal is left out, not counted as rest. The ratio needs ${LOAD.minAcuteDays} of the last ${LOAD.acuteDays} days, and ${LOAD.minChronicDays} of the last ${LOAD.chronicDays}.`,
      ],
      [
        'Estimated energy',
        `Where active energy is missing, or far too little for your steps, each step counts as ${LOAD.estimatedKcalPerStep} kcal.`,
      ],
      WORKOUTS,
    ],
  },
  stressIndex: {
    title: 'Stress Trend',
    purpose: `Where your heart’s signals stand against your own last ${BASELINE.windowDays} days, and which way they are moving. It cannot tell how you feel, or why.`,
    steps: [
      [
        'The stress index',
        `The notches by which resting heart rate is above your usual, plus the notches by which HRV is below it, averaged over ${STRESS.smoothingDays} days.`,
      ],
      USUAL,
      [
        'The level',
        `Within ${STRESS.levelStep} of zero is usual for you. Beyond that it is above or below your usual, and from ${2 * STRESS.levelStep} well so.`,
      ],
      [
        'The trend',
        `The last ${STRESS.recentDays} days against the ${STRESS.priorDays} before. More than ${STRESS.threshold} higher is rising, more than ${STRESS.threshold} lower is falling, and anything between is steady.`,
      ],
    ],
    limits: [
      [
        'It moves on most days',
        'Ordinary variation is often enough to read as rising or falling, so the card says when a change lies within your usual swing.',
      ],
      [
        'Missing readings',
        `A day needs both readings, and the trend needs ${STRESS.minValuesPerSide} such days on each side.`,
      ],
      ...HEART_READINGS,
    ],
  },
  activityScore: {
    title: 'Activity',
    purpose: 'How much you moved in a day, from 0 to 100.',
    steps: [
      ['Steps', `${ACTIVITY.stepsPoints} points for every ${formatNumber(ACTIVITY.steps)}.`],
      ['Workout minutes', `${ACTIVITY.workoutPoints} points for every ${ACTIVITY.workoutMinutes}.`],
    ],
    limits: [
      ['It needs steps', 'What your watch and phone both recorded counts once.'],
      WORKOUTS,
      UNFINISHED,
    ],
  },
  heartScore: {
    title: 'Heart',
    purpose: `How a day compares with your own last ${BASELINE.windowDays} days, from 0 to 100. It starts at ${HEART.base}, so your average stays near there. It does not rate your heart’s health.`,
    steps: [hrvStep(HEART.hrvPoints), restingStep(HEART.restingHrPoints), USUAL],
    limits: [['Missing readings', 'A day needs both.'], ...HEART_READINGS],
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
      [
        'One night, one tracker',
        'A night belongs to the day on which you wake, by the clock where you were. All its figures come from one tracker, your watch if it saw nearly as much sleep as any. Naps do not count.',
      ],
      [
        'No efficiency, no score',
        'Efficiency is unknown where the tracker recorded only the time asleep and no waking, and for a very short or partly tracked night.',
      ],
      [
        'Partly tracked nights',
        'Where the tracker missed much of the night, its duration is drawn hollow and stays out of averages.',
      ],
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
      [
        'Logged food only',
        'It needs calories and protein, logged here or in another app that you have not switched off.',
      ],
      [
        'Your targets',
        'Each day keeps the targets that held then, so a change in Settings leaves the past as it was.',
      ],
      ['Partly logged days', `They are drawn hollow and stay out of averages. ${FULL_DAY_RULE}`],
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
    limits: [
      [
        'Readings are sparse',
        `So the chart covers ${CARDIO_CAPACITY_DAYS} days on every plan. Without one in that time, the latest is shown with its date.`,
      ],
    ],
  },
};
