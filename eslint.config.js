import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP = 'frontend/mobile/src';
const API = 'services/api/src';

const ban = (regex, message) => ({ regex, message });
const folders = (...names) => `(^|/)(${names.join('|')})(/|$)`;
const importRule = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const NO_IO = ban(
  '^(#api|#stand-in|express|pg$|kysely|socket\\.io|node:(http|net))|(^|/)(services|frontend)/',
  'Packages are pure: no HTTP, no SQL, nothing from a service or the app.',
);
const NO_STAND_IN = ban(
  'stand-in',
  'The real service has no scenario controls.',
);
const ONLY_RULES = ban(
  '^#(roads|planner|api|stand-in)|(^|/)packages/',
  'A front end shares only #rules with the backend.',
);
const DEVICE_PACKAGES = ban(
  '^(@notifee|@op-engineering|@sentry|@adrianso|@react-native-async-storage|@react-native-community/(geolocation|netinfo)|react-native-(maps|keychain|permissions|device-info|background-fetch))',
  'Reach a device facility through its module in src/device.',
);
const NO_VIEWS = ban(
  folders('screens', 'components', 'hooks'),
  'Imports run screen -> hook -> slice or service -> API client.',
);
// A feature's pure modules in the app: services/FEATURE/rules.js, wording.js, *Rules.js and *Wording.js.
const PURE_NAME = '\\w*([rR]ules|[wW]ording)$';
const NO_APP_STATE = `${folders('api', 'store')}|^react-redux$|(^|/)services/(?!\\w+/${PURE_NAME})`;

const FEATURES = readdirSync(
  new URL(`${API}/features`, import.meta.url),
).filter(name => !name.endsWith('.js'));

/** Each of the backend's folders imports only those before it. */
const LAYERS = ['platform', 'importing', 'features'];

const API_ZONES = [
  ...LAYERS.map((layer, at) => ({
    target: layer,
    from: '.',
    except: LAYERS.slice(0, at + 1),
    message: 'Imports run cli -> features -> importing -> platform.',
  })),
  ...FEATURES.map(name => ({
    target: `features/${name}`,
    from: 'features',
    except: [name, ...FEATURES.map(other => `${other}/index.js`)],
    message: 'Use another feature through its index.js.',
  })),
];

/** Each step of the planner imports only those before it, and the files at its top. */
const PLANNER_STEPS = [
  'stations',
  'tolls',
  'trip',
  'routes',
  'candidates',
  'graph',
  'search',
  'choice',
  'reply',
];

export default [
  {
    ignores: [
      '**/dist/',
      'frontend/mobile/**/build/',
      '**/.cache/',
      'data/',
      'coverage/',
    ],
  },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': [
        'error',
        { max: 350, skipBlankLines: true, skipComments: true },
      ],
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'prefer-const': 'error',
    },
  },
  {
    files: ['frontend/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, __DEV__: 'readonly' },
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react/no-danger': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/{test,tests}/**/*.{js,jsx,mjs}'],
    plugins: { jest },
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: {
      'max-lines': [
        'error',
        { max: 600, skipBlankLines: true, skipComments: true },
      ],
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', 'fc.assert'] },
      ],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/valid-expect': 'error',
    },
  },

  importRule(
    ['packages/rules/src/**'],
    NO_IO,
    ban(
      '^(#|node:)',
      'The rules run on the phone too, and depend on nothing of ours.',
    ),
  ),
  importRule(
    ['packages/roads/src/**'],
    NO_IO,
    ban('^#planner', 'Roads know nothing of fuel.'),
  ),
  importRule(['packages/planner/src/**'], NO_IO),
  ...PLANNER_STEPS.map((step, at) =>
    importRule(
      [`packages/planner/src/${step}/**`],
      NO_IO,
      ban(
        `^\\.\\./(${[...PLANNER_STEPS.slice(at + 1), 'planTrip', 'index'].join('|')})[/.]`,
        `Imports run ${PLANNER_STEPS.toReversed().join(' -> ')}.`,
      ),
    ),
  ),
  importRule(
    [`${API}/**`],
    NO_STAND_IN,
    ban('^#api', 'Use a relative path, which the rules below can follow.'),
  ),
  {
    files: [`${API}/**`],
    plugins: { import: imports },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: fileURLToPath(new URL(API, import.meta.url)),
          zones: API_ZONES,
        },
      ],
    },
  },
  importRule(
    ['{packages,services}/*/tests/**', 'tests/**', 'frontend/*/tests/**'],
    ban(
      folders('bench'),
      'Benchmarks use the support of the tests, not the reverse.',
    ),
  ),
  importRule(['frontend/console/src/**', `${APP}/device/**`], ONLY_RULES),
  importRule([`${APP}/{config,navigation}/**`], ONLY_RULES, DEVICE_PACKAGES),
  importRule(
    [`${APP}/utils/**`],
    ONLY_RULES,
    DEVICE_PACKAGES,
    ban(
      `^#rules|${folders('api', 'store', 'services', 'screens', 'components', 'hooks')}`,
      'Utilities know no feature. Its logic goes under services/.',
    ),
  ),
  importRule(
    [`${APP}/{screens,components}/**`],
    ONLY_RULES,
    DEVICE_PACKAGES,
    ban(
      NO_APP_STATE,
      "A screen reaches data through a hook, and imports only a feature's rules and wording.",
    ),
  ),
  importRule(
    [`${APP}/hooks/**`],
    ONLY_RULES,
    DEVICE_PACKAGES,
    ban(
      folders('api', 'screens'),
      'A hook reaches the backend through a slice or service.',
    ),
  ),
  importRule(
    [`${APP}/{store,services}/**`],
    ONLY_RULES,
    DEVICE_PACKAGES,
    NO_VIEWS,
  ),
  importRule(
    [`${APP}/services/*/*{rules,Rules,wording,Wording}.js`],
    ONLY_RULES,
    DEVICE_PACKAGES,
    NO_VIEWS,
    ban(
      `${NO_APP_STATE}|${folders('device')}|^\\.\\.?(?!.*/${PURE_NAME})`,
      'Rules and wording are pure: no store, no backend, no device.',
    ),
  ),
  importRule(
    [`${APP}/api/**`],
    ONLY_RULES,
    DEVICE_PACKAGES,
    NO_VIEWS,
    ban(folders('store', 'services'), 'The client does not import the store.'),
  ),
  {
    files: [`${APP}/**/*.{js,jsx}`],
    ignores: [`${APP}/config/theme.js`],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
];
