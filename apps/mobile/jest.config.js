// These ship as ES modules or untranspiled source.
const transpiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@maplibre',
  'nativewind',
  'standard-navigation',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { root: __dirname, caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${transpiled.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/support/stylesheet.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
