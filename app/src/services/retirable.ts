import type { Context } from './context';

export interface Retirable {
  context: Context;
  /** Resolves, once the writes under way have ended, to a context that still works. */
  retire(): Promise<Context>;
}

/** `target` with some members replaced. The others are looked up at each use, and not copied. */
const overlay = <Target extends object>(target: Target, replaced: Partial<Target>): Target =>
  new Proxy(target, { get: (_, name): unknown => Reflect.get(name in replaced ? replaced : target, name) });

/**
 * Work keeps the context that it started with. Once that is retired, the work can store and send
 * nothing more, so an answer that comes late cannot bring back what the user has erased.
 */
export function retirable(base: Context): Retirable {
  const { api, db, devices } = base;
  let isRetired = false;
  let writes: Promise<unknown> = Promise.resolve();

  const unlessRetired = <Result>(work: () => Promise<Result>): Promise<Result> =>
    isRetired ? Promise.reject(new Error('The app’s data has been deleted.')) : work();

  // The database needs none of this: its queue already runs earlier work first.
  function awaitedWrite<Result>(work: () => Promise<Result>): Promise<Result> {
    const write = unlessRetired(work);
    writes = Promise.allSettled([writes, write]).then(() => undefined);
    return write;
  }

  return {
    context: {
      ...base,
      db: {
        read: (work) => unlessRetired(() => db.read(work)),
        write: (work) => unlessRetired(() => db.write(work)),
      },
      api: overlay(api, {
        analyseMeal: (...request) => unlessRetired(() => api.analyseMeal(...request)),
        classifyPhoto: (...request) => unlessRetired(() => api.classifyPhoto(...request)),
        writeReport: (...request) => unlessRetired(() => api.writeReport(...request)),
      }),
      devices: overlay(devices, {
        files: overlay(devices.files, {
          write: (...file) => awaitedWrite(() => devices.files.write(...file)),
        }),
        health: overlay(devices.health, {
          saveNutrient: (sample) => awaitedWrite(() => devices.health.saveNutrient(sample)),
        }),
      }),
    },
    async retire() {
      isRetired = true;
      await writes;
      return base;
    },
  };
}
