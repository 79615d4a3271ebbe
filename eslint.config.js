const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

const PHONE_ONLY_MODULES = {
  group: [
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-orientation-locker',
    'react-native-vision-camera',
    '**/native/*',
  ],
  message: 'Only index.js and src/services/native/ import phone-only modules; use Services.',
};
const UI_LIBRARIES = {
  regex: '^(@?react|@shopify/|i18next|lucide|zustand)',
  message: 'This directory is independent of the UI; see docs/architecture.md.',
};
const ICON_PACKAGE_ROOT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the package root adds 1.9 MB.',
};

const TOOLING_DIRECTORIES = ['bench', 'dev', 'e2e', 'scripts'];
const NON_APP_DIRECTORIES = [...TOOLING_DIRECTORIES, 'relay'];

/** Directories of src/, highest first. A directory cannot import from an earlier layer. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components', 'hooks'],
  ['store'],
  ['editor', 'services', 'data'],
  ['localization', 'styles', 'assets'],
  ['protocol'],
  ['scoring'],
];
const RELAY_DEPENDENCIES = ['assets', 'protocol', 'scoring'];
const APP_ONLY_DIRECTORIES = LAYERS.flat().filter(name => !RELAY_DEPENDENCIES.includes(name));

function restrictImports(files, directories, modulePatterns) {
  const directoryPattern = {
    regex: `^\\.[./]*/(src/)?(${directories.join('|')})/`,
    message: 'Imports point one way; see docs/architecture.md.',
  };
  const patterns = [directoryPattern, ICON_PACKAGE_ROOT, ...modulePatterns];
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayer(directory, modulePatterns) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory.split('/')[0]));
  const directories = [...NON_APP_DIRECTORIES, ...LAYERS.slice(0, layerIndex).flat()];
  return restrictImports(`src/${directory}/**`, directories, modulePatterns);
}

module.exports = [
  { ignores: ['android', 'ios', '**/build', '**/dist', 'test-results', 'playwright-report'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: { 'react/jsx-no-literals': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: { 'react-native/no-color-literals': 'error' },
  },
  restrictImports('index.js', NON_APP_DIRECTORIES, []),
  restrictImports('src/**', NON_APP_DIRECTORIES, [PHONE_ONLY_MODULES]),
  ...['components', 'hooks', 'store', 'services', 'localization', 'styles'].map(directory =>
    restrictLayer(directory, [PHONE_ONLY_MODULES]),
  ),
  ...['editor', 'data', ...RELAY_DEPENDENCIES].map(directory =>
    restrictLayer(directory, [PHONE_ONLY_MODULES, UI_LIBRARIES]),
  ),
  restrictLayer('services/native', []),
  restrictImports(
    'relay/src/**',
    [...TOOLING_DIRECTORIES, ...APP_ONLY_DIRECTORIES],
    [UI_LIBRARIES],
  ),
];
