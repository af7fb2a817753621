const fs = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The other entries of src/ that each layer may import. */
const ALLOWED_IMPORTS_BY_LAYER = {
  domain: [],
  ports: ['domain'],
  ui: ['domain', 'device/views'],
  device: ['domain', 'ports'],
  state: ['domain', 'ports'],
  containers: ['domain', 'device/views', 'state', 'ui', 'navigation/routes.ts'],
  screens: [
    'domain',
    'state',
    'ui',
    'containers',
    'navigation/routes.ts',
    'navigation/lazy-loading.tsx',
  ],
};

const layerZones = Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedImports]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedImports].map((entry) => `./${entry}`),
}));

const screenZones = fs.readdirSync('./src/screens').map((screenName) => ({
  target: `./src/screens/${screenName}`,
  from: './src/screens',
  except: [`./${screenName}`],
}));

const importZones = [
  ...layerZones,
  ...screenZones,
  { target: './tools', from: './src', except: ['./domain'] },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './tools', './bench'] },
  { target: './src', from: './build' },
];

const INTL_APIS_MISSING_IN_HERMES = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
];
const hermesRestrictions = [
  ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({ object: 'Intl', property })),
  { object: 'crypto', property: 'randomUUID' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const purityRestrictions = [
  { object: 'Date', property: 'now', message: 'Take nowMs as a parameter.' },
  { object: 'Math', property: 'random', message: 'Take getRandom as a parameter.' },
];

const STORE_READ_SELECTORS = [
  '[arguments.0.name="app"]',
  '[arguments.0.callee.name="useApp"]',
  '[callee.property.name=/^(getState|getNowMs)$/]',
];
const renderReadRestriction = {
  selector: `FunctionDeclaration[id.name=/^(use)?[A-Z]/] CallExpression:matches(${STORE_READ_SELECTORS}):not(:function :function *)`,
  message: 'React Compiler caches this call, so its result goes stale. Read it through useStore.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', '**/.cache/**', 'build/**', 'test-results/**'] },
  expoConfig,
  {
    ignores: ['**/*.test.*'],
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'no-restricted-syntax': ['error', renderReadRestriction],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...hermesRestrictions],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|zustand|node:)' }] }],
      'no-restricted-properties': ['error', ...hermesRestrictions, ...purityRestrictions],
    },
  },
]);
