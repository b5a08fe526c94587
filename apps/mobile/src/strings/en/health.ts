export const health = {
  title: 'Recording health',
  hint: 'Permissions, battery, storage and sync',
  ready: 'Your next trip will be recorded.',
  recording: 'This trip is being recorded.',
  restricted: 'Detection is on, but a battery setting below can cost you trips.',
  notStarted:
    'Detection has not started yet. The app keeps trying. If this lasts, restart your phone.',
  allow: 'Allow',
  phoneLocation: 'The phone’s location',
  battery: {
    title: 'Battery',
    optimisation: {
      title: 'Battery optimisation',
      fine: 'Off for this app',
      problem:
        'Android may start a recording late, or cut it short. In the app’s settings, open Battery and choose “Unrestricted” (“Don’t optimise”).',
    },
    backgroundUse: {
      title: 'Background use',
      fine: 'Allowed',
      problem:
        'Restricted, so trips are missed while the app is closed. In the app’s settings, open Battery and allow background use.',
    },
    batterySaver: {
      title: 'Battery Saver',
      fine: 'Off',
      problem: 'It can stop GPS while the screen is off. Turn it off in Settings, under Battery.',
    },
    backgroundRefresh: {
      title: 'Background App Refresh',
      fine: 'On',
      problem:
        'Off, so trips can be missed or sent late. Turn it on for this app, and in Settings, under General.',
    },
    lowPowerMode: {
      title: 'Low Power Mode',
      fine: 'Off',
      problem: 'It holds back work in the background. Turn it off in Settings, under Battery.',
    },
    maker: {
      title: '{{maker}} has battery settings of its own',
      samsung:
        'In the phone’s Settings, open Battery, then “Background usage limits”, and add Fleet Driving to the apps that never sleep.',
      xiaomi:
        'In the app’s settings, turn on “Autostart”, and set “Battery saver” to “No restrictions”.',
      other:
        'In the app’s settings, under Battery, let it start by itself and run in the background.',
    },
  },
  trips: 'Trips and sync',
  storage: {
    title: 'Storage',
    used: '{{used}} of {{limit}}\u00A0MB used',
    full: 'Send your trips, and check that the phone itself has free space.',
  },
  lastTrip: {
    title: 'Last trip',
    ended: 'Ended {{when}}',
    none: 'None yet. Drive for at least 5 minutes.',
  },
  lastSync: {
    title: 'Last sync',
    done: 'Synced {{when}}',
    never: 'Not synced yet',
    fix: 'Sync now',
  },
  waiting: {
    title: 'Waiting to be sent',
    nothing: 'Nothing',
    trips_one: '1 trip',
    trips_other: '{{count}} trips',
    changes_one: '1 change',
    changes_other: '{{count}} changes',
    fix: 'Send now',
  },
  failed: {
    title: 'Failed trips',
    count_one: '1 trip could not be sent or scored.',
    count_other: '{{count}} trips could not be sent or scored.',
    fix: 'Open the latest',
  },
} as const;
