const PROGRAM_DIRECTORIES = ['./src', './server', './receiver', './kiosk'];
const TOOLING_DIRECTORIES = ['./dev', './e2e', './bench', './scripts'];

// Each layer of the phone app may import only from the layers after it.
const APP_LAYERS = [
  ['./src/screens'],
  ['./src/components', './src/hooks', './src/contexts'],
  ['./src/store'],
  ['./src/services'],
];

const NATIVE_PACKAGES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'react-native-sensitive-info',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
  'react-native-webrtc',
];

const importZones = [
  ...PROGRAM_DIRECTORIES.map(target => ({
    target,
    from: PROGRAM_DIRECTORIES.filter(directory => directory !== target),
    message: 'Programs share code only through common/.',
  })),
  { target: './common', from: PROGRAM_DIRECTORIES, message: 'common/ depends on no program.' },
  {
    target: [...PROGRAM_DIRECTORIES, './common', './App.tsx', './index.js'],
    from: TOOLING_DIRECTORIES,
    message: 'Shipped code does not import development tooling.',
  },
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run screens -> components and hooks -> store -> services.',
  })),
  {
    target: [...APP_LAYERS.slice(0, -1).flat(), './App.tsx'],
    from: './src/services/native',
    message: 'Use the DeviceServices object that the entry point passes in.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'dist/', 'test-results/'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.mts', '.tsx'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones: importZones }],
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
        'newlines-between': 'always',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true, allowedNames: ['buildStyles'] },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
        'no-undef': 'off',
        'no-unused-vars': 'off',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': ['error', ...NATIVE_PACKAGES],
      },
    },
    {
      files: ['common/**'],
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-imports': ['error', { patterns: ['react', 'react-*'] }],
      },
    },
    {
      files: ['*.test.*', '**/testing/**', 'e2e/**'],
      env: { jest: true },
      rules: {
        '@typescript-eslint/explicit-function-return-type': 'off',
        'import/no-restricted-paths': 'off',
      },
    },
  ],
};
