// Packages that ship JSX, Flow or ES modules.
const UNCOMPILED = [
  '[^/]*react-native[^/]*',
  '@[^/]+/react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'redux-remember',
  'nativewind',
  'supercluster',
  'kdbush',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(server|shared)/'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  globalSetup: './test/screens/compileStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/screens/emptyModule.js',
    // The entry that Metro resolves. The CommonJS build's worklets capture whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  testTimeout: 120_000,
  maxWorkers: 2,
};
