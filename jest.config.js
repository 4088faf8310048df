// Tests assume this zone. Set it before the workers start.
process.env.TZ = 'Europe/Berlin';

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__', '<rootDir>/src'],
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.tsx'],
    clearMocks: true,
  };
}

module.exports = {
  // With an empty cache, the entry test compiles the whole app.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    // Only the entry point and the device layer differ between the platforms.
    createProject('android', [
      '**/__tests__/device/**/*.test.ts?(x)',
      '**/__tests__/index.test.tsx',
    ]),
  ],
};
