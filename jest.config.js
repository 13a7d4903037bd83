const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULES = ['@shopify/flash-list', '@gorhom'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/nativeModules.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
  ),
  clearMocks: true,
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
