export const permissions = {
  title: 'Permissions',
  welcome: 'Let trips record themselves',
  steps: {
    location: {
      title: 'Location, “Always”',
      // The app stores require this disclosure before the system's own question.
      why: 'Fleet Driving collects precise location to detect, record and score your trips, even when the app is closed or not in use. Trips are sent to your company’s Fleet Driving server. Your manager never sees your routes.',
    },
    motion: {
      title: 'Motion and activity',
      why: 'Tells driving from walking, so that GPS rests between trips and your battery lasts.',
    },
    notifications: {
      title: 'Notifications',
      why: 'Tells you when a trip is scored, a challenge changes or detection stops. None disturbs you while a trip is recorded.',
    },
    battery: {
      title: 'Battery, “Unrestricted”',
      why: 'Keeps Android from delaying a recording, or cutting it short. In the app’s settings, open Battery and choose “Unrestricted” (“Don’t optimise”).',
    },
  },
  status: {
    not_asked: 'Not allowed yet',
    granted: 'Allowed',
    while_using: 'Only while using',
    approximate: 'Only approximate',
    refused: 'Refused',
    restricted: 'Restricted for the whole phone',
  },
  cannotDetect: 'Trips cannot be detected',
  fixes: {
    location: 'Set location to “Always” (“Allow all the time”), with precise location on.',
    motion: 'Allow motion and activity.',
    notifications: 'Without notifications, you will not hear of it when trips cannot be detected.',
  },
  openSettings: 'Open settings',
  notNow: 'Not now',
  signedInAs: 'Signed in as {{email}}',
  continue: 'Continue',
} as const;
