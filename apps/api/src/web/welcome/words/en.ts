import { FLEET_MIN_DRIVERS } from '@fleet/domain';

export const en = {
  purpose: 'The app notices your trips by itself, and shows you how safely you drive.',
  stores: { ios: 'Get it for iPhone', android: 'Get it for Android' },
  whoSees: {
    title: 'What your company can and cannot see',
    points: [
      'It cannot see where you go. Your routes, trips and scores are shown only to you.',
      `Managers see figures that cover at least ${FLEET_MIN_DRIVERS} drivers, from which yours cannot be worked out.`,
      'They see more only if you choose to enter a challenge, claim a prize, dispute an event, submit your mileage or ask for help.',
      'Administrators see whether you have set the app up.',
    ],
  },
  privacy: 'Privacy policy',
  page: {
    title: 'Get the Fleet Driving app',
    noStores: 'Ask your company where to get the app.',
    signIn:
      'Then open it, press “Sign in” and give the address that your company invited. You get a code by e-mail, so there is no password.',
    qrCode: 'A QR code that opens this page',
    scan: 'Scan this with your phone’s camera, or go to',
    print: 'Print this page for the depot’s wall.',
    office: 'Reports and back office',
  },
  invitation: {
    subject: (company: string): string => `${company} invites you to Fleet Driving Analysis`,
    reminder: (subject: string): string => `Reminder: ${subject}`,
    hello: (name: string): string => `Hello ${name},`,
    invited: {
      driver: (company: string): string =>
        `${company} has invited you to Fleet Driving Analysis as a driver.`,
      manager: (company: string): string =>
        `${company} has invited you to Fleet Driving Analysis as a manager.`,
    },
    link: (name: string, url: string): string => `${name}: ${url}`,
    signIn: (address: string): string =>
      `Open it, press “Sign in” and give this address: ${address}. You get a code by e-mail, so there is no password.`,
    reports: 'Your reports, with the same address',
    sender: (address: string): string =>
      `This invitation is from ${address}, who can answer your questions.`,
  },
};

export type WelcomeWords = typeof en;
