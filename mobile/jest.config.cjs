const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const [, babel] = transform['\\.[jt]sx?$'];

const project = platform => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/plugins'],
  resolver: 'react-native-worklets/jest/resolver',
  // The platform presets expect a Babel config file, which this app does not need.
  transform: { '\\.[jt]sx?$': ['babel-jest', { ...babel, caller: { ...babel.caller, platform } }] },
  // These packages ship only ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('.pnpm', '@noble'),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/phone.cjs'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
