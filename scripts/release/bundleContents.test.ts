import { findBundleProblems } from './bundleContents';

const IOS_ADAPTER = 'src/services/native/View.ios.tsx';
const ANDROID_ADAPTER = 'src/services/native/View.android.tsx';
const SOURCE_FILES = [
  IOS_ADAPTER,
  ANDROID_ADAPTER,
  'src/services/native/View.ios.test.tsx',
];

it("accepts a bundle with its own platform's adapter", () => {
  expect(findBundleProblems('ios', [IOS_ADAPTER], SOURCE_FILES)).toEqual([]);
});

it("reports a bundle without its own platform's adapter", () => {
  expect(findBundleProblems('android', [], SOURCE_FILES)).toEqual([
    `The bundle lacks the adapter ${ANDROID_ADAPTER}`,
  ]);
});

it.each([
  ['android', IOS_ADAPTER],
  ['ios', ANDROID_ADAPTER],
  ['ios', 'node_modules/react-native-vision-camera-barcode-scanner/index.ts'],
] as const)('reports that the %s bundle contains %s', (platform, filePath) => {
  expect(findBundleProblems(platform, [filePath], [])).toEqual([
    `The bundle contains the other platform's ${filePath}`,
  ]);
});

it.each([
  'dev/fakes/camera.tsx',
  'test/factories.ts',
  'e2e/preview.ts',
  'bench/run.ts',
  'src/domain/expiry.test.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports %s as development code', filePath => {
  expect(findBundleProblems('ios', [filePath], [])).toEqual([
    `The bundle contains development code: ${filePath}`,
  ]);
});

it("accepts a library's own dev directory", () => {
  const bundledFiles = ['node_modules/library/dev/index.js'];

  expect(findBundleProblems('ios', bundledFiles, [])).toEqual([]);
});
