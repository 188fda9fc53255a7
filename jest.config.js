const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Runs `*.test` on both platforms, and `*.android.test` or `*.ios.test` on that platform only. */
function createPlatformProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    moduleNameMapper,
    testMatch: ['<rootDir>/test/{adapters,screens,simulation}/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/screens/native-mocks.ts'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@?expo|@shopify|@nkzw|standard-navigation))',
      'node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)',
    ],
  };
}

module.exports = {
  // With a cold cache, the first screen test in a file transforms every route.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      moduleNameMapper,
      testMatch: ['<rootDir>/test/{unit,services,build}/**/*.test.ts'],
    },
    createPlatformProject('android', 'ios'),
    createPlatformProject('ios', 'android'),
  ],
};
