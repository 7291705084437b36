import { firstOpenDate } from '@health-trends/core/plan';
import type { LocalDate } from '@health-trends/core/time';
import { useToday } from './clock.store';
import { whenAllowed, type PaywallOpener } from './paywall.store';
import { useTier } from './plan.store';

/** The oldest day that the tier's window holds. */
export const useFirstOpenDate = (): LocalDate => firstOpenDate(useTier(), useToday());

/** Runs `open` where the tier's window holds the date. A date that Pro would open leads to the Paywall first. */
export const whenDayOpens = (navigation: PaywallOpener, date: LocalDate, open: () => void): void =>
  whenAllowed(navigation, { date }, open);
