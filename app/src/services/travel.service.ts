import type { Instant, Stay } from '@health-trends/core/time';
import { healthSync } from '@/data/days.repo';
import { replaceStays, selectStays } from '@/data/travel.repo';
import type { Context } from './context';

export interface Travel {
  stays: readonly Stay[];
  /** When the phone was last seen in the zone of the last stay. */
  lastSeenAt: Instant;
}

export const readTravel = ({ db, devices: { clock } }: Context): Promise<Travel> =>
  db.read(async (sql) => {
    const stays = await selectStays(sql);
    const last = stays[stays.length - 1];
    // Every launch and foreground syncs, so the last sync tells when the app last ran.
    const sync = last && last.zone !== clock.zone() ? await healthSync(sql) : null;
    return { stays, lastSeenAt: Math.max(last?.since ?? 0, sync?.syncedAt ?? clock.now()) };
  });

export const storeStays = ({ db }: Context, stays: readonly Stay[]): Promise<void> =>
  db.write((sql) => replaceStays(sql, stays));
