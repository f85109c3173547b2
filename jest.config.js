// Workers inherit the variable, so every test sees the owner's time zone.
process.env.TZ = 'Asia/Kolkata';

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = [
  '@lobehub/fluent-emoji-3d',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'uuid',
];

function createProject(name, testMatch) {
  return {
    // A fixed id lets every checkout on a machine share one transform cache.
    id: `halbahi-${name}`,
    displayName: name,
    testMatch,
    moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/emptyStylesheet.ts', '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/(dist|dev/dist|dev/public|server)/'],
  };
}

function createNodeProject(testMatch) {
  return {
    ...createProject('node', testMatch),
    transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    setupFiles: ['<rootDir>/test/setup/sqlite.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleError.ts'],
  };
}

function createNativeProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  return {
    ...createProject(platform, testMatch),
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      [SOURCE_FILE_PATTERN]: [
        '<rootDir>/test/babelTransformer.js',
        { ...babelOptions, plugins: ['dynamic-import-node'] },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/sqlite.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/unmountAfterEach.ts',
      '<rootDir>/test/setup/reactNative.ts',
      '<rootDir>/test/setup/failOnConsoleError.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject(['<rootDir>/**/*.test.ts']),
    createNativeProject('android', ['<rootDir>/**/*.test.tsx']),
    createNativeProject('ios', [
      '<rootDir>/*.test.tsx',
      '<rootDir>/services/**/*.test.tsx',
      '<rootDir>/test/acceptance/**/*.test.tsx',
    ]),
  ],
};
