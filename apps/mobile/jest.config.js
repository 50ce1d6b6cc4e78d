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
  '@noble',
  '@shopify/flash-list',
  '@gorhom',
  'color',
  'standard-navigation',
];

function babel(caller) {
  const configFile = path.join(__dirname, 'babel.config.js');
  return ['babel-jest', { configFile, caller: { name: 'metro', bundler: 'metro', ...caller } }];
}

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/../../packages/ui-kit'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // As in Metro, React Compiler takes our own code and no library's.
    transform: {
      'node_modules.*\\.[jt]sx?$': babel({ platform }),
      '\\.[jt]sx?$': babel({ platform, supportsReactCompiler: true }),
    },
    transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')}))`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/test/native-modules.ts'],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
