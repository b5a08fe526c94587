// Knip finds unused files, exports and packages. This tells it what no import or script shows.

// It loads the app's Babel settings as a release build does, and those need an address.
process.env.FLEET_API_URL = 'https://fleet.example';

export default {
  workspaces: {
    bench: { entry: ['phone/measureApp.tsx', 'phone/time*.ts'] },
    'apps/mobile': {
      entry: ['dev/phone.ts', 'dev/preview.tsx'],
      ignoreDependencies: [
        // react-native-notifications needs these two, and does not declare them.
        'lodash',
        'tslib',
        // It gives React Native's command line `start` and `bundle`.
        '@react-native/community-cli-plugin',
      ],
    },
    'packages/*': { includeEntryExports: true },
  },
};
