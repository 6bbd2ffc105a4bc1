const fs = require('node:fs');
const path = require('node:path');

const { dependencies } = require('./package.json');

/** Layers from top to bottom. A layer imports only from the layers after it. */
const layers = [
  ['navigation'],
  ['features'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['domain'],
];

const toSourcePath = directory => `./src/${directory}`;

const layerZones = layers.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: layers
    .slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: 'Imports run from navigation down to domain.',
}));

const leafZone = {
  target: ['theme', 'types', 'assets'].map(toSourcePath),
  from: layers.slice(0, -1).flat().map(toSourcePath),
  message: 'theme, types and assets may import only domain types.',
};

const featureZones = fs
  .readdirSync(path.join(__dirname, 'src/features'))
  .map(feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'A feature must not import another feature.',
  }));

const appZone = {
  target: './src',
  from: './src/App.tsx',
  message: 'Only an entry point imports App.',
};

const nativeAdapterZone = {
  target: [
    './src/!(services)/**',
    './src/*.*',
    './src/services/*.*',
    './dev/**',
  ],
  from: './src/services/native/**',
  message: 'Only index.js imports services/native.',
};

const toolingZone = {
  target: ['./src', './index.js'],
  from: ['./dev', './test', './e2e', './bench', './scripts'],
  message: 'The app must not import development code.',
};

const nativeOnlyPattern =
  /async-storage|react-native-fs|notifee|vision-camera|nitro|image-picker|geolocation|device-info|keep-awake|clipboard|haptic|date-picker|pager-view|documents\/picker|zip-archive|random-values/;
const nativeOnlyPackages = Object.keys(dependencies).filter(name =>
  nativeOnlyPattern.test(name),
);

const nativeOnlyImports = {
  group: nativeOnlyPackages,
  message: 'Only services/native imports a package that needs a phone.',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const NETWORK = 'The app makes no network calls.';
const HERMES = 'Hermes lacks this API on at least one platform.';
const BROWSER = 'Browser APIs do not exist on a phone.';

const restrictNames = (names, message) =>
  names.map(name => ({ name, message }));
const restrictProperties = (members, message) =>
  members.map(member => {
    const [object, property] = member.split('.');
    return object === '*'
      ? { property, message }
      : { object, property, message };
  });

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'build', 'coverage', 'test-results'],
  settings: { 'import/resolver': { typescript: true } },
  rules: {
    curly: 'error',
    'react/react-in-jsx-scope': 'off',
    // `void` marks a promise whose callee handles its own rejection.
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['test/**', '*.test.*'],
      env: { jest: true },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              leafZone,
              appZone,
              ...featureZones,
              nativeAdapterZone,
              toolingZone,
            ],
          },
        ],
        'import/no-extraneous-dependencies': [
          'error',
          { devDependencies: false },
        ],
        'import/no-nodejs-modules': 'error',
        'no-restricted-imports': ['error', { patterns: [nativeOnlyImports] }],
        'no-restricted-globals': [
          'error',
          ...restrictNames(NETWORK_GLOBALS, NETWORK),
          ...restrictNames(
            ['TextDecoder', 'structuredClone', 'Buffer'],
            HERMES,
          ),
          ...restrictNames(
            ['window', 'document', 'localStorage', 'navigator'],
            BROWSER,
          ),
        ],
        'no-restricted-properties': [
          'error',
          ...restrictProperties(
            [...NETWORK_GLOBALS, 'downloadFile', 'uploadFiles'].map(
              name => `*.${name}`,
            ),
            NETWORK,
          ),
          ...restrictProperties(
            [
              '*.toSorted',
              '*.formatToParts',
              'crypto.randomUUID',
              'Object.groupBy',
              'Map.groupBy',
              'Intl.RelativeTimeFormat',
              'Intl.PluralRules',
              'Intl.ListFormat',
              'Intl.Segmenter',
              'Intl.DisplayNames',
              'Intl.Locale',
            ],
            HERMES,
          ),
          ...restrictProperties(
            ['*.localeCompare'],
            'localeCompare is slow on Hermes; compare normalized keys.',
          ),
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      parserOptions: { project: true },
      rules: { '@typescript-eslint/no-floating-promises': 'error' },
    },
    {
      files: ['src/domain/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: restrictNames(
              ['react', 'react-native'],
              'domain is plain TypeScript.',
            ),
            patterns: [nativeOnlyImports],
          },
        ],
      },
    },
    {
      files: ['dev/**'],
      rules: {
        'import/no-restricted-paths': ['error', { zones: [nativeAdapterZone] }],
      },
    },
    {
      files: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: '@dr.pogodin/react-native-fs',
            importNames: ['downloadFile', 'uploadFiles'],
            message: NETWORK,
          },
        ],
      },
    },
  ],
};
