const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@exodus/bytes',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'ensure-string',
  'immer',
  'react-redux',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.tsx'],
  // With an empty cache, parallel workers would each transform the same modules.
  maxWorkers: 1,
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/../test/jest/setup.cjs'],
  transform: {
    '\\.css$': '<rootDir>/../test/jest/css-transformer.cjs',
    '\\.(mjs|[jt]sx?)$': '<rootDir>/../test/jest/babel-transformer.cjs',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    // Already compiled, and large.
    '/react-native/Libraries/Renderer/implementations/',
  ],
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};
