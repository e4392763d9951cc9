const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/native-modules.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^ws$': require.resolve('ws') },
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  // These ship as ES modules or as Flow.
  transformIgnorePatterns: [
    'node_modules/(?!((jest-)?react-native|@react-native|expo|@expo|standard-navigation|lucide|@shopify|@formatjs|@lingui|@scure|rxdb|mingo|ofetch|uqr|d3-|internmap))',
  ],
});

module.exports = {
  globalSetup: '<rootDir>/test/start-server.mjs',
  globalTeardown: '<rootDir>/test/stop-server.mjs',
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  maxWorkers: 2,
};
