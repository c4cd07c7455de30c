import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** Returns import zones in which each layer may import only the layers that follow it in `layers`. */
function buildLayerZones(sourceDirectory, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${sourceDirectory}/${layer}`,
    from: layers.slice(0, index + 1).map((upperLayer) => `${sourceDirectory}/${upperLayer}`),
    message: `Imports run downward: ${layers.join(', ')}.`,
  }));
}

const IMPORT_ZONES = [
  { target: 'common', from: ['backend', 'mobile', 'dev', 'e2e'] },
  { target: 'backend/src', from: ['mobile', 'dev', 'e2e', 'backend/test', 'backend/bench'] },
  { target: ['mobile/src', 'mobile/index.js'], from: ['backend', 'dev', 'e2e', 'mobile/test'] },
  ...buildLayerZones('backend/src', ['routes', 'controllers', 'services', 'models']),
  ...buildLayerZones('mobile/src', ['adapters', 'app', 'components', 'hooks', 'services', 'stores']),
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

export default [
  { ignores: ['**/.expo', 'mobile/{android,ios,dist}', 'dev/.data', 'e2e/output'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.ios.js', '.android.js', '.json'] } },
      // These packages ship Flow syntax, which the default parser cannot read.
      'import/ignore': ['node_modules/(react-native|react-native-pdf|@react-native-community)/'],
    },
    rules: {
      curly: ['error', 'all'],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    ignores: ['common/**', 'mobile/src/**', 'mobile/index.js', 'dev/preview/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['dev/preview/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['mobile/**/*.js', 'dev/preview/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        process: 'readonly',
        require: 'readonly',
      },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      ...reactHooks.configs.recommended.rules,
      'react/prop-types': 'off',
    },
  },
  {
    files: ['mobile/src/**/*.js'],
    plugins: { i18next },
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Modal'], message: 'Use components/ui/Modal.' },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['aria-label', 'hint', 'label', 'message', 'placeholder', 'title'] },
        },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.js', 'mobile/index.js', 'common/**/*.js'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Production code has no browser branch. Pass a stand-in adapter from dev/preview.',
        },
        {
          selector: "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal",
          message: 'React Native renders a string only inside Text.',
        },
      ],
    },
  },
];
