export const challenges = {
  new: 'New challenge',
  empty: {
    title: 'No challenges yet',
    driver: 'When your fleet manager starts one, you can join it here.',
    manager: 'Start one to reward safe, attentive driving.',
  },
  group: {
    drafts: 'Drafts',
    open: 'Open to join',
    active: 'Active',
    upcoming: 'Upcoming',
    finished: 'Finished',
  },
  metric: {
    safety: 'Safety',
    distraction: 'Distraction',
    combined: 'Combined',
    smooth: 'Smooth distance',
    unknown: 'Other score',
  },
  timing: {
    draft: 'Draft',
    startsIn_one: 'Starts tomorrow',
    startsIn_other: 'Starts in {{count}} days',
    daysLeft_one: 'Last day',
    daysLeft_other: '{{count}} days left',
    provisional: 'Provisional results',
    final: 'Final results',
    cancelled: 'Cancelled',
    prizeToClaim: 'Prize to claim',
    prizeToGive: 'Prize to give',
  },
  percent: '{{value}}%',
  reward: 'Reward',
  spokenReward: 'Reward: {{reward}}',
  join: 'Join challenge',
  spokenJoin: 'Join challenge: {{title}}',
  standing: {
    title: 'Your standing',
    rank: 'Rank',
    place_ordinal_one: '{{count}}st',
    place_ordinal_two: '{{count}}nd',
    place_ordinal_few: '{{count}}rd',
    place_ordinal_other: '{{count}}th',
    outOf: 'of {{participants}}',
    ranked: 'You are {{place}} of {{participants}}',
    placed: 'You came {{place}} of {{participants}}',
    counted: '{{distance}} counted',
    waiting: 'You are in. Trips count from {{date}}.',
    qualifying: '{{driven}} of {{needed}} to qualify',
    needsTrip: 'Your first scored trip gives you a rank',
    missed: 'You did not drive far enough for a rank',
    overLimit: 'Not ranked: you set aside {{share}} of your distance, and the limit is {{limit}}.',
    private: 'Not ranked: you joined late, so only you see your entry.',
    whyPrivate:
      'Some of your trips were already in the fleet’s anonymous figures. Showing your result could reveal your colleagues’.',
  },
  unmeasured: {
    title_one: '1 trip left out ({{distance}})',
    title_other: '{{count}} trips left out ({{distance}})',
    why: 'A trip counts only if the phone measured all that this challenge needs. To measure distraction, an iPhone needs a passcode.',
  },
  changes: {
    heading: 'Changed since it was published',
    line: '{{what}}, on {{date}}',
    title: 'The title',
    metric: 'The metric',
    startDate: 'The start date',
    endDate: 'The end date',
    minDistanceKm: 'The minimum distance',
    maxSetAsideShare: 'The limit on “not a driver”',
    rewardText: 'The reward',
    teamIds: 'Who can join',
    scoringRules: 'How your company scores new trips',
  },
  prize: {
    won: 'You won',
    mine: {
      unclaimed: 'Claim your prize, so that your managers know whom to reward.',
      claimed: 'You have claimed your prize. Your managers have your name.',
      given: 'Your prize has been given.',
    },
    claims: 'Whom to reward',
    noClaim: 'No winner has claimed the prize yet. Their name appears here when they do.',
    waiting: 'Won, and has claimed the prize',
    given: 'Has been given the prize',
  },
  deletingTrip: {
    scored:
      'Deleting a trip never helps in a challenge. Its date, distance and scores stay for about a day, or until the challenges that cover it are final.',
    unscored:
      'Unless it is scored first, challenges count it as set aside, like “not a driver”. Its date, distance and any scores stay until they are final.',
  },
  detail: {
    title: 'Challenge',
    cancelled: 'This challenge was cancelled, so it has no results.',
    gone: {
      title: 'This challenge is no longer available',
      message: 'It has finished or was withdrawn.',
    },
  },
  rules: {
    title: 'Rules',
    winner: {
      safety: 'The best safety score wins',
      distraction: 'The best distraction score wins',
      combined: 'The best average of safety and distraction wins',
      smooth: 'The highest share of distance with no harsh driving or speeding wins',
      unknown: 'Update the app to see which score wins',
    },
    weighting: 'Longer trips weigh more. A tie goes to the greater distance.',
    minDistance: 'Drive at least {{distance}}',
    anyDistance: 'Any distance qualifies',
    qualifying: 'Only scored trips that you drove count.',
    joinEarly: 'Join early to be ranked',
    joiningLate:
      'Each of its weeks closes three days after it ends. If you drove in one that has closed, your entry may be private, with no rank or prize.',
    anySetAside: 'No limit on “not a driver”',
    maxSetAside: 'Set aside at most {{limit}} as “not a driver”',
    settingAside:
      'The leaderboard shows this share of your distance. After the end, only marks on trips of the last {{hours}} hours count. A deleted trip goes on counting.',
    teams: 'Only their people can join. You keep your entry if you change team.',
    deletedTeam: 'A team that no longer exists',
    period:
      'Trips that start on these days count, whenever you join. Results are final {{hours}} hours after the end.',
  },
  leaderboard: {
    title: 'Leaderboard',
    none: 'Nobody has joined yet.',
    me: '{{name}} (you)',
    tooShort: '{{distance}} of {{needed}}, not qualified',
    noTrip: 'No trip counted',
    exactScore: 'Score {{score}}',
    setAside: '{{share}} set aside',
    overLimit: '{{share}} set aside, over the limit',
    joined_zero: 'Nobody has joined yet. Ranks appear once the challenge starts.',
    joined_one: '1 driver has joined. Ranks appear once the challenge starts.',
    joined_other: '{{count}} drivers have joined. Ranks appear once the challenge starts.',
  },
  step: {
    leave: {
      button: 'Leave challenge',
      question: {
        title: 'Leave this challenge?',
        message:
          'You come off its leaderboard. If you join again, all your trips count again, but after a week has closed you may not be ranked.',
        confirmLabel: 'Leave',
      },
    },
    leaveForGood: {
      question: {
        title: 'Leave this challenge?',
        message: 'You come off its leaderboard. It is not for your team, so you cannot join again.',
        confirmLabel: 'Leave',
      },
    },
    claim: {
      button: 'Claim my prize',
      question: {
        title: 'Claim your prize?',
        message:
          'Its managers will see your name, and so learn which entry and alias are yours. The leaderboard does not change.',
        confirmLabel: 'Claim',
      },
    },
    give: {
      button: 'Mark as given',
      question: {
        title: 'Has this prize been given?',
        message: 'The winner will see that it has. This cannot be undone.',
        confirmLabel: 'Mark as given',
      },
    },
    end: {
      button: 'End now',
      question: {
        title: 'End this challenge now?',
        message:
          'Trips that have already begun still count, and the ranks stand. This cannot be undone.',
        confirmLabel: 'End now',
      },
    },
    cancel: {
      button: 'Cancel challenge',
      question: {
        title: 'Cancel this challenge?',
        message: 'It will have no results and no winner. This cannot be undone.',
        confirmLabel: 'Cancel challenge',
        cancelLabel: 'Keep it',
      },
    },
    deleteDraft: {
      button: 'Delete draft',
      question: {
        title: 'Delete this draft?',
        message: 'No driver has seen it.',
        confirmLabel: 'Delete',
      },
    },
  },
  form: {
    editTitle: 'Edit challenge',
    fields: {
      title: { label: 'Title' },
      metric: {
        label: 'Metric',
        hint: 'Combined is the average of the two scores. Smooth distance is the share driven with no harsh driving or speeding.',
      },
      teams: {
        label: 'Who can join',
        hint: 'Whoever has joined keeps their entry.',
        wholeCompany: 'Whole company',
        noneChosen: 'Choose who can join.',
      },
      maxSetAsideShare: {
        label: 'Limit on “not a driver”',
        hint: 'A driver who sets aside more of their distance than this is not ranked.',
      },
      startDate: { label: 'Start date' },
      endDate: { label: 'End date' },
      minDistance: {
        label: { km: 'Minimum distance (km)', miles: 'Minimum distance (miles)' },
        hint: 'Drivers are ranked once they have driven this far.',
      },
      rewardText: { label: 'Reward', hint: 'Optional. What the winner gets.' },
    },
    noLimit: 'No limit',
    datesHint: 'Both days count, in your company’s time zone. At most {{days}} days.',
    publish: 'Publish',
    saveDraft: 'Save as draft',
    draftHint: 'Only managers see a draft. Publishing tells everyone who can join.',
    running:
      'This challenge is running, so its start and metric are fixed. Entrants are told of any other change.',
    offline: 'You are offline. A challenge can be saved only online.',
  },
} as const;
