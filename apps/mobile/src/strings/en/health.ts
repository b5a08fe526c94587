export const health = {
  title: 'Recording health',
  hint: 'Permissions, battery, storage and sync',
  ready: 'Your next trip will be recorded.',
  recording: 'This trip is being recorded.',
  setUp: 'Set up',
  settings: {
    title: 'Phone settings',
    play_services_missing: {
      title: 'Google Play services',
      fine: 'Working',
      steps: 'Install, update or enable them. A phone that cannot have them cannot detect trips.',
    },
    location_off: {
      title: 'The phone’s location',
      fine: 'On',
      steps: 'In the phone’s Settings, turn on Location (“Location Services”).',
    },
    location_accuracy_off: {
      title: 'Location Accuracy',
      fine: 'On',
      steps: 'In the location settings, open “Location services” and turn on “Location Accuracy”.',
    },
    background_restricted: {
      title: 'Background use',
      fine: 'Allowed',
      steps: 'In the app’s settings, open Battery and allow background use.',
    },
    battery_saver: {
      title: 'Battery Saver',
      fine: 'Off',
      steps: 'Turn it off in Settings, under Battery.',
    },
    battery_optimised: {
      title: 'Battery optimisation',
      fine: 'Off for this app',
      steps: 'In the app’s settings, open Battery and choose “Unrestricted” (“Don’t optimise”).',
    },
    hibernation: {
      title: 'Hibernation',
      fine: 'Off for this app',
      steps:
        'In the app’s settings, turn off “Pause app activity if unused”. It may be called “Manage app if unused”, or be under Permissions.',
    },
    low_power_mode: {
      title: 'Low Power Mode',
      fine: 'Off',
      steps: 'Turn it off in Settings, under Battery.',
    },
    refresh_off: {
      title: 'Background App Refresh',
      fine: 'On',
      steps: 'Turn it on for this app, and in Settings, under General.',
    },
    refresh_restricted: {
      title: 'Background App Refresh',
      steps: 'Whoever manages this phone has set that. Opening the app sends any trip that waits.',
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
    store_full: 'Send your trips to make room.',
    disk_full: 'The phone itself needs free space.',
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
  wakeUps: {
    title: 'Last wake-ups',
    footnote:
      'The phone wakes the app when you move. If a drive has no line here, the phone did not wake it. This list stays on your phone and holds no places.',
    none: 'None yet',
    when_one: 'Woke {{first}}',
    when_other: 'Woke {{count}} times, between {{first}} and {{last}}',
    outcome: {
      recorded: 'Recorded',
      not_kept: 'Not kept: too short, not a drive, or deleted',
      on_foot: 'You were moving at walking pace',
      no_drive: 'No driving was seen',
      paused: 'Paused, or outside working hours',
      no_fix: 'No GPS signal',
      permission_missing: 'A permission was missing',
      storage_full: 'Storage was full',
      refused: 'The phone would not start the recording',
    },
  },
  failed: {
    title: 'Failed trips',
    count_one: '1 trip could not be sent or scored.',
    count_other: '{{count}} trips could not be sent or scored.',
    fix: 'Open the latest',
  },
} as const;
