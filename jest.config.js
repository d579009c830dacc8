// A zone far from IST exposes any date logic that depends on the phone's time zone.
process.env.TZ = 'America/New_York';

const ESM_PACKAGES = 'p-limit|p-timeout|yocto-queue';
const REACT_NATIVE_PACKAGES =
  'react-native[^/]*|@react-native[^/]*|@react-navigation|@gorhom|@shopify/flash-list|color[^/]*|gifted-charts-core';

// These tests call the Functions emulator, which serves only the main project.
const HTTP_TEST_PATTERN = 'test/((browser|sync)/.+|functions/(media|memberSecurity|verification))\\.test\\.ts$';

const commonSettings = {
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES})/)`],
  transform: {'^.+\\.(js|ts|tsx)$': '<rootDir>/test/support/transformer.js'},
  roots: ['domain', 'src', 'functions/src', 'test'].map(directory => `<rootDir>/${directory}`),
};

function createPhoneProject(platform, testMatch) {
  return {
    ...commonSettings,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    resolver: '<rootDir>/test/support/resolver.js',
    setupFiles: ['<rootDir>/test/support/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/configureScreenTests.js'],
    testMatch,
    transformIgnorePatterns: [`node_modules/(?!(${REACT_NATIVE_PACKAGES}|${ESM_PACKAGES})/)`],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Workers mostly wait for the emulators, so the default of one fewer than the cores leaves a small machine idle.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1200MB',
  // The Firestore SDK keeps timers for up to a minute after its app is deleted.
  forceExit: true,
  projects: [
    {
      ...commonSettings,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [HTTP_TEST_PATTERN],
      setupFiles: ['<rootDir>/test/support/isolateProject.js'],
    },
    {...commonSettings, displayName: 'http', testRegex: HTTP_TEST_PATTERN},
    createPhoneProject('android', ['**/*.test.tsx']),
    createPhoneProject('ios', ['<rootDir>/test/acceptance/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.tsx']),
  ],
};
