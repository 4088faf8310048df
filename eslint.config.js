const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer may import only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['modules'],
  ['components'],
  ['contexts', 'hooks'],
  ['api'],
  ['offline'],
  ['i18n'],
  ['device'],
  ['theme', 'utils'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  except: ['./schema.generated.ts'],
}));

const moduleZones = readdirSync('src/modules').map((name) => ({
  target: `./src/modules/${name}`,
  from: './src/modules',
  except: [`./${name}`],
  message: 'Reach another module by navigation, or move the shared code down a layer.',
}));

const MISSING_INTL_APIS = [
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
  'supportedValuesOf',
];

module.exports = defineConfig([
  {
    ignores: ['server', 'dist', '.preview', '.expo', 'test-results', 'src/api/schema.generated.ts'],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    // The compiler checks imports from packages, which these rules would parse again, slowly.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...moduleZones,
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './server', './e2e', './__tests__'],
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > :matches(JSXText[value=/^ +$|\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'A string outside <Text> crashes on a phone, although the preview shows it.',
        },
      ],
      // Browsers and Jest have these, and Hermes doesn't.
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
        'crypto',
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_APIS.map((property) => ({ object: 'Intl', property })),
        ...['formatToParts', 'formatRange', 'toSorted', 'groupBy'].map((property) => ({
          property,
        })),
      ],
    },
  },
]);
