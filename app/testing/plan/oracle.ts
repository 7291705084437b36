// The plan's rules said a second time, from the product's promises and without core/plan.

export type Kind = 'photo' | 'autoScan' | 'report';
export type Plan = 'free' | 'pro';

export const HOUR = 3_600_000;

/** Days count from 1970, so that no date arithmetic is shared with the app. */
export const dayOf = (date: string) => Math.round(new Date(`${date}T00:00:00Z`).getTime() / (24 * HOUR));

export class Oracle {
  /** One entry for each answer that was stored. */
  readonly ledger: { isReport: boolean; day: number }[] = [];
  belief = { isPro: false, until: 0, checkedAt: 0 };
  private lastReportDay = -Infinity;

  noteCheck(paidUntil: number, now: number) {
    this.belief = { isPro: paidUntil > now, until: paidUntil, checkedAt: now };
  }

  noteUse(kind: Kind, day: number) {
    this.ledger.push({ isReport: kind === 'report', day });
    if (kind === 'report') this.lastReportDay = day;
  }

  noteDay(day: number) {
    this.lastReportDay = Math.min(this.lastReportDay, day);
  }

  planAt(now: number): Plan {
    const hours = (now - this.belief.checkedAt) / HOUR;
    return this.belief.isPro && hours >= -24 && hours <= 72 ? 'pro' : 'free';
  }

  usesOn(day: number, isReport: boolean) {
    return this.ledger.filter((use) => use.day === day && use.isReport === isReport).length;
  }

  /** `today` is when the question is asked, and `day` when the use would be made. */
  left(kind: Kind, plan: Plan, today: number, day = today): number {
    if (kind === 'report') {
      const waited = day - Math.min(this.lastReportDay, today);
      return waited >= (plan === 'pro' ? 1 : 7) && this.usesOn(day, true) === 0 ? 1 : 0;
    }
    const limit = { photo: { free: 3, pro: 30 }, autoScan: { free: 0, pro: 25 } }[kind][plan];
    return Math.max(0, limit - this.usesOn(day, false));
  }

  comesBackOn(kind: Kind, plan: Plan, today: number): number {
    let day = today + 1;
    while (this.left(kind, plan, today, day) === 0) day++;
    return day;
  }
}
