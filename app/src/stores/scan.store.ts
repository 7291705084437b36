import { SCAN, nextScanAt } from '@health-trends/core/scan';
import { canSeePhotos, type LibraryAccess } from '@/device/library/library.types';
import { scanLibrary, type ScanFailure } from '@/services/autoScan.service';
import type { Context } from '@/services/context';
import {
  clearQueue,
  passOverNewPhotos,
  readInbox,
  removeFromInbox,
  startQueue,
  type InboxPhoto,
} from '@/services/scanQueue.service';
import { useConnection } from './connection.store';
import { createStore } from './createStore';
import { permissionNow } from './plan.store';
import { context } from './runtime';
import { updateSettings } from './settings.store';

export type { InboxPhoto } from '@/services/scanQueue.service';

interface ScanState {
  /** The photos judged to be food, newest first. */
  inbox: InboxPhoto[];
  /** New photos that wait for their turn to be checked. */
  queuedCount: number;
  access: LibraryAccess;
  isScanning: boolean;
  failure: ScanFailure | null;
}

export const useScan = createStore<ScanState>({
  inbox: [],
  queuedCount: 0,
  access: 'unasked',
  isScanning: false,
  failure: null,
});

export const useInboxCount = () => useScan((state) => state.inbox.length);

const show = async (session: Context) => useScan.setState(await readInbox(session));

export const loadScan = (): Promise<void> => show(context());

async function scan(session: Context, limit: number, onClassified?: () => void): Promise<void> {
  if (useScan.getState().isScanning) return;
  useScan.setState({ isScanning: true, failure: null });
  const failure = await scanLibrary(session, limit, async () => {
    await show(session);
    onClassified?.();
  });
  // "Delete all app data" ends the session, and its failure is nothing to show.
  if (session !== context()) return;
  useScan.setState({ isScanning: false, failure });
  await show(session);
}

/** A run that classifies nothing does not start the wait for the next one. */
function startRun(session: Context): Promise<void> {
  const lastScanAt = session.devices.clock.now();
  return scan(session, SCAN.photosPerRun, () => updateSettings({ lastScanAt }));
}

const isDue = ({ devices, settings }: Context) =>
  nextScanAt(settings().lastScanAt, devices.clock.now()) === null;

/** For launch and foreground. */
export async function runAutoScan(): Promise<void> {
  const session = context();
  const access = await session.devices.library.access();
  useScan.setState({ access });
  const { autoScan, consents } = session.settings();
  if (!autoScan) return;
  if (!canSeePhotos(access) || !consents.autoScan || permissionNow('autoScan').refusal === 'needsPro')
    return passOverNewPhotos(session);
  if (useConnection.getState().isReachable && isDue(session)) await startRun(session);
}

/** Carries on with the run that failed. */
export function retryScan(): Promise<void> {
  const session = context();
  return isDue(session) ? startRun(session) : scan(session, useScan.getState().failure?.photosLeft ?? 0);
}

/** Resolves to whether auto-scan is now on. It stays off where the user refuses access to their photos. */
export async function setAutoScan(isOn: boolean): Promise<boolean> {
  const session = context();
  if (isOn) {
    const access = await session.devices.library.requestAccess();
    useScan.setState({ access });
    if (!canSeePhotos(access)) return false;
    if (!session.settings().autoScan) await startQueue(session);
    updateSettings({ autoScan: true });
  } else {
    updateSettings({ autoScan: false });
    await clearQueue(session);
  }
  useScan.setState({ failure: null });
  await show(session);
  return isOn;
}

/** Settings lists the app's photo access only once it has asked, which after a move to a new phone it has not. */
export async function allowLibraryAccess(): Promise<void> {
  const { devices } = context();
  const access = await devices.library.access();
  if (access === 'unasked') useScan.setState({ access: await devices.library.requestAccess() });
  else await devices.openSettings();
}

export const chooseMorePhotos = (): Promise<void> => context().devices.library.chooseMore();

export async function dismissPhoto({ assetId }: InboxPhoto): Promise<void> {
  const session = context();
  await removeFromInbox(session, assetId);
  await show(session);
}
