function createProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    clearMocks: true,
    roots: ['<rootDir>/src', '<rootDir>/test/native'],
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }],
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  testTimeout: 120_000,
};
