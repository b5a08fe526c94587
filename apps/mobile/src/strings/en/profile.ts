export const profile = {
  role: { driver: 'Driver', manager: 'Fleet manager' },
  edit: 'Edit name and alias',
  newAddress: {
    title: 'Confirm your new address',
    detail: 'Your company asks that you sign in with {{email}}.',
  },
  recording: {
    title: 'Recording',
    autoDetect: 'Auto-detection',
    autoDetectOn: 'Trips are recorded by themselves.',
    autoDetectOff: 'No trips are recorded.',
    notifications: 'Notifications',
    notificationsHint: 'Scores, challenges, disputes, help and reminders.',
    notificationsBlocked: 'Your phone does not allow them yet. See Permissions.',
    noVehicle: 'None yet, so detection is off',
    permissionsHint: 'Location, motion and notifications',
  },
  leaderboards: {
    title: 'Leaderboards',
    optOut: 'Leaderboard opt-out',
    optOutHint: 'Hides your name. You are still ranked.',
    alias: 'Display alias',
    noAlias: 'None',
    seenAs: 'On leaderboards, others see you as “{{name}}”.',
    seenAsNumber:
      'On leaderboards, others see you as “Driver #” and a number that differs in each challenge.',
  },
  units: {
    section: 'Units and language',
    title: 'Distance and speed',
    setting: { automatic: 'Automatic', km: 'Kilometres, km/h', miles: 'Miles, mph' },
    byRegion: '{{unit}}, as in your phone’s region',
    language: 'The app is in English or French, as set in your phone’s settings.',
  },
  form: {
    title: 'Name and alias',
    name: 'Name',
    aliasHint: 'Optional. It stands in for your name on leaderboards while you opt out.',
  },
  signOut: {
    button: 'Sign out',
    title: 'Sign out?',
    stops: 'No trips are recorded until you sign in again.',
    unsent_one:
      '1 trip has not been sent yet. It stays on this phone, and is sent when you sign in here again.',
    unsent_other:
      '{{count}} trips have not been sent yet. They stay on this phone, and are sent when you sign in here again.',
    unsentEdits_one:
      '1 change has not been sent yet. It stays on this phone, and is sent when you sign in here again.',
    unsentEdits_other:
      '{{count}} changes have not been sent yet. They stay on this phone, and are sent when you sign in here again.',
    deletionWaits: 'The server has not confirmed your deletion request. Signing out cancels it.',
  },
  deletion: {
    button: 'Request data deletion',
    question: {
      title: 'Delete all your data?',
      message:
        'Detection stops now. Your account, trips, scores, vehicles, challenge entries and tips are erased from the server and from this phone, and you are signed out. Payroll can no longer download your mileage. Any back-office access ends too. This cannot be undone.',
      confirmLabel: 'Delete my data',
    },
    cancel: 'Cancel the request',
    onTheWeb: 'Delete on the web',
    waitingTitle: 'Data deletion requested',
    sending:
      'Detection is off. Once the server confirms, this phone’s copy is erased and you are signed out.',
    offline:
      'Detection is off. The request is sent as soon as you are online. Then your data is erased and you are signed out.',
  },
} as const;
