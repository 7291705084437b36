import type { Settings } from '@health-trends/core/model';
import { zoneCalendar, type Calendar } from '@health-trends/core/time';
import type { Statement } from 'better-sqlite3';
import type { Devices } from '@/device/devices.types';
import { createLocalDevices } from '@/device/localDevices';
import { openContext } from '@/services/context';
import { retirable } from '@/services/retirable';
import { useSettings } from '@/stores/settings.store';
import { databaseFile, replaceDatabaseFile } from '../sqlite';
import { dayOf } from './oracle';

/** Among them are clocks that change at midnight, and by half an hour. */
const ZONES = ['Europe/Prague', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Honolulu'].map(
  (timeZone) => ({
    calendar: zoneCalendar(timeZone),
    format: new Intl.DateTimeFormat('sv', { timeZone }),
  }),
);

const days = new Map<number, number>();

/** From Intl, not from the app's calendar. It is slow, so each answer is remembered. */
function dayAt(zone: number, now: number): number {
  const key = now * ZONES.length + zone;
  const day = days.get(key) ?? dayOf(ZONES[zone]?.format.format(now) ?? '');
  days.set(key, day);
  return day;
}

const unused = () => Promise.reject(new Error('A history makes its own requests.'));

/** A phone whose clock stands still between steps, and whose process can die before any SQL statement. */
export async function createWorld() {
  replaceDatabaseFile();
  const file = databaseFile();
  const run = file.exec.bind(file);
  const compile = file.prepare.bind(file);
  const statements = new Map<string, Statement>();
  const prepare = (source: string) =>
    statements.get(source) ?? statements.set(source, compile(source)).get(source);
  const settings: Settings = { ...useSettings.getState() };

  const world = {
    now: 0,
    zone: 0,
    paidUntil: 0,
    isStoreUp: true,
    /** The process dies when this runs out. */
    statementsLeft: Infinity,
    /** Billing's newest answer, until a transaction stores it. */
    unstoredAnswer: null as number | null,
    onAnswerStored: (_paidUntil: number) => {},
    onCommit: () => {},
    settings,
    run,
    rows: (source: string) => prepare(source)?.all() ?? [],
    calendar: (): Calendar => devices.clock.calendar(),
    today: (): number => dayAt(world.zone, world.now),
    open: async () => retirable(await openContext(devices, () => settings)),
  };

  function stayAlive() {
    if (world.statementsLeft-- <= 0) throw new Error('Killed');
  }
  Object.assign(file, {
    prepare: (source: string) => (stayAlive(), prepare(source)),
    exec(source: string) {
      stayAlive();
      run(source);
      if (source !== 'COMMIT') return;
      world.onCommit();
      if (world.unstoredAnswer !== null) world.onAnswerStored(world.unstoredAnswer);
      world.unstoredAnswer = null;
    },
  });

  async function answer() {
    if (!world.isStoreUp) throw new Error('The store is down.');
    world.unstoredAnswer = world.paidUntil;
    // Like some real stores, it leaves noticing the expiry to the app.
    return { isPro: world.paidUntil > 0, productId: 'pro', expiresAt: world.paidUntil };
  }
  const local = createLocalDevices(unused, unused);
  const devices: Devices = {
    ...local,
    clock: {
      now: () => world.now,
      zone: () => String(world.zone),
      calendar: () => ZONES[world.zone]?.calendar ?? local.clock.calendar(),
    },
    billing: { getProducts: unused, purchase: answer, restore: answer, getEntitlement: answer },
  };

  await world.open();
  run('CREATE TABLE answers (id INTEGER PRIMARY KEY)');
  return world;
}

export type World = Awaited<ReturnType<typeof createWorld>>;
