import type { SampleSet } from '@health-trends/core/localHealth';
import { createStore, get, set } from 'idb-keyval';
import type { OwnSample } from '@/device/health/localHealth';
import { PHONE_KEY } from './panel.store';

const HEALTH_DATABASE = 'preview-health';
const REINSTALL_FLAG = 'preview-reinstall';

interface StoredHealth {
  samples: SampleSet;
  ownSamples: readonly OwnSample[];
}

const healthStore = createStore(HEALTH_DATABASE, 'health');

export const storedHealth = <Key extends keyof StoredHealth>(key: Key) =>
  get<StoredHealth[Key]>(key, healthStore);

export const storeHealth = <Key extends keyof StoredHealth>(key: Key, value: StoredHealth[Key]) =>
  set(key, value, healthStore);

/** After a reload, the last page's SQLite worker can hold its files for a moment longer. */
export async function whenFilesAreFree(): Promise<void> {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (navigation?.type !== 'reload') return;
  const worker = new Worker(new URL('./freeFiles.worker', window.location.href));
  await new Promise((resolve) => (worker.onmessage = worker.onerror = resolve));
  worker.terminate();
}

/** The database's files are in use while the app runs, so they are removed after a reload. */
export function reinstall(): void {
  sessionStorage.setItem(REINSTALL_FLAG, 'yes');
  location.reload();
}

/** Removes what the app has stored. As on an iPhone, Health's samples stay. */
export async function finishReinstall(): Promise<void> {
  if (sessionStorage.getItem(REINSTALL_FLAG) === null) return;
  sessionStorage.removeItem(REINSTALL_FLAG);
  const files = await navigator.storage.getDirectory();
  for await (const name of files.keys()) await files.removeEntry(name, { recursive: true });
  for (const key of Object.keys(localStorage)) if (key !== PHONE_KEY) localStorage.removeItem(key);
  for (const { name } of await indexedDB.databases()) {
    if (name && name !== HEALTH_DATABASE) indexedDB.deleteDatabase(name);
  }
}
