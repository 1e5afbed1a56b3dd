/** A directory under src/ imports only from the directories listed before it. */
const SOURCE_LAYERS = [
  'assets',
  'utils',
  'model',
  'services',
  'i18n',
  'store',
  'contexts',
  'hooks',
  'components',
  'screens',
  'navigation',
];

const layerZones = SOURCE_LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: SOURCE_LAYERS.slice(index + 1).map(name => `./src/${name}`),
  message: `src/${layer} imports only from the layers before it in SOURCE_LAYERS.`,
}));

const NATIVE_PACKAGES = [
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-nitro-sqlite',
  'react-native-permissions',
  'react-native-share',
];

const restrictedImports = [
  ...NATIVE_PACKAGES.map(name => ({
    name,
    message: 'Only src/services/device imports native packages.',
  })),
  {
    name: 'react-native',
    importNames: ['I18nManager'],
    message: 'Read the layout direction from useLocalization().',
  },
  ...['lodash-es', 'zod'].map(name => ({
    name,
    message: 'Import by subpath: Metro does not tree-shake.',
  })),
  {
    name: 'lucide-react-native',
    message: 'Use the Icon component, which imports icons by subpath.',
  },
];

const physicalStyleRestriction = {
  selector:
    'Property[key.name=/^(left|right|(margin|padding)(Left|Right)|border(Top|Bottom)?(Left|Right)(Width|Color|Radius))$/]',
  message: 'Use the start and end styles, which mirror in right-to-left.',
};

const colorLiteralRestriction = {
  selector:
    'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i]',
  message: 'Define colours in src/utils/designTokens.ts.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'vendor/'],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.json', '.ts', '.tsx']}},
  },
  rules: {
    'no-console': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: ['./src', './App.tsx', './index.js'],
            from: ['./dev', './test', './scripts'],
            message: 'The app does not import development tooling.',
          },
          {
            target: [
              './App.tsx',
              './dev',
              ...SOURCE_LAYERS.filter(layer => layer !== 'services').map(
                layer => `./src/${layer}`,
              ),
            ],
            from: './src/services/device',
            message: 'Only index.js imports device adapters.',
          },
          {
            target: './src/components/*.tsx',
            from: './src/store/**',
            message: 'Shared controls do not read the store.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['App.tsx', '{src,dev,scripts}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-imports': ['error', {paths: restrictedImports}],
        'no-restricted-globals': [
          'error',
          'fetch',
          'XMLHttpRequest',
          'WebSocket',
          '__DEV__',
        ],
        'no-restricted-syntax': [
          'error',
          physicalStyleRestriction,
          colorLiteralRestriction,
        ],
      },
    },
    {
      files: ['src/model/**', 'src/utils/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: restrictedImports,
            patterns: ['react', 'react-*', '@reduxjs/*'],
          },
        ],
      },
    },
    {
      files: ['src/services/device/**'],
      rules: {'no-restricted-imports': 'off'},
    },
    {
      files: ['src/utils/designTokens.ts'],
      rules: {'no-restricted-syntax': 'off'},
    },
    {files: ['scripts/**'], rules: {'no-console': 'off'}},
    {
      files: ['test/**'],
      env: {jest: true},
      rules: {
        'jest/expect-expect': [
          'error',
          {assertFunctionNames: ['expect', 'assert.*']},
        ],
      },
    },
  ],
};
