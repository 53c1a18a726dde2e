// Far from IST, so that a slip into the machine's own time zone fails a test.
process.env.TZ = 'America/Los_Angeles';

const alias = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist', '<rootDir>/build'];

// These are published as ES modules only, which Jest must have transformed.
const ES_MODULES = 'p-limit|yocto-queue';
const [expoPackages, ...expoPlugins] = require('jest-expo/jest-preset').transformIgnorePatterns;

const node = {
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.(tsx?|js)$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
  setupFiles: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: alias,
  modulePathIgnorePatterns,
};

const native = {
  displayName: 'native',
  preset: 'jest-expo',
  testMatch: ['**/*.test.tsx'],
  transformIgnorePatterns: [expoPackages.replace('(?!(', `(?!(${ES_MODULES}|`), ...expoPlugins],
  setupFiles: ['<rootDir>/test/support/setup.ts', '<rootDir>/test/support/setupNative.ts'],
  moduleNameMapper: {
    ...alias,
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  modulePathIgnorePatterns,
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...node, testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/release/'] },
    { ...node, displayName: 'release', testMatch: ['<rootDir>/test/release/*.test.ts'] },
    { ...native, testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/native/'] },
    ...['android', 'ios'].map((platform) => ({
      ...native,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/native/*.test.tsx'],
      // These presets expect a Babel config file, which Expo itself no longer needs.
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
        ],
      },
    })),
  ],
};
