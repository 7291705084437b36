// Checks what can be known of the iPhone build without a Mac: the Hermes bundle and the native project's settings.
import { strict as assert } from 'node:assert';
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expo } from './expo';

const MAX_BUNDLE_BYTES = 8_000_000;
const PREVIEW_ONLY = /\/src\/(preview|localHealth)\/|\/local(?!Billing)[A-Z]\w+\.ts|\.web\.tsx?$|\/testing\//;
const NATIVE_PROJECT = 'app/ios';
const EMBED_CONFIG = 'node_modules/expo-constants/scripts/getAppConfig.js';
const USAGE_STRINGS = [
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function findIn(folder: string, ending: string): string {
  const name = readdirSync(folder, { recursive: true, encoding: 'utf8' }).find((path) =>
    path.endsWith(ending),
  );
  assert(name, `No ${ending} file in ${folder}`);
  return join(folder, name);
}

function checkBundle(): void {
  const folder = mkdtempSync(join(tmpdir(), 'iphone-bundle-'));
  expo(['export', '--platform', 'ios', '--source-maps', '--output-dir', folder]);
  const { size } = statSync(findIn(folder, '.hbc'));
  const { sources } = JSON.parse(readFileSync(findIn(folder, '.hbc.map'), 'utf8')) as { sources: string[] };
  // Exported assets are named by their hash.
  const tables = readFileSync('core/data/foods.txt');
  const hasTables = existsSync(join(folder, 'assets', createHash('md5').update(tables).digest('hex')));
  rmSync(folder, { recursive: true });

  console.log(`The Hermes bundle has ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules.`);
  assert(hasTables, 'The food tables are not among the assets');
  assert(size < MAX_BUNDLE_BYTES, 'The bundle is too large');
  assert(
    sources.some((path) => path.endsWith('iphoneHealth.ts')),
    'The bundle lacks the HealthKit reader',
  );
  assert.deepEqual(
    sources.filter((path) => !path.includes('node_modules') && PREVIEW_ONLY.test(path)),
    [],
  );
}

function checkNativeProject(): void {
  const isOwnProject = existsSync(NATIVE_PROJECT);
  expo(['prebuild', '--platform', 'ios', '--no-install']);
  const read = (ending: string) => readFileSync(findIn(NATIVE_PROJECT, ending), 'utf8');
  const [entitlements, info, project, delegate, privacy] = [
    read('.entitlements'),
    read('HealthTrends/Info.plist'),
    read('.pbxproj'),
    read('HealthTrends/AppDelegate.swift'),
    read('HealthTrends/PrivacyInfo.xcprivacy'),
  ];
  if (!isOwnProject) rmSync(NATIVE_PROJECT, { recursive: true });

  assert.match(entitlements, /<key>com\.apple\.developer\.healthkit<\/key>\s*<true\/>/);
  assert.doesNotMatch(entitlements, /background-delivery/);
  assert.match(project, /TARGETED_DEVICE_FAMILY = "?1"?;/);
  assert.doesNotMatch(info, /<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>/);
  assert.match(info, /<string>EXExpoAppSceneDelegate<\/string>/);
  assert.match(delegate, /ExpoReactNativeFactoryProvider/);
  assert.match(info, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  assert.match(privacy, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  // The development client adds the local network, and removes it from a release build.
  const asked = [
    ...info.matchAll(/<key>(NS(?!LocalNetwork)\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g),
  ];
  assert.deepEqual(asked.map(([, key]) => key).sort(), USAGE_STRINGS);
  asked.forEach(([, key, text]) =>
    assert.match(text ?? '', /^Health Trends /, `${key} has a library's default text`),
  );
  console.log('The native project is iPhone only, has HealthKit, and asks only for what the app uses.');
}

/** Runs the script with which Xcode embeds the configuration in a release build. */
function checkBackendAddress(): void {
  const folder = mkdtempSync(join(tmpdir(), 'iphone-config-'));
  const embed = (BACKEND_URL: string) =>
    spawnSync(process.execPath, [EMBED_CONFIG, resolve('app'), folder], {
      encoding: 'utf8',
      env: { ...process.env, CONFIGURATION: 'Release', EXPO_NO_DOTENV: '1', BACKEND_URL },
    });
  for (const address of ['', 'http://api.example.com', 'api.example.com', 'https://']) {
    const { status, stderr } = embed(address);
    assert.notEqual(status, 0, `A release was configured with "${address}"`);
    assert.match(stderr, /^error: BACKEND_URL is /m);
  }
  assert.equal(embed('https://api.example.com/').status, 0);
  assert.match(
    readFileSync(join(folder, 'app.config'), 'utf8'),
    /"backendUrl":"https:\/\/api\.example\.com"/,
  );
  rmSync(folder, { recursive: true });
  console.log('A release builds only with an HTTPS backend.');
}

checkBackendAddress();
checkBundle();
checkNativeProject();
