const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  '@date-fns',
  'immer',
  'react-redux',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.tsx'],
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/../test/jest/setup.cjs'],
  transform: {
    '\\.(mjs|[jt]sx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/../test/jest/empty-module.cjs',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};
