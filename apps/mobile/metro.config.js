const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel inlines these, and Metro's cache would otherwise keep serving the old values.
  cacheVersion: [process.env.FLEET_API_URL, process.env.FLEET_SENTRY_DSN].join(),
});

// Sentry's replay and feedback widgets are for browsers, and would add 0.4 MB of bytecode.
module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
