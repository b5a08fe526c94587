export const privacy = {
  title: 'Privacy',
  whoSeesWhat: 'Who sees what',
  summary: 'Your routes are shown only to you',
  page: { title: 'Privacy policy', summary: 'What is kept, and how to have it deleted' },
  sections: {
    you: 'Shown only to you',
    byChoice: 'Shared only if you choose',
    always: 'Seen without asking you',
    nobody: 'Seen by nobody',
  },
  rows: {
    driving: {
      title: 'Your driving',
      sees: 'Your routes, places, single trips with their speed charts and notes, weekly scores, tips, goals, streaks, working hours and pauses.',
    },
    challenge: {
      title: 'If you join a challenge',
      sees: 'Anyone in your company may follow your score, distance and rank, and the share of distance that you set aside as “not a driver”. A trip that you delete still counts in it. You can hide your name in Profile, but managers could recognise your entry from a dispute, mileage or weeks that you share.',
    },
    prize: {
      title: 'If you claim a prize',
      sees: 'The challenge’s managers learn that you are its winner, by name.',
    },
    dispute: {
      title: 'If you dispute an event',
      sees: 'Your managers see your name, your reason and that one event: its type, time and measurements, such as speed and force. Never the route or the place. If no manager may decide, it goes to the administrators, or else to the operator of this service.',
    },
    mileage: {
      title: 'If you submit mileage',
      sees: 'Your managers see your name, e-mail address and employee number, and the month’s business total for each vehicle, with its name, plate and any correction. Never a trip or a day.',
    },
    help: {
      title: 'If you ask for help',
      sees: 'Your managers see your name and team, the tip’s topic and advice, and your weekly figures from that week until you stop. Never a trip or a place.',
    },
    managers: {
      title: 'Managers',
      sees: 'Figures for the company and its teams, worked out once for each finished week. Each covers at least {{drivers}} drivers and names nobody. Yours cannot be worked out from them, even with all else that a manager sees.',
    },
    administrators: {
      title: 'Administrators',
      sees: 'Your name, e-mail address, employee number, language, role and team, and whether you have set the app up.',
    },
    services: {
      title: 'The operator and the map',
      sees: 'The operator, who runs your company’s server, can read its database. The map’s provider learns the area of a trip that you open.',
    },
    unrecorded: {
      title: 'Never recorded',
      sees: 'Who you call, what is said, and which apps you use.',
    },
  },
} as const;
