// Expo's own fetch needs a native module, which Jest lacks.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// In this zone, code that uses the device's date in place of Japan's fails for 19 hours a day.
process.env.TZ = 'Pacific/Honolulu';

const SHARED_OPTIONS = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['/\\.output/'],
};

// Packages that ship ES modules only, beyond those that jest-expo already transforms.
const ES_MODULE_PACKAGES = 'firebase|@firebase|@shopify/flash-list';

function createNativeProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: '<rootDir>/tests/support/app/resolver.js',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
    ],
    setupFiles: ['<rootDir>/tests/support/app/setupDevice.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/app/setupEachTest.ts'],
  };
}

// `.test.ts` files run in Node. `.test.tsx` files render screens on a native preset.
module.exports = {
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: [
              '@babel/plugin-transform-modules-commonjs',
              '@babel/plugin-transform-dynamic-import',
            ],
          },
        ],
      },
    },
    createNativeProject('ios', ['<rootDir>/**/*.test.tsx']),
    createNativeProject('android', ['<rootDir>/tests/acceptance/*.test.tsx']),
  ],
  testTimeout: 120_000,
  // The Firestore SDK keeps timers for about 45 seconds after its app is deleted.
  forceExit: true,
};
