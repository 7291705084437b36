const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'heroui-native',
  'uniwind',
  'saxen',
  '@lodev09',
  '@shopify/flash-list',
];

module.exports = {
  displayName: 'app',
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/testing/noStyles.ts',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^\\./readTables$': '<rootDir>/testing/foodTables.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
};
