// What has native code is replaced here, by its maker's mock where there is one.
jest.mock('expo-sqlite', () => jest.requireActual<object>('./sqlite'));
jest.mock('@/device/files/cachePath', () => ({ cachePathOf: () => ':memory:' }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
  SafeAreaListener: ({ children }: { children: unknown }) => children,
}));
jest.mock('uniwind', () => ({
  Uniwind: { updateInsets: () => undefined },
  useUniwind: () => ({ theme: 'light' }),
  useResolveClassNames: () => ({}),
  withUniwind: (component: unknown) => component,
  useCSSVariable: (names: string | string[]) =>
    Array.isArray(names) ? names.map(() => '#808080') : '#808080',
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ measurementSystem: 'metric', decimalSeparator: '.' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
  };
});
// Metro takes the source too. Only there can Babel turn its gestures into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual<object>('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// Its timers would change the screens at a different moment on each run. The browser tests cover it.
jest.mock('@/navigation/useWarmTabs', () => ({ useWarmTabs: () => undefined }));
