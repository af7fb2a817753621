const androidPreset = require('jest-expo/android/jest-preset');

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'moti',
  '@lucide/icons',
  '@shopify/flash-list',
];

const [transformer, { caller }] = androidPreset.transform['\\.[jt]sx?$'];
/** Compiles components with React Compiler, as app.json makes the bundler do. */
const compilerTransform = [transformer, { caller: { ...caller, supportsReactCompiler: true } }];

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,tools,test}/**/*.test.ts'],
    },
    {
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/android/setup.js'],
      transform: {
        '/node_modules/.+\\.(mjs|[jt]sx?)$': [transformer, { caller }],
        '\\.[jt]sx?$': compilerTransform,
      },
      transformIgnorePatterns: [
        `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
        ...androidPreset.transformIgnorePatterns.slice(1),
      ],
    },
  ],
};
