const pathAliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** `*.test.ts` files hold plain TypeScript and run on Node. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/'],
  moduleNameMapper: pathAliases,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['babel-preset-expo'],
        caller: { name: 'metro', isServer: true, platform: 'web' },
      },
    ],
  },
};

/** `*.test.tsx` files need React Native and run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setupReactNative.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.js',
      '^react-native-worklets$': 'react-native-worklets/lib/module/mock',
      '^react-native-reanimated/mock$': 'react-native-reanimated',
      ...pathAliases,
    },
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject('android'), createPlatformProject('ios')],
  testTimeout: 120_000,
};
