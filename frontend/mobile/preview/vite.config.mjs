import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const here = relative => fileURLToPath(new URL(relative, import.meta.url));
const packageFolder = name =>
  path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

const EXTENSIONS = ['.jsx', '.js', '.mjs', '.tsx', '.ts'];

export default {
  root: here('.'),
  logLevel: 'error',
  define: { global: 'globalThis', __DEV__: 'false', 'process.env': '{}' },
  resolve: {
    extensions: [
      ...EXTENSIONS.map(ending => `.web${ending}`),
      ...EXTENSIONS,
      '.json',
    ],
    alias: [
      {
        find: /^react-native$/,
        replacement: packageFolder('react-native-web'),
      },
      { find: /^@\//, replacement: here('../src/') },
      {
        find: '#rules',
        replacement: here('../../../packages/rules/src/index.js'),
      },
      {
        find: /^@sqlite.org\/sqlite-wasm\/sqlite3.wasm$/,
        replacement: path.join(
          packageFolder('@sqlite.org/sqlite-wasm'),
          'sqlite-wasm/jswasm/sqlite3.wasm?url',
        ),
      },
    ],
  },
  oxc: { jsx: { runtime: 'automatic' } },
  worker: { format: 'es' },
  build: {
    sourcemap: true,
    reportCompressedSize: false,
    // React Native libraries ship JSX in .js files.
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
};
