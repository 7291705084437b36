// An entry of its own, so that only what reads an export bundles the zip and XML readers.
export { ExportError } from './errors';
export { isClinicalName, type ExportFile } from './exportFile';
export { readExport, type HealthExport } from './readExport';
export { setInflater } from './zip';
