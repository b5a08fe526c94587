export const signIn = {
  pitch: 'Your phone notices each trip and scores it. Your manager never sees where you go.',
  button: 'Sign in',
  how: 'Use your work e-mail. We send you a code.',
  reasons: {
    access_reserved: {
      title: 'Access is reserved for registered fleets',
      message: 'Use the address that your company invited, or ask your fleet manager.',
    },
    sign_in_failed: {
      title: 'Sign-in did not finish',
      message: 'Check your connection and try again.',
    },
    session_expired: {
      title: 'Your session has expired',
      message: 'Sign in to record trips again. Unsent trips are kept on this phone.',
    },
    company_suspended: {
      title: 'Your company’s account is suspended',
      message: 'Ask your fleet manager. Unsent trips are kept on this phone.',
    },
    account_inactive: {
      title: 'Your account is no longer active',
      message: 'Ask your fleet manager. Unsent trips are kept on this phone.',
    },
    account_deleted: {
      title: 'Your data has been deleted',
      message: 'Your trips are gone from the server and from this phone.',
    },
  },
  deletionUndone: {
    title: 'Your data has not been deleted',
    message:
      'Your sign-in ended before your request was carried out. Delete your data on the web with an e-mailed code, or ask your company to erase it.',
  },
  unavailable: {
    title: 'Your data could not be opened',
    message: 'Nothing is lost. Unlock your phone, check that it has free space, and try again.',
  },
  firstSync: {
    loadingMessage: 'Getting your account ready',
    failedTitle: 'Your account is not on this phone yet',
  },
} as const;
