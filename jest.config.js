const { availableParallelism } = require('node:os');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Packages published only as ES modules, in addition to those that the preset transforms.
const ES_MODULE_PACKAGES = [
  '@formatjs',
  '@gorhom',
  '@open-draft',
  '@shopify/flash-list',
  'kdbush',
  'rettime',
  'supercluster',
  'until-async',
];

// React reads these for each element, and a global lookup is slow in Jest's VM context.
const FREQUENT_GLOBALS = ['Array', 'Error', 'Math', 'Object', 'String'];

const SOURCE_PATTERN = '\\.[jt]sx?$';

// Without `engine`, Babel compiles to ES5, which is slower and differs from Metro's output.
function createTransform(preset) {
  const [transformer, { caller }] = preset.transform[SOURCE_PATTERN];
  const babelTransform = [transformer, { caller: { ...caller, engine: 'hermes' } }];
  return { ...preset.transform, [SOURCE_PATTERN]: babelTransform, '\\.mjs$': babelTransform };
}

function createProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/map-page'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    moduleNameMapper: {
      '\\.(css|html|pmtiles)$': '<rootDir>/test/emptyModule.ts',
      // Tests need the CommonJS builds for Node, which the `react-native` export condition hides.
      '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
      '^msw$': '<rootDir>/node_modules/msw/lib/core/index.js',
      '^axios$': require.resolve('axios'),
      ...preset.moduleNameMapper,
    },
    sandboxInjectedGlobals: FREQUENT_GLOBALS,
    transform: createTransform(preset),
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/mockLibraries.ts',
      '<rootDir>/test/reduceRenderCost.ts',
    ],
  };
}

module.exports = {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  // The default leaves one core idle.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A larger worker can miss Jest's 500 ms exit timeout while its memory is released.
  workerIdleMemoryLimit: '1GB',
  // The first render in a file loads React Native's lazy modules.
  testTimeout: 90_000,
};
