const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel inlines these, and Metro's cache would otherwise keep serving the old values.
  cacheVersion: [process.env.FLEET_API_URL, process.env.FLEET_SENTRY_DSN].join(),
});
