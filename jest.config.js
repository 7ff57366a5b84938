const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@bacons',
  '@formatjs',
  '@noble',
  '@notifee',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'eld',
  'gifted-charts-core',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
]

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/jestSetup.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/componentTestSetup.ts'],
  // The services queue microtasks, which must run without a test advancing the timers.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  transform: { '^.+\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  testTimeout: 30_000,
}
