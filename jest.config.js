const platform = process.env.TEST_PLATFORM ?? 'ios';
const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };

module.exports = {
  preset: `jest-expo/${platform}`,
  displayName: platform,
  clearMocks: true,
  roots: ['<rootDir>/src', '<rootDir>/test/native'],
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/native/support/transformer.js', { caller }] },
  maxWorkers: '100%',
  testTimeout: 120_000,
};
