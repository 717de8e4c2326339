const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const UNWATCHED_DIRECTORIES = [
  '.cache',
  '.git',
  'dev/dist',
  'dist',
  'playwright-report',
  'screenshots',
  'server',
  'test-results',
];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

/** Returns the Metro configuration of either Expo project: the repository root or dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot);
  config.watchFolders = [__dirname];
  // On two cores the default is one worker.
  config.maxWorkers = Math.max(config.maxWorkers, 2);
  config.resolver.assetExts.push('pmtiles');
  config.resolver.blockList = [
    config.resolver.blockList,
    UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
  ].flat();

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
};
