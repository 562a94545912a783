const { readdirSync } = require('node:fs');
const path = require('node:path');

/** A layer imports only from the layers after it. */
const LAYERS = [
  ['./src/app'],
  ['./src/features'],
  ['./src/services'],
  ['./src/shared'],
  ['./src/theme', './src/i18n', './src/config'],
];

const PHONE_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-encrypted-storage',
  'react-native-fs',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-webview',
];

/** Node and the preview have these, so no test would notice their absence. */
const GLOBALS_MISSING_ON_PHONE = [
  'Buffer',
  'document',
  'File',
  'localStorage',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
  'window',
];

/** `object.property`, or `.property` for a method of any object. */
const PROPERTIES_MISSING_ON_PHONE = [
  '.formatRangeToParts',
  '.formatToParts',
  '.throwIfAborted',
  '.toSorted',
  'AbortSignal.any',
  'AbortSignal.timeout',
  'Array.fromAsync',
  'crypto.randomUUID',
  'crypto.subtle',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Map.groupBy',
  'Object.groupBy',
  'Response.json',
  'URL.canParse',
];

const MISSING_ON_PHONE_MESSAGE =
  'Hermes or React Native lacks it on at least one platform.';

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message:
    'Imports go one way: app, features, services, shared, then theme, i18n and config.',
}));

const featureNames = readdirSync(path.join(__dirname, 'src/features'));
const featureZones = featureNames.map(featureName => ({
  target: [
    './App.tsx',
    './src/app',
    ...featureNames
      .filter(otherName => otherName !== featureName)
      .map(otherName => `./src/features/${otherName}`),
  ],
  from: `./src/features/${featureName}`,
  except: ['./index.ts'],
  message: `Import the ${featureName} feature through its index.ts.`,
}));

const entryPointZones = [
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./dev', './e2e', './scripts', './__tests__'],
    message: 'The app must not import development code.',
  },
  {
    target: ['./App.tsx', ...LAYERS.slice(0, 2).flat()],
    from: './src/services/device/native',
    message: 'Only index.js imports the native adapters. Use useDevice().',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/screenshots/',
    '/test-results/',
    'build/',
    'generated/',
  ],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/ignore': ['node_modules', '/generated/'],
    'import/resolver': { typescript: { project: __dirname } },
  },
  rules: {
    // `void` marks a promise that is deliberately not awaited.
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [...layerZones, ...featureZones, ...entryPointZones],
          },
        ],
        'no-restricted-globals': [
          'error',
          ...GLOBALS_MISSING_ON_PHONE.map(name => ({
            name,
            message: MISSING_ON_PHONE_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...PROPERTIES_MISSING_ON_PHONE.map(name => {
            const [object, property] = name.split('.');
            return {
              ...(object && { object }),
              property,
              message: MISSING_ON_PHONE_MESSAGE,
            };
          }),
        ],
        'react/jsx-no-literals': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: 'src/services/device/native/**',
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'date-fns',
                message:
                  'Import from date-fns/<function>: Metro bundles every export of the index.',
              },
            ],
            patterns: [
              {
                group: PHONE_ONLY_LIBRARIES,
                message:
                  'Import phone-only libraries in src/services/device/native and use them through DeviceServices.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
  ],
};
