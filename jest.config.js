const [expoIgnored, ...otherIgnored] = require('jest-expo/jest-preset').transformIgnorePatterns;

// These ship only as ES modules or as font files, so Jest has to transform them.
const untranspiled =
  'weathericons|p-limit|p-map|quick-lru|p-memoize|p-retry|is-network-error|p-timeout|yocto-queue|mimic-function';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
  transformIgnorePatterns: [expoIgnored.replace('(?!(', `(?!(${untranspiled}|`), ...otherIgnored],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Jest has no XMLHttpRequest, and these tests talk to a real server.
  moduleNameMapper: { ...shared.moduleNameMapper, '^axios$': require.resolve('axios') },
  testMatch: ['<rootDir>/{components,contexts,device,test/screens}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.tsx'],
});

module.exports = {
  testTimeout: 90_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{core,services,server,dev,scripts,test/server}/**/*.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
