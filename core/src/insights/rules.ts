// Every threshold of the insights, so that the methods and their explanations cannot drift apart.

/** How far back the usual range, the patterns and the fuel comparison look, whatever the chosen window. */
export const HISTORY_DAYS = 90;

export const USUAL_RANGE = { minDays: 10, share: 0.8 } as const;

export const CHANGE = {
  /** The chance that a steady metric is called changed. It is low because a user looks at a dozen. */
  falseAlarmRate: 0.01,
  /** Each window needs this many values, and this share of its days. */
  minDays: 4,
  minShare: 0.2,
  /** Day-to-day variation cannot be judged from fewer values. */
  minHistoryDays: 21,
} as const;

export const PATTERN = {
  /** The chance that a user with no link at all is shown one, shared among all the comparisons made. */
  falseAlarmRate: 0.045,
  minDays: 30,
  minGroupDays: 10,
  /** Tags are rarer than halves, so fewer days with one, and without it, will do. */
  minTaggedDays: 6,
} as const;

export const FUEL = { minGroupDays: 5, falseAlarmRate: 0.01 } as const;

export const PLANNER = {
  stepMinutes: 5,
  /** The slider reaches this far beyond the minutes already done. */
  reachMinutes: 180,
  /** Assumed until there are enough days with and without a workout to learn the user's own. */
  kcalPerMinute: 7,
  maxKcalPerMinute: 20,
  minDays: 3,
  /** Everyday movement is taken to spread evenly between these wall-clock minutes. */
  activeFrom: 7 * 60,
  activeUntil: 22 * 60,
} as const;

export const REGULARITY = { minNights: 3 } as const;
