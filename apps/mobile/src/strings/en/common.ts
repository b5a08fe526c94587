export const common = {
  appName: 'Fleet Driving',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  keepAsIs: 'Keep as is',
  loading: 'Loading',
  ok: 'OK',
  save: 'Save',
  showMore: 'Show {{more}} more',
  tryAgain: 'Try again',
  awaitingNetwork: 'You are offline. The app carries on as soon as you are online.',
  awaitingServer: 'The server did not answer. The app keeps trying.',
  pull: {
    offline: { title: 'You are offline', message: 'This loads when you are back online.' },
    failed: { title: 'This could not be loaded', message: 'The server did not answer.' },
    stale: 'This could not be updated, so it is the last copy on this phone.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  failure: {
    unreachable: {
      title: 'No connection',
      message: 'This needs the internet. Try again when you are online.',
    },
    refused: {
      title: 'That is no longer possible',
      message: 'Something has changed in the meantime. Refresh and look again.',
    },
    serverBusy: { title: 'The server has a problem', message: 'Try again in a few minutes.' },
    unexpected: {
      title: 'That did not work',
      message: 'Try again. If it keeps happening, check that your phone has free space.',
    },
    needsUpdate: {
      title: 'Please update the app',
      message: 'This version is too old for your company’s server. Update the app to carry on.',
    },
  },
  crash: {
    title: 'This screen could not be shown',
    message: 'Your trips are safe, and recording is not affected.',
  },
} as const;
