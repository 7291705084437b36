import { devices } from './devices';
import { loadExport, loadSample } from './loadSamples';
import { changePhone, foreground, freshInstall, setNow } from './phone';

/** The panel's controls, for browser tests and benchmarks. Each resolves when the app has caught up. */
export const previewApi = {
  devices,
  loadExport,
  loadSample,
  setNow,
  change: changePhone,
  foreground,
  freshInstall,
};

declare global {
  interface Window {
    preview: typeof previewApi;
  }
}
