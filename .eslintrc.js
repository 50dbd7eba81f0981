// Each layer may import from itself and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens', 'overlays'],
  ['components', 'hooks', 'theme'],
  ['store'],
  ['playback', 'storage', 'api'],
  ['lib', 'utils'],
];

const toSourcePath = directory => `./src/${directory}`;

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(toSourcePath),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(toSourcePath),
    message: 'Imports point down the layers listed in docs/architecture.md.',
  })),
  {
    target: ['./src/components/ui', './src/components/charts'],
    from: './src/store',
    message: 'Components in ui/ and charts/ take props only.',
  },
  {
    target: [...LAYERS.flat().map(toSourcePath), './App.jsx', './dev'],
    from: './src/platform',
    message: 'Only index.js imports src/platform/; pass the service in.',
  },
  {
    target: ['./src', './App.jsx', './index.js', './functions'],
    from: './dev',
    message: 'Production code does not import dev/.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Buffer',
      'FinalizationRegistry',
      'Iterator',
      'TextDecoder',
      'document',
      'localStorage',
      'structuredClone',
      'window',
    ].map(name => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'isWellFormed' },
      { property: 'toWellFormed' },
      { property: 'isSubsetOf' },
      { property: 'isSupersetOf' },
      { property: 'isDisjointFrom' },
      { property: 'intersection' },
      { property: 'symmetricDifference' },
      { property: 'throwIfAborted' },
      { object: 'AbortSignal' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Promise', property: 'withResolvers' },
      { object: 'RegExp', property: 'escape' },
      { object: 'URL', property: 'canParse' },
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-hooks/recommended'],
  plugins: ['import'],
  env: { es2022: true },
  globals: {
    AbortSignal: 'readonly',
    TextEncoder: 'readonly',
    performance: 'readonly',
  },
  ignorePatterns: ['build/', 'coverage/', 'playwright-report/', '!.*.js'],
  settings: {
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.jsx', '.json'] } },
  },
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones: importZones }],
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'JSXAttribute[name.name=/^(entering|exiting)$/], Property[key.name=/^(entering|exiting)$/]',
        message:
          'Removing a view before its layout animation starts aborts the process on Android. Animate a shared value.',
      },
      {
        selector:
          "MemberExpression[property.name='formState'], MemberExpression[object.name='form'][property.name='watch']",
        message:
          "React Compiler caches reads from useForm's stable object. Use useFormState or useWatch.",
      },
    ],
  },
  overrides: [
    { files: ['*.jsx', '*.mjs'], parserOptions: { ecmaVersion: 'latest' } },
    { files: ['src/**', 'App.jsx', 'index.js'], rules: hermesRules },
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    { files: ['bench/**', 'functions/**', 'scripts/**'], env: { node: true } },
    { files: ['__tests__/**'], env: { jest: true, node: true } },
  ],
};
