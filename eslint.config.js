const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const fs = require('node:fs');

const TEST_FILES = ['**/__tests__/**', 'src/testing/**', 'e2e/**'];

/** A directory may import from its own layer and from later ones. */
const LAYERS = [
  ['src/bootstrap'],
  ['app'],
  ['src/features'],
  ['src/components'],
  ['src/hooks', 'src/ui'],
  ['src/sync'],
  ['src/store'],
  ['src/services'],
  ['src/i18n'],
  ['packages/core'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const featureZones = ['src/features', 'dashboard/src/features'].flatMap((directory) =>
  fs.readdirSync(`${__dirname}/${directory}`).map((feature) => ({
    target: `${directory}/${feature}`,
    from: directory,
    except: [feature],
    message: 'A feature reaches another feature by route, not by import.',
  })),
);

const productionZones = [
  {
    target: ['index.ts', 'dashboard', ...LAYERS.flat()],
    from: ['dev', 'e2e', 'benchmarks', 'src/testing'],
    message: 'Only dev/ and tests import stand-ins.',
  },
  { target: 'dashboard', from: ['app', 'src'], message: 'Shared code belongs in packages/core.' },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'server/target/',
    'test-results/',
    'packages/core/src/api/schema.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...productionZones] },
      ],
      'max-lines': ['error', { max: 300 }],
      'no-nested-ternary': 'error',
    },
  },
]);
