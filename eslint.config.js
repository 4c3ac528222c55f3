const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/__tests__/**'];
const PREDICATE_PREFIXES = ['is', 'has', 'can', 'should', 'was', 'are', 'does'];

const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react)',
  message: 'This layer must not depend on React, React Native or Expo.',
};

/** Restricts the non-test files in `directory` to importing from `allowedLayers`. */
function restrictLayer(directory, allowedLayers, extraPatterns = []) {
  const forbiddenLayers = ['core', 'domain', 'application', 'infrastructure', 'presentation', 'modules', 'dev', 'test']
    .filter((layer) => !allowedLayers.includes(layer))
    .join('|');
  const layerPattern = {
    regex: `^(@|(\\.\\./)+)(${forbiddenLayers})/`,
    message: `${directory} may import only from: ${allowedLayers.join(', ')}.`,
  };
  const iconIndex = { name: '@expo/vector-icons', message: 'Import the family by path; the index bundles every font.' };
  return {
    files: [directory],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: [iconIndex], patterns: [layerPattern, ...extraPatterns] }] },
  };
}

const PRODUCTION_LAYERS = ['core', 'domain', 'application', 'infrastructure', 'presentation'];

module.exports = defineConfig([
  globalIgnores(['dist', 'coverage', 'android', 'ios', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  // TypeScript and Jest already resolve every import.
  { rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'playwright.config.ts'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unnecessary-type-annotations': 'off',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/naming-convention': [
        'error',
        { selector: 'variable', types: ['boolean'], modifiers: ['destructured'], format: null },
        { selector: 'variable', types: ['boolean'], format: ['PascalCase'], prefix: PREDICATE_PREFIXES },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
      ],
    },
  },
  { files: ['src/**'], rules: { 'no-restricted-globals': ['error', '__DEV__', 'window', 'document'] } },
  restrictLayer('src/core/**', ['core'], [FRAMEWORK_IMPORTS]),
  restrictLayer('src/domain/**', ['core', 'domain'], [FRAMEWORK_IMPORTS]),
  restrictLayer('src/application/**', ['core', 'domain', 'application'], [FRAMEWORK_IMPORTS]),
  restrictLayer('src/infrastructure/**', ['core', 'domain', 'infrastructure', 'modules']),
  restrictLayer('src/presentation/**', ['core', 'domain', 'application', 'presentation']),
  restrictLayer('src/presentation/bootstrap/create-production-services.ts', PRODUCTION_LAYERS),
  restrictLayer('index.ts', PRODUCTION_LAYERS),
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
