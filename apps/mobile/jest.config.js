const path = require('node:path');

const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'react-redux',
  '@reduxjs',
  'immer',
  '@shopify/flash-list',
  '@gorhom',
  'color',
  'standard-navigation',
];

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/../../packages/ui-kit'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { configFile: path.join(__dirname, 'babel.config.js'), caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')}))`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/test/native-modules.ts'],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
