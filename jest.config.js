const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify|@dr.pogodin|uuid|adhan|react-error-boundary))',
  ],
};

module.exports = {
  projects: [
    { ...sharedConfig, displayName: 'ios', testPathIgnorePatterns: ['\\.android\\.test\\.'] },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['**/entry.test.tsx', '**/*.android.test.ts?(x)'],
    },
  ],
  // The default leaves one core idle, which is half of a two-core CI machine.
  maxWorkers: '100%',
  // The first render in a file also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
