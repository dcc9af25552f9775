const platform = process.env.TEST_PLATFORM ?? 'ios';
const caller = { name: 'metro', bundler: 'jest', platform };

module.exports = {
  preset: `jest-expo/${platform}`,
  displayName: platform,
  clearMocks: true,
  roots: ['<rootDir>/src', '<rootDir>/test/native'],
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/native/support/transformer.js', { caller }] },
  // Parallel workers would each transform the whole app. `npm test` fills the other cores.
  maxWorkers: 1,
  testTimeout: 120_000,
};
