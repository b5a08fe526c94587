const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { createSentryMetroSerializer } = require('@sentry/react-native/metro');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel inlines these, and Metro's cache would otherwise keep serving the old values.
  cacheVersion: [process.env.FLEET_API_URL, process.env.FLEET_SENTRY_DSN].join(),
  // Gives the bundle and its source map the id by which Sentry pairs them. Sentry's
  // `withSentryConfig` does that too, but it also swaps some of Sentry's modules for empty ones.
  serializer: { customSerializer: createSentryMetroSerializer() },
});
