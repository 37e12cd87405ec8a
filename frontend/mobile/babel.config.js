const path = require('node:path');

const here = relative => path.resolve(__dirname, relative);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        extensions: ['.js', '.jsx', '.json'],
        alias: {
          '@': here('src'),
          '#rules': here('../../packages/rules/src/index.js'),
        },
      },
    ],
    ['module:react-native-dotenv', { path: here('.env'), quiet: true }],
    'react-native-worklets/plugin',
  ],
};
