const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
  'country-to-currency',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{domain,db,redux,locales,config}/**/*.test.ts'],
};

// Android repeats only the screen tests whose components branch on the platform.
const SCREEN_TEST_PATTERNS = {
  ios: '*',
  android: '{*.android,accessibility,AppLockGate,CaptureSheet,Overlay,PagesEditor,ReceiptEditor}',
};

const platformProjects = ['ios', 'android'].map((platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.tsx'],
  testMatch: [
    '<rootDir>/test/{acceptance,services}/**/*.test.ts',
    `<rootDir>/test/components/**/${SCREEN_TEST_PATTERNS[platform]}.test.ts`,
  ],
  // A file named *.ios.test.ts or *.android.test.ts runs under that preset only.
  testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test\\.' : '\\.ios\\.test\\.'],
}));

module.exports = {
  projects: [logicProject, ...platformProjects],
  testTimeout: 90_000,
  maxWorkers: '100%',
  // Jest gives a worker 500 ms to exit, which is too short to release a larger heap.
  workerIdleMemoryLimit: '700MB',
};
