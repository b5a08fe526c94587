import { en as signIn } from '../../../../platform/pages/words/en.ts';

export const en = {
  request: {
    subject: 'Confirm your new address for Fleet Driving Analysis',
    paragraphs: (company: string, address: string, link: string): string[] => [
      `${company} asks to change the address with which you sign in to ${address}.`,
      `If that mailbox is yours alone, confirm it here. Your trips stay with you.\n${link}`,
      'If it is not, do nothing, and nothing changes. Never pass this link on: whoever reads the new mailbox could use it to see your trips.',
    ],
  },
  forms: {
    ...signIn,
    address: {
      ...signIn.address,
      title: 'Confirm your new address',
      lead: 'Your company asks that you sign in with this address. Go on only if the mailbox is yours alone, since whoever reads it can see your trips.',
    },
    code: { ...signIn.code, submit: 'Use this address', changeAddress: 'Back' },
    mail: {
      ...signIn.mail,
      subject: 'Your code to confirm your new Fleet Driving Analysis address',
      code: (code: string): string => `Your code to confirm this address is ${code}`,
    },
  },
  outcomes: {
    done: {
      title: 'Your address is changed',
      message:
        'Open the app now and sign in with the new address, so that it goes on recording. All your trips are still there.',
    },
    refused: {
      title: 'Your address is unchanged',
      message:
        'That is not the address that your company asked for, or it can no longer be used. Open the link again, or ask your administrator.',
    },
    closed: {
      title: 'This link no longer works',
      message:
        'The request was withdrawn or replaced. Look for a newer one in the app, under Profile.',
    },
  },
};

export type AddressWords = typeof en;
