const { availableParallelism } = require('node:os');

const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
  '@shopify/flash-list',
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  // These draw nothing, so one preset is enough.
  testPathIgnorePatterns: platform === 'ios' ? [] : ['/test/real-use/'],
  setupFilesAfterEnv: ['<rootDir>/test/native-modules.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest has no XMLHttpRequest, so calls reach the demo server through Node's own HTTP.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: [onPhone('ios'), onPhone('android')],
  globalSetup: '<rootDir>/test/start-server.js',
  globalTeardown: '<rootDir>/test/stop-server.js',
  testTimeout: 180_000,
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
};
