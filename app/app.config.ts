import type { ExpoConfig } from 'expo/config';

// The iPhone simulator shares the Mac's loopback address, so this reaches `npm run server`.
const DEVELOPMENT_BACKEND = 'http://localhost:8787';

// Xcode names its configuration when it runs this file to embed the result in the app.
const isRelease = !(process.env.CONFIGURATION ?? 'Debug').includes('Debug');

/** Photos and health figures travel to this address, so a release is not built without HTTPS. */
function backendUrl(): string {
  const address = process.env.BACKEND_URL || (isRelease ? '' : DEVELOPMENT_BACKEND);
  const shape = isRelease ? /^https:\/\/[^?#\s]+$/ : /^https?:\/\/[^?#\s]+$/;
  if (shape.test(address) && URL.canParse(address)) return address.replace(/\/+$/, '');
  // Xcode shows a line that starts with "error:" as the reason for a failed build.
  throw new Error(
    `\nerror: BACKEND_URL is ${address ? `"${address}"` : 'not set'}. Set it to the backend's address, such as ` +
      'https://api.example.com, in the environment or in app/.env. A release build needs HTTPS.',
  );
}

const config: ExpoConfig = {
  name: 'Health Trends',
  slug: 'health-trends',
  version: '1.2.0',
  platforms: ['ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: process.env.IOS_BUNDLE_ID ?? 'app.healthtrends.iphone',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    // The library would keep the settings out of backups, and a new phone would lose the user's targets.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    // CocoaPods adds the libraries' own reasons for the system APIs that they call.
    privacyManifests: {
      NSPrivacyTracking: false,
      // The backend counts requests by install ID for a day. It keeps no photo and no figure.
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeDeviceID',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
      ],
    },
  },
  updates: { enabled: false },
  extra: { backendUrl: backendUrl() },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    // An app that Xcode 27 builds without the scene life cycle is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Health Trends reads your activity, heart, sleep, mindfulness and nutrition data to work out your trends and scores on this iPhone. If you ask for a report, and agree first, daily figures are uploaded to our server to write it.',
        NSHealthUpdateUsageDescription:
          'Health Trends saves the calories, protein, carbs and fat of meals that you choose to send to Health.',
        background: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'Health Trends uses the camera to photograph meals that you want to log. If you agree, a photo is uploaded to our server to estimate its calories.',
        microphonePermission: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-media-library',
      {
        photosPermission:
          'Health Trends uploads the meal photos that you pick to our server, to estimate their calories. If you switch auto-scan on, it uploads each new photo, food or not, to find meals.',
        savePhotosPermission: false,
        // The Inbox offers the choice of photos itself, so iOS need not ask at each launch.
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
  ],
};

export default config;
