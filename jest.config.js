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
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/setup.ts',
      '<rootDir>/dev/testing/failOnConsoleOutput.ts',
    ],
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

module.exports = {
  projects: [
    createProject('ios'),
    // These directories do not depend on the platform, so one run covers them.
    { ...createProject('android'), testPathIgnorePatterns: ['/src/services/', '/src/utils/'] },
  ],
  // Jest's default leaves a core idle, which is half of a small machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  // With an empty cache, a file's first test also waits for Babel to transform what it loads.
  testTimeout: 120_000,
};
