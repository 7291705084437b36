import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const forbid = (files, patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const againstDirection = (regex) => ({
  regex,
  message: 'See the import directions in docs/architecture.md.',
});

/** What each folder of app/src may import, besides itself and core. */
const APP_LAYERS = {
  navigation: ['format', 'screens', 'stores', 'layouts', 'components', 'theme', 'routes'],
  screens: ['stores', 'layouts', 'components', 'theme', 'format', 'routes'],
  layouts: ['components', 'theme'],
  components: ['theme', 'format'],
  theme: [],
  format: [],
  routes: [],
  stores: ['services', 'device'],
  services: ['data', 'api', 'device'],
  data: ['device'],
  api: ['device'],
  device: [],
};

const appLayers = Object.entries(APP_LAYERS).map(([layer, allowed]) =>
  forbid(
    [`app/src/${layer}/**`],
    [
      // A feature reaches its own files by relative path, so `@/screens/…` would be another feature's.
      againstDirection(`^@/(?!(${[...allowed, layer === 'screens' ? 'assets' : layer].join('|')})(/|$))`),
      againstDirection('^(\\.\\./){2,}'),
      { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import icons one by one.' },
    ],
  ),
);

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'app/ios/', 'test-results/', '**/uniwind-env.d.ts'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['app/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['app/src/**', 'core/src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: Object.fromEntries(
        ['module', 'require', 'process', 'console', '__dirname'].map((name) => [name, 'readonly']),
      ),
    },
  },
  {
    files: ['**/*.js', '**/*.test.*', 'app/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  appLayers,
  forbid(['core/src/**'], [againstDirection('^(node:|react|expo|@health-trends/)|/(app|server|cli)/')]),
  forbid(['server/src/models/**'], [againstDirection('/(services|routes|middleware)/')]),
  forbid(['server/src/services/**'], [againstDirection('/(routes|middleware)/')]),
);
