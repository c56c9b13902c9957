const path = require('node:path');

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, '..'),
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/native-mocks.cjs'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  testTimeout: 120_000,
};
