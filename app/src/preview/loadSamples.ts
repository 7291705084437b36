import { datesOf, type HistoryKind, type SampleSet } from '@health-trends/core/localHealth';
import { proxy, wrap, type Remote } from 'comlink';
import { clearDays } from '@/data/days.repo';
import { runInQueue } from '@/data/runInQueue';
import { replaceStays } from '@/data/travel.repo';
import { tick } from '@/stores/clock.store';
import { loadRecentDays } from '@/stores/health.store';
import { stopRefresh } from '@/stores/refresh.store';
import { context } from '@/stores/runtime';
import { loadTravel } from '@/stores/travel.store';
import { browserZone, devices, whenRestored } from './devices';
import { usePanel, usePhone, type PhoneState } from './panel.store';
import { foreground, setPhone, whenLaunched } from './phone';
import type { SampleWork } from './samples.worker';
import { storeHealth } from './storage';

/** An export opens on the evening of its last day. */
const EVENING_MINUTE = 20 * 60;
const MORNING_MINUTE = 9 * 60;

interface Loaded extends Pick<PhoneState, 'source' | 'setTime'> {
  samples: SampleSet;
}

async function inWorker(job: (work: Remote<SampleWork>) => Promise<Loaded>): Promise<Loaded> {
  const worker = new Worker(new URL('./samples.worker', window.location.href));
  const crash = new Promise<never>((_, reject) => {
    worker.onerror = () =>
      reject(new Error('The reader could not run. Check that the preview is still served.'));
  });
  return Promise.race([job(wrap(worker)), crash]).finally(() => worker.terminate());
}

async function install({ samples, ...changes }: Loaded): Promise<void> {
  await Promise.all([whenRestored(), whenLaunched()]);
  await storeHealth('samples', samples);
  stopRefresh();
  devices.health.set({ samples });
  setPhone(changes);
  try {
    // Other samples are another life, lived in the zone that the phone is in now.
    await context().db.write((sql) => clearDays(sql).then(() => replaceStays(sql, [])));
    await loadTravel();
  } finally {
    tick();
    await loadRecentDays();
  }
  await foreground();
}

/** Loads take turns. One that fails shows why, and leaves the earlier data in place. */
function load(label: string, job: (work: Remote<SampleWork>) => Promise<Loaded>): Promise<void> {
  return runInQueue(devices, async () => {
    usePanel.setState({ loading: { label, share: null }, error: null });
    try {
      await install(await inWorker(job));
      usePanel.setState({ loading: null, isOpen: false });
    } catch (error) {
      const message = error instanceof Error ? error.message : String(error);
      usePanel.setState({ loading: null, error: message, isOpen: true });
    }
  });
}

function loadExportFrom(name: string, open: () => Promise<Blob>): Promise<void> {
  const label = `Reading ${name}`;
  return load(label, async (work) => {
    let isReading = true;
    // Progress comes by a channel of its own, so it can arrive after the result.
    const onProgress = (share: number) => isReading && usePanel.setState({ loading: { label, share } });
    const { samples, skippedRecords } = await work
      .readExport(await open(), proxy(onProgress))
      .finally(() => (isReading = false));
    const calendar = devices.clock.calendar();
    const dates = datesOf(samples, calendar);
    if (!dates) throw new Error('The export holds no dates.');
    return {
      samples,
      source: { kind: 'export', name, skippedRecords, ...dates },
      setTime: calendar.instantAt(dates.last, EVENING_MINUTE),
    };
  });
}

export const loadExport = (file: File): Promise<void> => loadExportFrom(file.name, async () => file);

/** Unlike decodeURIComponent, this decoder does not throw on a stray per cent sign. */
const fileNameIn = (address: string) =>
  new URLSearchParams(`name=${address.split('/').pop()}`).get('name') || 'export';

/** Opens the export that `npm start -- EXPORT` serves and names in the page's address. */
export async function loadExportInAddress(): Promise<void> {
  const address = new URLSearchParams(location.search).get('export');
  if (address === null) return;
  usePanel.setState({ isOpen: true });
  await loadExportFrom(fileNameIn(address), async () => {
    const response = await fetch(address, { mode: 'same-origin' }).catch(() => null);
    if (!response?.ok) throw new Error('The export could not be fetched from this preview’s server.');
    return response.blob();
  });
  history.replaceState(null, '', location.pathname);
}

/** A time that was set by hand stays. Otherwise it is the real time, but late enough to have last night's sleep. */
function timeForSample(): PhoneState['setTime'] {
  const { source, setTime } = usePhone.getState();
  if (setTime !== null && source?.kind !== 'export') return devices.clock.now();
  const calendar = devices.clock.calendar();
  const morning = calendar.instantAt(calendar.dateOf(Date.now()), MORNING_MINUTE);
  return Date.now() < morning ? morning : null;
}

export function loadSample(kind: HistoryKind, { days }: { days?: number } = {}): Promise<void> {
  return load('Making the sample', async (work) => {
    const calendar = devices.clock.calendar();
    const today = calendar.dateOf(timeForSample() ?? Date.now());
    const samples = await work.sampleHistory(kind, today, usePhone.getState().zone ?? browserZone(), days);
    const first = datesOf(samples, calendar)?.first ?? today;
    return { samples, source: { kind, first }, setTime: timeForSample() };
  });
}
