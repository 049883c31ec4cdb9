function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(defineProject), testTimeout: 60_000 };
