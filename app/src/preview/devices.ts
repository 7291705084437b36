import { EMPTY_SAMPLES } from '@health-trends/core/localHealth';
import { createLocalDevices, type LocalDevices } from '@/device/localDevices';
import { usePanel, usePhone, type PhoneState } from './panel.store';
import { upgradeSamples } from './upgradeSamples';
import { storeHealth, storedHealth } from './storage';

export const ACCESS_SECTION_ID = 'preview-access';

export const browserZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

async function showPermissions(): Promise<void> {
  usePanel.setState({ isOpen: true });
  requestAnimationFrame(() => {
    const section = document.getElementById(ACCESS_SECTION_ID);
    section?.setAttribute('open', '');
    section?.querySelector('summary')?.focus();
    section?.scrollIntoView({ block: 'start' });
  });
}

const local = createLocalDevices((path, request) => fetch(`/api${path}`, request), showPermissions);
const { clock, health, network } = local;

/** Samples appear as the clock passes them. An export's last day is whole, as on the command line. */
function visibleUntil(): number {
  const { source } = usePhone.getState();
  const isAtEnd = source?.kind === 'export' && clock.calendar().dateOf(clock.now()) >= source.last;
  return source === null || isAtEnd ? Infinity : clock.now();
}

async function restoreHealth(): Promise<void> {
  const [samples = EMPTY_SAMPLES, ownSamples = []] = await Promise.all([
    storedHealth('samples'),
    storedHealth('ownSamples'),
  ]);
  health.set({ samples: upgradeSamples(samples), ownSamples, visibleUntil });
  health.onOwnSamplesChange((written) => void storeHealth('ownSamples', written));
}

let restored: Promise<void> | undefined;

/** The app opens from its cache at once. Only its calls to Health wait for the stored samples. */
export const whenRestored = () => (restored ??= restoreHealth());

const onceRestored =
  <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
  (...args: Args) =>
    whenRestored().then(() => call(...args));

export const devices: LocalDevices = {
  ...local,
  health: {
    ...health,
    read: onceRestored(health.read),
    lastHeartRateAt: onceRestored(health.lastHeartRateAt),
    lastVo2maxBefore: onceRestored(health.lastVo2maxBefore),
    savedEntryIds: onceRestored(health.savedEntryIds),
    saveNutrient: onceRestored(health.saveNutrient),
    deleteNutrient: onceRestored(health.deleteNutrient),
    deleteOwnSamples: onceRestored(health.deleteOwnSamples),
  },
};

/** Applies the panel's switches to the devices. */
export function applyToDevices(changes: Partial<PhoneState>): void {
  const { setTime, zone, isOnline, source, ...access } = changes;
  if (zone !== undefined) clock.travelTo(zone ?? browserZone());
  if (setTime !== undefined) clock.set(setTime ?? Date.now());
  if (isOnline !== undefined) network.setOnline(isOnline);
  health.set(access);
}

export function restoreDevices(): void {
  const { zone, ...rest } = usePhone.getState();
  // Until a zone is chosen the clock keeps the system's calendar, as an iPhone's does.
  applyToDevices(zone === null ? rest : { ...rest, zone });
  // A clock that was set by hand stands still while the page is closed, so an export stays on its last day.
  addEventListener('pagehide', () => {
    if (usePhone.getState().setTime !== null) usePhone.setState({ setTime: clock.now() });
  });
}
