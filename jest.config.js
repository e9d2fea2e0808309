const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/react-native-skia',
  'dripsy',
  'immer',
  'pixelarticons',
  'reanimated-color-picker',
  'standard-navigation',
];

const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
  '^@test/(.*)$': '<rootDir>/apps/mobile/test/$1',
};

const ROOTS = ['<rootDir>/apps/mobile', '<rootDir>/dev', '<rootDir>/packages'];
const LOAD_SKIA = '<rootDir>/apps/mobile/test/setup/loadSkia.js';

/** The engine and the stand-ins, which do not depend on React Native. */
const nodeProject = {
  displayName: 'node',
  roots: ROOTS,
  testMatch: ['<rootDir>/apps/mobile/src/engine/**/*.test.ts', '<rootDir>/dev/**/*.test.ts'],
  setupFiles: [LOAD_SKIA],
  moduleNameMapper: { ...PATH_ALIASES, '^@shopify/react-native-skia$': '<rootDir>/dev/skia/nodeSkia.ts' },
  // Per-pixel loops are about 30 times slower when each `Math` lookup goes through Jest's sandbox.
  sandboxInjectedGlobals: ['Math'],
};

function createPlatformProject(platform, testFilePattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ROOTS,
    testMatch: [`<rootDir>/apps/mobile/**/${testFilePattern}`],
    testPathIgnorePatterns: ['/node_modules/', '/src/engine/'],
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
    setupFiles: [LOAD_SKIA, '<rootDir>/apps/mobile/test/setup/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/setup/isolateTests.js'],
    moduleNameMapper: {
      ...PATH_ALIASES,
      // The bottom sheet needs the real Reanimated, which expo-router's test library would replace.
      '^react-native-reanimated/mock$': '<rootDir>/apps/mobile/test/setup/actualReanimated.js',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    sandboxInjectedGlobals: ['Math'],
  };
}

module.exports = {
  projects: [
    nodeProject,
    createPlatformProject('ios', '*.test.{ts,tsx}'),
    createPlatformProject('android', '*.test.tsx'),
  ],
  // With a cold cache, a file's first screen test also transforms React Native's lazily loaded modules.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '2GB',
};
