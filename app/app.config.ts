import type { ExpoConfig } from 'expo/config';

// The iPhone simulator shares the Mac's loopback address, so this reaches `npm run server`.
const DEVELOPMENT_BACKEND = 'http://localhost:8787';

/** Photos and health numbers travel to this address. A release refuses to send them without HTTPS. */
const backendUrl = (process.env.BACKEND_URL ?? DEVELOPMENT_BACKEND).replace(/\/+$/, '');

const config: ExpoConfig = {
  name: 'Health Trends',
  slug: 'health-trends',
  version: '1.0.0',
  platforms: ['ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: process.env.IOS_BUNDLE_ID ?? 'app.healthtrends.iphone',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  extra: { backendUrl },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Health Trends reads your activity, heart, sleep and nutrition data to work out your trends and scores on this iPhone.',
        NSHealthUpdateUsageDescription:
          'Health Trends saves the calories, protein, carbs and fat of meals that you choose to send to Health.',
        background: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Health Trends uses the camera to photograph meals that you want to log.',
        microphonePermission: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-media-library',
      {
        photosPermission:
          'Health Trends reads the meal photos that you pick and, if you switch auto-scan on, looks for meals among your new photos.',
        savePhotosPermission: false,
        // The Inbox offers the choice of photos itself, so iOS need not ask at each launch.
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
  ],
};

export default config;
