module.exports = {
  testMatch: ['<rootDir>/*.e2e.js'],
  testTimeout: 180_000,
  maxWorkers: 1,
  // The shared key names are TypeScript, which the app's Babel preset compiles.
  transform: {
    '\\.[jt]s$': ['babel-jest', { configFile: require.resolve('../../babel.config.js') }],
  },
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  reporters: ['detox/runners/jest/reporter'],
  testEnvironment: 'detox/runners/jest/testEnvironment',
};
