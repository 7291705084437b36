import { devices } from './devices';
import { loadExport, loadSample } from './loadSamples';
import { changePhone, foreground, forgetAsking, freshInstall, setNow } from './phone';

/** The panel's controls, for browser tests and benchmarks. Each resolves when the app has caught up. */
export const previewApi = {
  devices,
  loadExport,
  loadSample,
  setNow,
  change: changePhone,
  foreground,
  forgetAsking,
  freshInstall,
};

declare global {
  interface Window {
    preview: typeof previewApi;
  }
}
