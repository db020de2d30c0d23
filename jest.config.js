// The phone's timezone differs from the organization's, so a date computed in the wrong one fails.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@bacons',
  '@ronradtke',
  'color',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testMatch: ['**/*.test.{js,jsx}'],
    setupFiles: ['<rootDir>/tests/support/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/configureTests.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1GB',
};
