import { daysIn, type ScoredDay } from '../scores';
import { addDays, rangeEnding, type LocalDate } from '../time';
import { columnOf, countedDays, knownIn, totalLoadOf } from './columns';
import { FUEL, HISTORY_DAYS } from './rules';
import { differenceOf, type Difference } from './statistics/difference';
import { byGroup, cutsOf, groupsAt } from './statistics/splits';

const INTAKES = ['dietKcal', 'protein', 'carbs', 'fat'] as const;

/** Its `averages` are those of the easy days and of the hard days. */
export interface Intake extends Difference {
  metric: (typeof INTAKES)[number];
}

export interface ComparedFuel {
  status: 'compared';
  /** The load from which a day is hard. */
  cut: number;
  easyDays: number;
  hardDays: number;
  /** Days with some food logged, but too little to count. */
  partialDays: number;
  intakes: Intake[];
}

export type Fuel = ComparedFuel | { status: 'needsDays'; missingDays: number } | { status: 'tooSteady' };

/** Intake on the harder and the easier of the fully logged days among the 90 before today. */
export function fuelOf(days: readonly ScoredDay[], today: LocalDate): Fuel {
  const range = rangeEnding(addDays(today, -1), HISTORY_DAYS);
  const logged = countedDays(days, 'dietKcal', range);
  const loads = columnOf(logged, totalLoadOf);
  const missingDays = 2 * FUEL.minGroupDays - knownIn(loads).length;
  if (missingDays > 0) return { status: 'needsDays', missingDays };
  // The natural break where there is one.
  const cut = cutsOf(knownIn(loads), FUEL.minGroupDays).pop();
  if (cut === undefined) return { status: 'tooSteady' };

  const groups = groupsAt(loads, cut);
  const intakes = INTAKES.flatMap((metric) => {
    const column = columnOf(logged, (day) => (day.load.day ? day.metrics[metric] : null));
    if (byGroup(column, groups).some(({ length }) => length < FUEL.minGroupDays)) return [];
    // Eating more on a Saturday that is always a long run is the answer sought, not a distortion of it.
    return [
      {
        metric,
        ...differenceOf(column, groups, { falseAlarmRate: FUEL.falseAlarmRate, allowsForWeekdays: false }),
      },
    ];
  });
  const [easy, hard] = byGroup(loads, groups);
  const partial = daysIn(days, range).filter(
    (day, index) => day && !day.isUnfinished && day.metrics.dietKcal !== null && !logged[index],
  );
  return {
    status: 'compared',
    cut,
    easyDays: easy.length,
    hardDays: hard.length,
    partialDays: partial.length,
    intakes,
  };
}
