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
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/mockLibraries.ts',
    ],
  };
}

module.exports = {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  // The first render in a file loads React Native's lazy modules.
  testTimeout: 90_000,
};
