const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', '*.config.{ts,mts}'];

/** The directories of src/ that each directory may import. */
const allowedImports = {
  engine: [],
  format: ['engine'],
  theme: ['engine'],
  market: ['engine', 'format'],
  storage: ['engine', 'format'],
  notifications: ['engine', 'format'],
  widget: ['engine', 'format', 'theme'],
  components: ['engine', 'format', 'theme', 'market'],
  state: ['engine', 'format', 'market', 'storage', 'notifications'],
  platform: ['engine', 'format', 'theme', 'market', 'storage', 'notifications', 'widget'],
  screens: [
    'engine',
    'format',
    'theme',
    'market',
    'storage',
    'notifications',
    'components',
    'state',
  ],
  navigation: ['engine', 'format', 'theme', 'notifications', 'components', 'state', 'screens'],
};

const layerZones = Object.entries(allowedImports).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers, 'services.ts', 'navigation/routes.ts'].map(
    (path) => `./${path}`,
  ),
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.stryker-tmp', 'reports', 'ios', 'android'] },
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      'no-empty': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-nested-ternary': 'error',
      eqeqeq: ['error', 'always'],
    },
  },
  { files: testFiles, extends: [tseslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test'] },
            { target: './src/App.tsx', from: './src/platform' },
            ...layerZones,
          ],
        },
      ],
      // The root modules of these packages add megabytes to the bundle; import a subpath.
      'no-restricted-imports': [
        'error',
        'lucide-react-native',
        'date-fns',
        'zod',
        '@web3icons/core',
        '@expo-google-fonts/ibm-plex-sans',
        '@expo-google-fonts/ibm-plex-mono',
      ],
      // Hermes lacks these methods on at least one platform.
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'groupBy' },
        { property: 'formatToParts' },
        { property: 'throwIfAborted' },
      ],
    },
  },
]);
