// Builds the app's web version into dist/preview, unless that is newer than all of its source.
import { readdirSync, statSync, utimesSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expo } from './expo';

const OUTPUT = resolve('dist/preview');
const PAGE = join(OUTPUT, 'index.html');
const SOURCE_FOLDERS = ['app/src', 'app/assets', 'core/src', 'core/data'];
const SOURCE_FILES = ['package-lock.json', 'app/app.config.ts', 'app/metro.config.js'];
const GENERATED = /uniwind-env\.d\.ts$/;

const modified = (path: string) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name));

const sources = [...SOURCE_FILES, ...SOURCE_FOLDERS.flatMap(filesIn)].filter((path) => !GENERATED.test(path));
const builtAt = modified(PAGE);

if (sources.some((path) => modified(path) > builtAt)) {
  console.error('Building the preview. This takes about a minute.');
  const startedAt = new Date();
  expo(['export', '--platform', 'web', '--output-dir', OUTPUT]);
  // A file saved during the build then counts as newer.
  utimesSync(PAGE, startedAt, startedAt);
}
