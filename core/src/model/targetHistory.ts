import { addDays, type LocalDate } from '../time';
import { DEFAULT_TARGETS, type Settings, type Targets } from './settings';

/** Each change of targets, in date order. The first entry also holds before its date. */
export type TargetHistory = readonly (Targets & { from: LocalDate })[];

export function targetsOn(history: TargetHistory, date: LocalDate): Targets {
  let index = history.length - 1;
  while (index > 0 && (history[index]?.from ?? date) > date) index--;
  return history[index] ?? DEFAULT_TARGETS;
}

type DatedTargets = Pick<Settings, keyof Targets | 'pastTargets'>;

export const targetHistoryOf = ({ pastTargets, ...current }: DatedTargets): TargetHistory =>
  [...pastTargets, current].map(({ kcalTarget, proteinTarget }, index) => ({
    from: pastTargets[index - 1]?.until ?? '',
    kcalTarget,
    proteinTarget,
  }));

/** Sets the targets from today on. Earlier dates keep theirs. */
export function withTargets(settings: DatedTargets, targets: Targets, today: LocalDate): DatedTargets {
  const { kcalTarget, proteinTarget } = targetsOn(targetHistoryOf(settings), addDays(today, -1));
  const earlier = settings.pastTargets.filter(({ until }) => until < today);
  const isSame = kcalTarget === targets.kcalTarget && proteinTarget === targets.proteinTarget;
  return {
    ...targets,
    pastTargets: isSame ? earlier : [...earlier, { kcalTarget, proteinTarget, until: today }],
  };
}
