import { create } from 'zustand';
import { launch } from '@/stores/lifecycle.store';
import { previewApi } from './api';
import { devices, restoreDevices } from './devices';
import { restoreLibrary } from './library';
import { loadExportInAddress } from './loadSamples';
import { finishReinstall, whenFilesAreFree } from './storage';

/** Long enough for the page before a reload to have let go. */
const OTHER_TAB_AFTER_MS = 1000;

const OTHER_TAB = {
  title: 'The preview is open in another tab',
  advice: 'Its database serves one tab at a time. Close the other tab, and this one starts.',
};

const NO_STORAGE = {
  title: 'The preview cannot use this browser’s storage',
  advice: 'Open it at 127.0.0.1 or over HTTPS, in a window that is not private, and reload.',
};

interface Start {
  isRunning: boolean;
  obstacle: { title: string; advice: string } | null;
}

export const useStart = create<Start>(() => ({ isRunning: false, obstacle: null }));

/** The browser's SQLite serves one tab, so a second one waits until the first has closed. */
async function runInOneTab(run: () => Promise<void>): Promise<void> {
  const { locks } = navigator;
  const isFree = await new Promise<boolean>((resolve, reject) => {
    const timer = setTimeout(async () => {
      if ((await locks.query()).pending?.length) resolve(false);
    }, OTHER_TAB_AFTER_MS);
    const holdUntilClosed = () => {
      clearTimeout(timer);
      // The other tab may have changed what this one read when it loaded.
      if (useStart.getState().obstacle) location.reload();
      resolve(true);
      return new Promise(() => undefined);
    };
    locks.request('preview', holdUntilClosed).catch(reject);
  });
  if (isFree) await run();
  else useStart.setState({ obstacle: OTHER_TAB });
}

export function startPreview(): void {
  window.preview = previewApi;
  runInOneTab(async () => {
    await whenFilesAreFree();
    await finishReinstall();
    restoreDevices();
    await restoreLibrary();
    void launch(devices);
    useStart.setState({ isRunning: true });
    void loadExportInAddress();
  }).catch(() => useStart.setState({ obstacle: NO_STORAGE }));
}
