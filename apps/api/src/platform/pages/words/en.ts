export const en = {
  language: 'en',
  address: {
    title: 'Sign in',
    lead: 'Use the address that your company invited. We will e-mail you a code.',
    label: 'Work e-mail',
    send: 'Send code',
    malformed: 'Enter an e-mail address, such as name@company.com.',
    mailFailed: 'The e-mail could not be sent. Check the address, then try again in a moment.',
    tooMany: (when: string): string => `Too many codes were requested. Try again ${when}.`,
  },
  code: {
    title: 'Check your inbox',
    sentTo: (digits: number): string => `We sent a ${digits}-digit code to`,
    life: (minutes: number): string => `It works for ${minutes} minutes.`,
    resentNotice: 'A new code is on its way. Earlier ones no longer work.',
    slowNotice:
      'The e-mail is taking longer than usual. The newest code works as soon as it arrives.',
    label: 'Code',
    submit: 'Sign in',
    resend: 'Send a new code',
    changeAddress: 'Change address',
    malformed: (digits: number): string => `Enter the ${digits} digits from the e-mail.`,
    refusals: {
      wrong: 'That code is not right. Check the newest e-mail and try again.',
      no_tries_left: 'Too many wrong tries. Ask for a new code.',
      expired: 'That code has expired. Ask for a new one.',
      used: 'That code has already been used. Ask for a new one.',
    },
  },
  mail: {
    subject: 'Your Fleet Driving Analysis sign-in code',
    code: (code: string): string => `Your sign-in code is ${code}`,
    life: (minutes: number): string =>
      `It works once, for ${minutes} minutes, on the page where you asked for it. Never give it to anyone.`,
    unasked: 'If you did not ask for it, you can ignore this e-mail.',
  },
  officeTitle: 'Reports and back office',
  noAccess: {
    title: 'This address has no access',
    message:
      'These pages are for the managers and administrators of an active company. Drivers sign in from the app. If you should have access, ask your administrator.',
    button: 'Use another address',
  },
  notFound: {
    title: 'Page not found',
    message: 'Nothing is at this address. Check that it was typed or copied whole.',
    button: 'Go to the home page',
  },
  failure: {
    title: 'That did not work',
    attemptIsOver: 'This sign-in is no longer open. Close this page and start again from the app.',
    tooManyAttempts: (when: string): string =>
      `Too many sign-ins came from this network. Try again ${when}.`,
    badForm: 'The form could not be read. Go back and try again.',
    ourFault: 'Something failed on our side. Try again in a moment.',
  },
};

export type PageWords = typeof en;
