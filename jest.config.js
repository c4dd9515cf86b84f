const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/packages/core'],
};

function createScreenProject(displayName) {
  return {
    ...sharedConfig,
    displayName,
    preset: `jest-expo/${displayName}`,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: [
      '<rootDir>/src/testing/limitStackTraces.ts',
      '<rootDir>/src/testing/mockNativeModules.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
      transform: {
        '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', isServer: true, platform: 'web' } }],
      },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
