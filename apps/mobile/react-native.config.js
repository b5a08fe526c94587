module.exports = {
  dependencies: {
    // WatermelonDB's own SQLite cannot encrypt. The app gives it an adapter over op-sqlite.
    '@nozbe/watermelondb': { platforms: { ios: null, android: null } },

    // The map is a native view on iOS, and a page in a WebView on Android.
    'react-native-maps': { platforms: { android: null } },
    'react-native-webview': { platforms: { ios: null } },

    // Its own setting reads `reactNativeHost`, which is null in the New Architecture.
    'react-native-notifications': {
      platforms: { android: { packageInstance: 'new RNNotificationsPackage(getApplication())' } },
    },
  },
};
