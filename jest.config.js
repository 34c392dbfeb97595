// Expo's own fetch needs a native module, which Jest lacks.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// In this zone, code that uses the device's date in place of Japan's fails for 19 hours a day.
process.env.TZ = 'Pacific/Honolulu';

const SHARED_OPTIONS = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['/\\.output/'],
  resolver: '<rootDir>/tests/support/jest/resolver.js',
  testEnvironment: '<rootDir>/tests/support/jest/environment.js',
  setupFiles: ['<rootDir>/tests/support/jest/sharePackages.js'],
  setupFilesAfterEnv: [
    '<rootDir>/tests/support/jest/closeConnections.js',
    '<rootDir>/tests/support/jest/limitStackTraces.js',
  ],
  // A global lookup in Jest's sandbox is far slower than in plain Node.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'Reflect', 'String'],
};

// Packages that ship ES modules only, beyond those that jest-expo already transforms.
const ES_MODULE_PACKAGES = 'firebase|@firebase|@shopify/flash-list';
const SOURCE_PATTERN = '\\.[jt]sx?$';

function createNativeProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  // As in Metro. Without `engine`, Babel turns classes and async functions into slower ES5.
  const [transformer, { caller }] = preset.transform[SOURCE_PATTERN];
  const transform = [transformer, { caller: { ...caller, engine: 'hermes' } }];
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    transform: { [SOURCE_PATTERN]: transform, '\\.mjs$': transform },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
    ],
    setupFiles: [...SHARED_OPTIONS.setupFiles, '<rootDir>/tests/support/app/setupDevice.js'],
    setupFilesAfterEnv: [
      ...SHARED_OPTIONS.setupFilesAfterEnv,
      '<rootDir>/tests/support/app/setupEachTest.ts',
    ],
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
