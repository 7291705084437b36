import { create } from 'zustand';
import { previewApi } from './api';
import { restoreDevices } from './devices';
import { loadExportInAddress } from './loadSamples';
import { finishReinstall } from './storage';

/** Long enough for the page before a reload to have let go. */
const OTHER_TAB_AFTER_MS = 1000;

export const useStart = create<{ phase: 'starting' | 'otherTab' | 'running' }>(() => ({ phase: 'starting' }));

/** The browser's SQLite serves one tab, so a second one waits until the first has closed. */
export function startPreview(): void {
  window.preview = previewApi;
  const timer = setTimeout(async () => {
    const { pending = [] } = await navigator.locks.query();
    if (pending.length > 0 && useStart.getState().phase === 'starting')
      useStart.setState({ phase: 'otherTab' });
  }, OTHER_TAB_AFTER_MS);

  void navigator.locks.request('preview', async () => {
    clearTimeout(timer);
    // The other tab may have changed what this one read when it loaded.
    if (useStart.getState().phase === 'otherTab') return location.reload();
    await finishReinstall();
    restoreDevices();
    useStart.setState({ phase: 'running' });
    void loadExportInAddress();
    await new Promise(() => undefined);
  });
}
