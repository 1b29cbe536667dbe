const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'toastify-react-native',
];

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
};

/** `*.test.tsx` renders screens, so it runs once per platform preset. */
const createScreenProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: [
    '<rootDir>/tests/support/setupStorage.ts',
    '<rootDir>/tests/support/setupScreens.ts',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setupStorage.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
