process.env.TZ = 'UTC';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'gifted-charts-core',
  'standard-navigation',
  'uuid',
];

/** Screens and native adapters run once under each phone's preset. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/lib/platform/native/**/*.test.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupPhoneTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts', '!**/lib/platform/native/**'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
