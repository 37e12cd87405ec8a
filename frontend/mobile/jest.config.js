const path = require('node:path');

const inPackage = (name, file) =>
  path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'is-network-error',
  'jsbarcode',
  'kdbush',
  'p-retry',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  testMatch: ['**/*.test.js'],
  testTimeout: 120_000,
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  // Node's build uses real sockets.
  moduleNameMapper: {
    '^axios$': inPackage('axios', 'dist/node/axios.cjs'),
  },
  // Babel is most of a first run's time, so packages get none of the app's plugins.
  transform: {
    'node_modules/.+\\.(js|jsx|mjs|ts|tsx)$': [
      'babel-jest',
      { configFile: false, presets: ['module:@react-native/babel-preset'] },
    ],
    '^.+\\.(js|jsx|mjs|ts|tsx)$': [
      'babel-jest',
      { configFile: path.join(__dirname, 'babel.config.js') },
    ],
    '^.+\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')})/)`,
    // These two ship CommonJS.
    'node_modules/react-native-(paper|svg)/.+\\.js$',
  ],
};
