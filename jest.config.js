const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    target.replace('.', '<rootDir>').replace('*', '$1'),
  ]),
);

const COVERAGE_MINIMUMS = { statements: 99, branches: 97, functions: 99, lines: 99 };

function createProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    moduleNameMapper,
    transform: {
      // The React Compiler runs on src/ as it does in the app bundle.
      '/src/presentation/(?!.*__tests__).*\\.tsx?$': [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|standard-navigation))',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/environment.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/after-environment.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/setup/time-zone.js',
  testTimeout: 60_000,
  // The React Compiler skips some instrumented components, so src/presentation runs uninstrumented, as it ships.
  collectCoverageFrom: ['src/{core,domain,application,infrastructure}/**/*.ts', '!**/__tests__/**', '!**/*.d.ts'],
  coverageThreshold: {
    './src/core/': COVERAGE_MINIMUMS,
    './src/domain/': COVERAGE_MINIMUMS,
    './src/application/': COVERAGE_MINIMUMS,
    './src/infrastructure/': COVERAGE_MINIMUMS,
  },
  coverageReporters: ['text-summary', 'json-summary'],
};
