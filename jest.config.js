const {availableParallelism} = require('node:os');

// A zone far from IST exposes any date logic that depends on the phone's time zone.
process.env.TZ = 'America/New_York';
// Rendering allocates quickly, so workers with a larger young generation spend less time collecting garbage.
process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';

const ESM_PACKAGES = 'p-limit|p-timeout|yocto-queue';
const REACT_NATIVE_PACKAGES =
  'react-native[^/]*|@react-native[^/]*|@react-navigation|@gorhom|@shopify/flash-list|color[^/]*|gifted-charts-core';

// These tests call the Functions emulator, which serves only the main project.
const HTTP_TEST_PATTERN = 'test/(browser/.+|functions/(media|memberSecurity|privacyPage|verification))\\.test\\.ts$';
const CROSS_PLATFORM_TESTS = ['<rootDir>/test/acceptance/*.test.tsx', '<rootDir>/src/**/*.test.tsx'];
const COMMON_SETUP_NAMES = ['shareLibraries', 'disableKeepAlive'];

const commonSettings = {
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES})/)`],
  transform: {'^.+\\.(js|ts|tsx)$': '<rootDir>/test/support/transformer.js'},
  roots: ['domain', 'src', 'functions/src', 'test'].map(directory => `<rootDir>/${directory}`),
};

function getSupportPath(name) {
  return `<rootDir>/test/support/${name}.js`;
}

function createPhoneProject(platform, testMatch, setupNames = []) {
  return {
    ...commonSettings,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: getSupportPath('resolver'),
    setupFiles: [...COMMON_SETUP_NAMES, 'mockNativeModules'].map(getSupportPath),
    setupFilesAfterEnv: ['configureScreenTests', ...setupNames].map(getSupportPath),
    testMatch,
    transformIgnorePatterns: [`node_modules/(?!(${REACT_NATIVE_PACKAGES}|${ESM_PACKAGES})/)`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Workers often wait for the emulators, so the default of one fewer than the cores leaves a small machine idle.
  maxWorkers: Math.max(3, availableParallelism() - 1),
  // The Firestore SDKs' timers and connections keep each finished test file in memory.
  workerIdleMemoryLimit: '1500MB',
  forceExit: true,
  testSequencer: getSupportPath('sequencer'),
  projects: [
    {
      ...commonSettings,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [HTTP_TEST_PATTERN],
      setupFiles: [...COMMON_SETUP_NAMES, 'isolateProject'].map(getSupportPath),
    },
    {
      ...commonSettings,
      displayName: 'http',
      testRegex: HTTP_TEST_PATTERN,
      setupFiles: COMMON_SETUP_NAMES.map(getSupportPath),
    },
    createPhoneProject('android', ['<rootDir>/test/screens/*.test.tsx'], ['isolateProject', 'hostFunctions']),
    createPhoneProject('android', CROSS_PLATFORM_TESTS),
    createPhoneProject('ios', CROSS_PLATFORM_TESTS),
  ],
};
