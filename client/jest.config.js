// Without this, Expo replaces the global fetch classes with stubs of its native ones.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const path = require('node:path');

const lucideDirectory = path.dirname(require.resolve('lucide-react-native'));

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/test/mockLibraries.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.lottie$': 'jest-expo/src/preset/assetFileTransformer.js' },
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // The package's React Native export is an .mjs file, which Jest does not transform.
      '^lucide-react-native/icons/(.*)$': `${lucideDirectory}/icons/$1.js`,
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
