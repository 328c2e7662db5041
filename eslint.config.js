const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only those after it. */
const LAYERS = ['navigation', 'features', 'api', 'storage', 'shared'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const features = readdirSync(`${__dirname}/src/features`);
const featureZones = features.map((feature) => ({
  target: [
    `src/navigation`,
    ...features.filter((other) => other !== feature).map((other) => `src/features/${other}`),
  ],
  from: `src/features/${feature}`,
  except: ['./index.js'],
  message: 'Use another feature only through its index.js.',
}));

const boundaryZones = [
  {
    target: [...LAYERS.map((layer) => `src/${layer}`), 'src/App.js'],
    from: 'src/adapters',
    message: 'Get adapters from useAdapters().',
  },
  { target: ['src', 'index.js'], from: ['dev', 'test'], message: 'src/ is production code.' },
];

/** Node and Chromium have these, so no test would notice that Hermes lacks them. */
const hermesGaps = [
  ...[
    'DisplayNames',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not have it.' }));

module.exports = [
  { ignores: ['server', '**/dist', '**/.expo', 'android', 'ios', 'src/api/schema.d.ts'] },
  ...expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/jsconfig.json` } } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These parse every imported package. Metro and Jest fail on the same mistakes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...boundaryZones] },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'crypto',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!="AppText"] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'React Native refuses text outside AppText; the browser preview does not.',
        },
      ],
      'no-restricted-properties': ['error', ...hermesGaps],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          message: 'Import one module at a time; the barrel enlarges the bundle.',
        })),
      ],
    },
  },
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', 'e2e/**', '.ci/**'],
    languageOptions: { globals: globals.node },
  },
  // Playwright requires a fixture's first parameter to be an object pattern.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
];
