function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.js'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/console/'],
    modulePathIgnorePatterns: [
      '<rootDir>/server/',
      '<rootDir>/.cache/',
      '<rootDir>/dev/package.json',
    ],
    // The React Native build of axios would send every request to a stubbed fetch.
    moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/tests/support/globalSetup.js',
  testTimeout: 120_000,
  // A worker's heap grows with each file, and a large one takes longer to free than Jest waits at exit.
  workerIdleMemoryLimit: '768MB',
};
