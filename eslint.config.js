const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

const PHONE_ONLY_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-nitro-image',
  'react-native-orientation-locker',
  'react-native-vision-camera',
];
const UI_LIBRARIES = ['react', 'react-native', 'i18next', 'react-i18next', 'zustand'];

/** Directories of src/, highest first. A directory cannot import from an earlier layer. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['editor', 'services', 'data'],
  ['scoring', 'protocol'],
];

function restrictImports(files, directories, libraries) {
  const patterns = [
    {
      regex: `^\\.[./]*/(src/)?(${directories.join('|')})/`,
      message: 'Imports point one way; see docs/architecture.md.',
    },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>; the package root adds 1.9 MB.',
    },
  ];
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: libraries, patterns }] },
  };
}

function restrictLayer(directory, libraries) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory.split('/')[0]));
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  return restrictImports(`src/${directory}/**`, ['dev', 'relay', ...higherDirectories], libraries);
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
  restrictImports('src/**', ['dev', 'relay'], PHONE_ONLY_LIBRARIES),
  ...['components', 'hooks', 'store', 'services'].map(directory =>
    restrictLayer(directory, PHONE_ONLY_LIBRARIES),
  ),
  ...['editor', 'data', 'scoring', 'protocol'].map(directory =>
    restrictLayer(directory, [...PHONE_ONLY_LIBRARIES, ...UI_LIBRARIES]),
  ),
  restrictLayer('services/native', []),
  restrictImports('relay/src/**', ['dev', ...LAYERS.slice(0, -1).flat()], UI_LIBRARIES),
];
