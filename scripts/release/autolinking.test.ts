import { findAutolinkingProblems, type AutolinkingConfig } from './autolinking';

const SCANNER = 'react-native-vision-camera-barcode-scanner';
const BOTH_PLATFORMS = { android: {}, ios: {} };
const ANDROID_ONLY = { android: {}, ios: null };

function createConfig(
  name: string,
  platforms: AutolinkingConfig['dependencies'][string]['platforms'],
): AutolinkingConfig {
  return { dependencies: { [name]: { platforms } } };
}

it('accepts the scanner package on Android alone', () => {
  const config = createConfig(SCANNER, ANDROID_ONLY);

  expect(findAutolinkingProblems(config, [SCANNER])).toEqual([]);
});

it('reports the scanner package on iOS', () => {
  const config = createConfig(SCANNER, BOTH_PLATFORMS);

  expect(findAutolinkingProblems(config, [SCANNER])).toEqual([
    `${SCANNER} must not be linked on ios`,
  ]);
});

it('reports a native package that one platform does not link', () => {
  const config = createConfig('react-native-svg', ANDROID_ONLY);

  expect(findAutolinkingProblems(config, ['react-native-svg'])).toEqual([
    'react-native-svg is not linked on ios',
  ]);
});

it('reports a linked package that is not a runtime dependency', () => {
  const config = createConfig('react-native-debugger', ANDROID_ONLY);

  expect(findAutolinkingProblems(config, [])).toEqual([
    'react-native-debugger must not be linked on android',
  ]);
});
