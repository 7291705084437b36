import { SCAN, nextScanAt } from '@health-trends/core/scan';
import { canSeePhotos, type LibraryAccess } from '@/device/library/library.types';
import { scanLibrary, type ScanFailure } from '@/services/autoScan.service';
import type { Context } from '@/services/context';
import {
  clearQueue,
  notePause,
  readInbox,
  setDismissed,
  startQueue,
  type InboxPhoto,
} from '@/services/scanQueue.service';
import { useCapture } from './capture.store';
import { useConnection } from './connection.store';
import { createStore } from './createStore';
import { permissionNow, usePlan } from './plan.store';
import { context as currentContext } from './runtime';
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

const show = async (context: Context) => useScan.setState(await readInbox(context));

export const loadScan = (): Promise<void> => show(currentContext());

async function scan(context: Context, limit: number, onClassified?: () => void): Promise<void> {
  if (useScan.getState().isScanning) return;
  useScan.setState({ isScanning: true, failure: null });
  const failure = await scanLibrary(context, limit, async () => {
    await show(context);
    onClassified?.();
  });
  // "Delete all app data" retires the context, and its failure is nothing to show.
  if (context !== currentContext()) return;
  useScan.setState({ isScanning: false, failure });
  await show(context);
}

/** A run that classifies nothing does not start the wait for the next one. */
function startRun(context: Context): Promise<void> {
  const lastScanAt = context.devices.clock.now();
  return scan(context, SCAN.photosPerRun, () => updateSettings({ lastScanAt }));
}

const isDue = ({ devices, settings }: Context) =>
  nextScanAt(settings().lastScanAt, devices.clock.now()) === null;

/** For launch and foreground. */
export async function runAutoScan(): Promise<void> {
  const context = currentContext();
  const access = await context.devices.library.access();
  useScan.setState({ access });
  const { autoScan, consents } = context.settings();
  if (!autoScan) return;
  await notePause(context);
  if (!canSeePhotos(access) || !consents.autoScan || permissionNow('autoScan').refusal === 'needsPro') return;
  if (useConnection.getState().isReachable && isDue(context)) await startRun(context);
}

/** Carries on with the run that failed. */
export function retryScan(): Promise<void> {
  const context = currentContext();
  return isDue(context) ? startRun(context) : scan(context, useScan.getState().failure?.photosLeft ?? 0);
}

/** Resolves to whether auto-scan is now on. It stays off where the user refuses access to their photos. */
export async function setAutoScan(isOn: boolean): Promise<boolean> {
  const context = currentContext();
  if (isOn) {
    const access = await context.devices.library.requestAccess();
    useScan.setState({ access });
    if (!canSeePhotos(access)) return false;
    if (!context.settings().autoScan) await startQueue(context);
    updateSettings({ autoScan: true });
  } else {
    updateSettings({ autoScan: false });
    await clearQueue(context);
  }
  useScan.setState({ failure: null });
  await show(context);
  return isOn;
}

/** Settings lists the app's photo access only once it has asked, which after a move to a new phone it has not. */
export async function allowLibraryAccess(): Promise<void> {
  const { devices } = currentContext();
  const access = await devices.library.access();
  if (access === 'unasked') useScan.setState({ access: await devices.library.requestAccess() });
  else await devices.openSettings();
}

export const chooseMorePhotos = (): Promise<void> => currentContext().devices.library.chooseMore();

export async function setPhotoDismissed({ assetId }: InboxPhoto, isDismissed: boolean): Promise<void> {
  const context = currentContext();
  await setDismissed(context, assetId, isDismissed);
  await show(context);
}

// A pause can begin or end while the app is open. What fails here is done again before the next run.
usePlan.subscribe(({ entitlement }, before) => {
  const wasChecked = before.entitlement.lastVerifiedAt > 0 && entitlement.lastVerifiedAt > 0;
  const hasChanged =
    entitlement.isPro !== before.entitlement.isPro || entitlement.expiresAt !== before.entitlement.expiresAt;
  if (wasChecked && hasChanged && currentContext().settings().autoScan)
    notePause(currentContext()).catch(() => undefined);
});

// A photo that the user picks from the Library leaves the Inbox.
useCapture.subscribe(({ drafts }, before) => {
  if (drafts.length > before.drafts.length) loadScan().catch(() => undefined);
});
