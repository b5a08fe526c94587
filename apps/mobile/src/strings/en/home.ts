export const home = {
  tabs: {
    Trips: 'Trips',
    Stats: 'Stats',
    Challenges: 'Challenges',
    Coaching: 'Coaching',
    Profile: 'Profile',
  },
  thisWeek: 'This week',
  noScoreYet: 'No score yet',
  activeVehicle: 'Active vehicle: {{name}}',
  noVehicle: 'No vehicle',
  detection: {
    idle: { name: 'Idle', meaning: 'Ready to record' },
    recording: { name: 'Recording', meaning: 'Trip in progress' },
    paused: { name: 'Paused', meaning: 'Not detecting trips' },
    permission_missing: { name: 'Permission missing', meaning: 'Not detecting trips' },
  },
  mayMissTrips: 'May miss trips',
  faults: {
    starting: 'Detection is starting.',
    not_set_up: 'Detection starts once the app is set up.',
    switched_off: 'Auto-detection is off.',
    no_vehicle: 'Detection starts once you have a vehicle.',
    deletion_requested: 'Your data will be deleted as soon as the server can be reached.',
    permission_missing: 'Trips cannot be detected without location and motion.',
    permission_restricted:
      'Location or motion is restricted for the whole phone, by its privacy settings or by whoever manages it.',
    store_full: 'Storage is full. Recording resumes once your trips are sent.',
    disk_full: 'Trips cannot be saved on this phone. Free some space, such as videos or apps.',
    wake_ups_refused:
      'The phone refused to watch for trips. The app keeps trying. If this lasts, restart the phone.',
    play_services_missing: 'Trips cannot be detected without Google Play services.',
    location_off: 'Location is off for the whole phone.',
    location_accuracy_off: 'Location Accuracy is off, so the phone cannot tell when you leave.',
    background_restricted:
      'Background use is restricted, so trips are missed while the app is closed.',
    battery_saver: 'Battery Saver can stop GPS while the screen is off.',
    battery_optimised: 'Battery optimisation can delay a recording, or cut it short.',
    hibernation: 'Android stops detection if you do not open the app for a few months.',
    low_power_mode: 'Low Power Mode holds the app back while it is closed.',
    refresh_off: 'Background App Refresh is off, so trips can be missed or sent late.',
    refresh_restricted:
      'Background App Refresh is restricted, so trips can be missed or sent late.',
  },
  fixes: {
    fix: 'Fix',
    turnOn: 'Turn on',
    addVehicle: 'Add one',
    send: 'Send now',
    checkAgain: 'Check again',
  },
  storageLow: 'Storage is almost full of unsent trips.',
  offline: 'Offline. Everything syncs later.',
  syncFailed: 'Could not sync. Trying again soon.',
  needsUpdate: 'Update the app to sync again. Your trips are kept on this phone until then.',
  lostTrips_one:
    'The server lost a trip ({{days}}) that this phone cannot send again. If another phone recorded it, open the app there.',
  lostTrips_other:
    'The server lost {{count}} trips ({{days}}) that this phone cannot send again. If another phone recorded them, open the app there.',
  refused: {
    vehicleLimit: 'A vehicle was not saved, because you already have {{max}}.',
    changeProfile: 'A change to your profile was refused, and has been undone.',
    changeWorkingHours:
      'A change to your working hours was not saved. They may have been switched off on another phone.',
    requestDeletion:
      'Your request for deletion was not carried out. You can make it again in Profile.',
    saveVehicle: 'A vehicle could not be saved. Please check your vehicles.',
    changeVehicle:
      'A change to a vehicle was not saved. It may have been deleted on another phone.',
    chooseDefaultVehicle: 'Your default vehicle could not be changed.',
    deleteVehicle: 'A vehicle could not be deleted.',
    markTipRead: 'A tip could not be marked as read.',
    assignVehicle: 'The vehicle of a trip could not be changed.',
    excludeTrip: 'A trip could not be marked as “not a driver”.',
    includeTrip: 'A trip could not be counted again.',
    disputeEvent: 'An event could not be disputed.',
    denyRides: 'Part of a trip can no longer be counted.',
    retryTrip: 'A trip can no longer be scored.',
    deleteTrip: 'A trip could not be deleted from the server.',
    dismiss: 'Dismiss',
  },
} as const;
