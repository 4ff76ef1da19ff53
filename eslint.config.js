// Lints all code, keeps imports running one way, and bans what the phone's engine lacks.
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** Each layer may import only those after it. */
const LAYERS = ['app', 'views', 'components', 'hooks', 'storage', 'device', 'inventory'];
const SHIPPED = ['index.ts', ...[...LAYERS, 'constants', 'locales'].map((name) => `${name}/**`)];
const TESTS = ['test/**', '**/*.test.ts'];

const notOnPhone = "The phone's JavaScript engine lacks this.";
const missingIntl = 'PluralRules DisplayNames Segmenter RelativeTimeFormat ListFormat Locale';

module.exports = defineConfig(
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'test-results'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: Object.assign({}, ...typescript.configs.recommendedTypeChecked.map((set) => set.rules)),
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['dev', 'test'] },
            ...LAYERS.slice(1).map((target, i) => ({ target, from: LAYERS.slice(0, i + 1) })),
          ],
        },
      ],
      // Text comes from locales/, and a stray space outside a Text is an error on a phone.
      'react/jsx-no-literals': ['error', { noStrings: true, ignoreProps: true }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto', 'Buffer'],
      'no-restricted-properties': [
        'error',
        ...missingIntl
          .split(' ')
          .map((property) => ({ object: 'Intl', property, message: notOnPhone })),
        ...['toSorted', 'formatToParts', 'absoluteFillObject'].map((property) => ({
          property,
          message: notOnPhone,
        })),
        { property: 'localeCompare', message: 'Slow on a phone: compare precomputed keys.' },
        { property: 'withExclusiveTransactionAsync', message: 'It ignores foreign keys.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: notOnPhone },
        { selector: 'Literal[regex.flags=/v/]', message: notOnPhone },
        { selector: 'JSXAttribute[name.name="maxLength"]', message: 'It cuts Korean input short.' },
        { selector: 'Identifier[name="__DEV__"]', message: 'Stand-ins are handed in by dev/.' },
      ],
    },
  },
  {
    files: ['inventory/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|node:)' }] }],
    },
  },
);
