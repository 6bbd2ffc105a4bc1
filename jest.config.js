const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@notifee',
  '@dr.pogodin',
  '@sayem314',
  '@exodus',
  'geodesy',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    // Metro bundles this source too. The CommonJS build's worklets capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  roots: [
    '<rootDir>/src',
    '<rootDir>/test',
    '<rootDir>/dev',
    '<rootDir>/scripts',
  ],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  // The first whole-app test of a worker also transpiles React Native.
  testTimeout: 120_000,
};
