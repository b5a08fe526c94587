import { en as signIn, type PageWords } from '../../../platform/pages/words/en.ts';
import { periods } from './periods.ts';

/** What the page says of this server in particular. */
export interface ServerFacts {
  host: string;
  fewestDrivers: number;
  readingDays: number;
  /** Each period that a company here has chosen. */
  routeMonths: number[];
  mapStyleHost: string | undefined;
  hasMapKit: boolean;
}

interface Section {
  title: string;
  points: string[];
}

export interface PrivacyWords {
  page(facts: ServerFacts): {
    title: string;
    lead: string;
    sections: Section[];
    deletion: Section & { button: string };
    afterDeletion: Section;
  };
  forms: PageWords;
  outcomes: Record<
    'done' | 'unknown' | 'closed',
    { title: string; message: string; button?: string }
  >;
}

export const en: PrivacyWords = {
  page: (facts) => ({
    title: 'Privacy policy',
    lead: `The Fleet Driving app records and scores the trips of drivers whom their company has invited. This is what the app and its server, ${facts.host}, do with your data. Your company’s administrator can tell you who runs that server.`,
    sections: [
      {
        title: 'What is collected',
        points: [
          'From your company: your name, e-mail address, employee number, language, role and team.',
          'From you: your vehicles and plates, alias, working hours and other settings, the challenges that you join, your trips’ purposes and notes, and your corrections, disputes, prize claims, mileage and requests for help.',
          'During a trip, even when the app is closed: your precise location, speed and acceleration, whether you are driving or walking, whether the screen is unlocked, and whether you are on a call, hands-free or not. Each trip also carries its time zone and the phone’s model and system.',
          'From these, the server works out your routes, driving events, scores, challenge results, coaching tips and goals. It also notes when you sign in or read a tip, and whether your phone is ready to record.',
          'Between trips, the phone uses location and motion to notice the next one, and remembers where you parked. It sends only the places that belong to a trip.',
          'No trip is recorded while you pause, or outside your working hours if you limit recording to them. Who you call, what is said and which apps you use are never recorded.',
        ],
      },
      {
        title: 'Who sees what',
        points: [
          'Your routes, places, single trips with their speed charts and notes, weekly scores, tips, goals, streaks, working hours and pauses are shown only to you.',
          `Managers see figures for the company and its teams, worked out once for each finished week. Each covers at least ${facts.fewestDrivers} drivers and names nobody. Yours cannot be worked out from them, even with all else that a manager sees.`,
          'If you join a challenge, anyone in your company may follow your score, distance and rank, and the share of distance that you set aside. You can hide your name in Profile, but managers could recognise your entry from a dispute, mileage or weeks that you share. If you claim its prize, its managers learn your name.',
          'If you dispute an event, your managers see your name, your reason and that event’s kind, time and measurements, but never the place. If no manager may decide, it goes to the administrators, or else to whoever runs the server.',
          'If you submit a month’s business mileage, your managers see your name, e-mail address and employee number, and each vehicle’s name, plate and total, with any correction and its reason.',
          'If you ask for help, your managers see your name and team, the tip’s topic and advice, and your weekly figures from that week until you stop. They see no trip and no place. Drivers see their managers’ names.',
          'Administrators see your name, e-mail address, employee number, language, role and team, and whether you are invited, set up or deactivated.',
          'Whoever runs the server can read its database and backups.',
        ],
      },
      {
        title: 'How long it is kept',
        points: [
          `A scored trip’s raw sensor readings are kept for ${periods('en', 'day', [facts.readingDays])} after they arrive, or until its route is erased if that comes first.`,
          `Routes, speed charts and the places of events are kept for ${routePeriod(facts)}. The server erases what has expired once a day.`,
          'A trip’s times, distance, events and scores stay until you delete that trip. So that no phone can bring it back, the server then keeps its id, and for as long as it keeps routes, its times and distances, with no place.',
          'A deleted trip’s date, distance and scores go on counting in challenges, and stay for about a day, or until all that cover it are final.',
          'The rest stays until your data is deleted.',
        ],
      },
      {
        title: 'Who else receives data',
        points: [
          'The server’s mail provider carries your invitation and your codes, and so gets your name and address. It also carries the weekly e-mail of a manager who chooses it, which holds only anonymous figures.',
          `When you open a trip, the map’s provider learns its area and your IP address. ${mapProviders(facts)}`,
          'A version of the app that reports its errors sends them to Sentry, with technical details of the phone and a trip’s random id. Sentry sees your IP address, but gets no position, name or e-mail address.',
          'Your phone finds its position with Apple’s or Google’s location services. Scoring sends no position outside the server, and the app has no advertising.',
        ],
      },
      {
        title: 'How it is protected',
        points: [
          'Your data is encrypted between the phone and the server. On the phone, trips are encrypted and stay out of backups.',
          'For a copy of your data, open Profile and choose “Export my data”. That file is not encrypted.',
        ],
      },
    ],
    deletion: {
      title: 'Delete your data',
      points: [
        'In the app, open Profile and choose “Request data deletion”.',
        'Without the app, use the button below. We e-mail a code to your work address. This also works if you can no longer sign in.',
        'If you can no longer read that mailbox, ask the company that invited you. Its administrator can erase you, and so can whoever runs the server.',
      ],
      button: 'Delete without the app',
    },
    afterDeletion: {
      title: 'What deletion does',
      points: [
        'The server erases your account, trips, scores, vehicles, disputes, challenge entries, prizes, mileage, tips, requests for help and notes at once. This cannot be undone.',
        'It keeps a random id, the date and hashes of your sign-in tokens, so that a phone that is still signed in wipes itself when it next connects. A phone that was signed out asks by that id when the app is next opened, and then does the same.',
        'The administrators’ log, and any challenge that you made or dispute that you decided as a manager, stay without your name.',
        'The figures of finished weeks stay as they are. They hold nothing about you as a person.',
        'Backups of the server hold your data until whoever runs it discards them.',
      ],
    },
  }),
  forms: {
    ...signIn,
    address: {
      ...signIn.address,
      title: 'Delete your data',
      lead: 'This erases your account, trips and scores for good, and ends any back-office access. Enter the address that your company invited, and we will e-mail you a code.',
    },
    code: {
      ...signIn.code,
      submit: 'Delete my data for good',
      refusals: { ...signIn.code.refusals, used: 'This request has already been carried out.' },
    },
    mail: {
      ...signIn.mail,
      subject: 'Your code to delete your Fleet Driving Analysis data',
      code: (code) => `Your code to delete your account and all its data is ${code}`,
    },
  },
  outcomes: {
    done: {
      title: 'Your data is deleted',
      message: 'A phone that still has the app erases its copy when the app is next opened online.',
    },
    unknown: {
      title: 'Nothing was deleted',
      message:
        'No driver’s account has that address. It may be deleted already, or your company may have invited another address.',
      button: 'Try another address',
    },
    closed: {
      title: 'This request is closed',
      message:
        'If you have just pressed the button twice, your data is deleted. Otherwise the request has expired. To be sure, start again: you will be told if no account is left.',
      button: 'Start again',
    },
  },
};

function routePeriod({ routeMonths }: ServerFacts): string {
  const chosen = 'the period that your company has chosen';
  return routeMonths.length > 0 ? `${chosen}: ${periods('en', 'month', routeMonths)}` : chosen;
}

function mapProviders({ mapStyleHost, hasMapKit }: ServerFacts): string {
  if (mapStyleHost)
    return `That is Apple on an iPhone, and the map service at ${mapStyleHost} on Android.`;
  return hasMapKit
    ? 'That is Apple, on Android too.'
    : 'That is Apple on an iPhone. Android shows no map.';
}
