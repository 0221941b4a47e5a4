const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [expoPackagesPattern, ...otherIgnorePatterns] = transformIgnorePatterns;
const esModulePackages = ['@shopify/flash-list', 'd3-', 'internmap', 'supercluster', 'kdbush'];

function createProject(platform) {
  const babelOptions = {
    presets: [require.resolve('expo/internal/babel-preset')],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      expoPackagesPattern.replace('(?!(', `(?!(${esModulePackages.join('|')}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 30_000 };
