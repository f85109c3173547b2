const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const TOOLING_FILES = ['dev/**', 'bench/**', 'scripts/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(@/|(\\.+/)+)(dev|test|e2e|bench)/',
  message: 'The release must build with dev/, test/, e2e/ and bench/ deleted.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|react-native|expo)($|[-/])|^@(expo|react-native[\\w-]*|react-navigation)/',
  allowTypeImports: true,
  message: 'This layer also runs in Node, without React or Expo.',
};

/** Forbids `layer` to import `forbiddenLayers`, which keeps the data flow one-way. */
function restrictLayer(layer, forbiddenLayers, extraPatterns = []) {
  const layerImports = {
    regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})(/|$)`,
    message: `${layer}/ must not depend on ${forbiddenLayers.join(', ')}.`,
  };
  return {
    files: [`${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, layerImports, ...extraPatterns] }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/public/', 'server/', 'android/', 'ios/', '**/*.gen.ts']),
  expoConfig,
  {
    // tsc reports the same defects. These rules parse every imported package again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...TOOLING_FILES],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['.*[lL]abel', '.*[tT]itle', 'placeholder', 'message', 'hint'] },
          // Symbols, and identifiers such as a tone or a translation key.
          words: { exclude: [/^\P{L}*$/u, /^[a-z][\w.-]*$/] },
        },
      ],
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'dev/index.ts hands in stand-ins.' }],
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'DurationFormat', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
        ),
        { object: 'Intl', property: 'NumberFormat', message: 'Its output varies by OS. Use domain/money.' },
        { property: 'toLocaleString', message: 'Its output varies by OS. Use domain/money.' },
        { property: 'toSorted', message: 'Not every Hermes release implements it. Sort a copy.' },
        { property: 'formatToParts', message: 'Hermes does not implement it on iOS.' },
      ],
    },
  },
  restrictLayer(
    'domain',
    ['api', 'app', 'components', 'db', 'documents', 'i18n', 'services', 'store', 'sync'],
    [FRAMEWORK_IMPORTS],
  ),
  restrictLayer('db', ['api', 'app', 'components', 'documents', 'store', 'sync'], [FRAMEWORK_IMPORTS]),
  restrictLayer('api', ['app', 'components', 'db', 'documents', 'store', 'sync'], [FRAMEWORK_IMPORTS]),
  restrictLayer('sync', ['app', 'components', 'documents'], [FRAMEWORK_IMPORTS]),
  restrictLayer('documents', ['api', 'app', 'store', 'sync']),
  restrictLayer('services', ['app', 'documents', 'store', 'sync']),
  restrictLayer('store', ['app', 'components', 'db', 'documents']),
]);
