const path = require('node:path');

/** These ship as ES modules or JSX, which Jest cannot load untransformed. */
const PACKAGES_TO_TRANSFORM = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@sentry',
  'victory-native',
  'd3-[^/]*',
  'internmap',
  'lucide-react-native',
  'react-redux',
  '@reduxjs',
  'immer',
  'temporal-[^/]*',
  '@hookform',
  'fast-check',
  'pure-rand',
];

const here = (file) => path.join(__dirname, file);

function project(platform, testFiles) {
  return {
    displayName: platform,
    rootDir: here('../..'),
    roots: ['<rootDir>/apps/mobile', '<rootDir>/acceptance'],
    testMatch: testFiles.map((pattern) => `<rootDir>/${pattern}`),
    testPathIgnorePatterns: ['.chromium.test.'],
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: here('babel.config.js') }] },
    transformIgnorePatterns: [`node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`],
    testEnvironment: here('test/environment.cjs'),
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
    setupFilesAfterEnv: [here('test/setUp.tsx')],
  };
}

module.exports = {
  // Long enough for a busy two-core machine with a cold Babel cache. No test measures time.
  testTimeout: 120_000,
  // One worker is usually waiting. Each has a server of its own, with connections to PostgreSQL.
  maxWorkers: Math.min(4, require('node:os').availableParallelism() + 1),
  // No test may depend on another. A run prints its seed, and `--seed` repeats its order.
  randomize: true,
  projects: [
    project('ios', ['acceptance/**/*.test.tsx', 'apps/mobile/src/**/*.test.ts?(x)']),
    project('android', ['acceptance/**/*.test.tsx']),
  ],
};
