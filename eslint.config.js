const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A folder may import anything after it in this list, and nothing before it.
const layers = [
  'app',
  'components',
  'hooks',
  'src/trips',
  'src/alarm',
  'src/queries',
  'src/stores',
  'src/api',
  'src/device',
  'src/wording',
  'constants',
  'src/domain',
];
const features = [
  'home',
  'live',
  'pnr',
  'trains',
  'seats',
  'board',
  'schedule',
  'alarm',
  'metro',
  'settings',
].map((name) => `components/${name}`);
const tooling = ['dev', 'test', 'bench', 'scripts'];
const tests = ['**/*.test.{ts,tsx}', 'test/**'];

const forbidden = [
  ...layers.map((target, index) => ({
    target,
    from: [...layers.slice(0, index), 'proxy', ...tooling],
  })),
  ...features.map((target) => ({ target, from: features.filter((other) => other !== target) })),
  { target: 'components/shared', from: features },
  { target: 'components/ui', from: [...features, 'components/shared'] },
  { target: 'proxy', from: [...layers.slice(0, -1), ...tooling] },
];

const deviceLibraries = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-audio',
  'expo-background-task',
  'expo-intent-launcher',
  'expo-location',
  'expo-notifications',
  'expo-task-manager',
  'react-native-notify-kit',
  'react-native-sound',
].map((name) => ({ name, message: 'Only src/device talks to the operating system.' }));

const oversizedEntries = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
  { name: 'react-native-calendars', allowTypeImports: true, message: 'Its index bundles moment.' },
];

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      'build',
      'android',
      'ios',
      '.expo',
      'test-results',
      'assets/stations/generated',
    ],
  },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    // tsc checks these, without parsing every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  // An import would ship the development tools in every release.
  { files: ['index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { ignores: tests, rules: { 'import/no-restricted-paths': ['error', { zones: forbidden }] } },
  {
    files: layers
      .filter((layer) => layer !== 'src/device')
      .map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { paths: [...deviceLibraries, ...oversizedEntries] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The phone can be wrong: use trueNowMs.' },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!zod$|\\.|@/src/domain/)', message: 'src/domain imports only zod.' },
          ],
        },
      ],
    },
  },
]);
