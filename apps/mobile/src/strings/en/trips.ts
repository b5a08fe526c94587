export const trips = {
  empty: 'No trips yet — drive at least 5 minutes with the app installed.',
  firstPull: {
    loadingMessage: 'Getting your trips',
    failedTitle: 'Your trips are not on this phone yet',
  },
  olderNotHere: 'Older trips are not on this phone',
  status: {
    recording: 'Recording this trip',
    pending_upload: 'Waiting to be sent',
    analysing: 'Being scored',
    rescoring: 'Being scored again',
    scored: 'Scored',
    excluded: 'Not a driver',
    duplicate: 'Recorded twice',
    failed: 'Not scored',
    unknown: 'Other status',
  },
  startNow: 'Start recording now',
  round: {
    title: 'Round in progress: {{distance}} so far',
    message: 'Your short drives become one trip once you have been parked for about 20 minutes.',
  },
  since: 'Since {{time}}',
  smooth: '{{share}} smooth',
  synced: 'Synced',
  notSynced: 'Not synced yet',
  failed: 'This trip could not be sent or scored.',
  delete: 'Delete trip',
  swipeToDelete: 'Delete',
  confirmDelete: {
    title: 'Delete this trip?',
    message:
      'Its route, events and sensor data are erased from this phone and from the server. This cannot be undone.',
    confirmLabel: 'Delete',
  },
  deletesCopies:
    'If another of your phones recorded this drive, that copy is erased too. Times and distances are kept to recognise it. A much longer recording stays, without this part’s route or scores.',
} as const;
