process.env.TZ = 'Asia/Tokyo';

/** Packages that publish only ES modules, JSX or Flow. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  'p-limit',
  'yocto-queue',
];

const common = {
  // A global is slow to look up in Jest's sandbox, and Firestore compares each key through Math.
  sandboxInjectedGlobals: ['Math'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const createPhoneProject = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.phone.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'unit',
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/{src,functions/src,benchmarks}/**/*.test.js'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.js$'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupUnit.js'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...common,
      displayName: 'emulator',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/emulator/**/*.test.js'],
    },
  ],
};
