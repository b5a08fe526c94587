export const challenges = {
  new: 'New challenge',
  empty: {
    title: 'No challenges yet',
    driver: 'When your fleet manager starts one, you can join it here.',
    manager: 'Start one to reward safe, attentive driving. Every driver in your company can join.',
  },
  group: {
    drafts: 'Drafts',
    open: 'Open to join',
    active: 'Active',
    upcoming: 'Upcoming',
    finished: 'Finished',
  },
  metric: { safety: 'Safety', distraction: 'Distraction', combined: 'Combined' },
  timing: {
    draft: 'Draft',
    startsIn_one: 'Starts tomorrow',
    startsIn_other: 'Starts in {{count}} days',
    daysLeft_one: 'Last day',
    daysLeft_other: '{{count}} days left',
    provisional: 'Provisional results',
    final: 'Final results',
    cancelled: 'Cancelled',
  },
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
      combined: 'The best mean of safety and distraction wins',
    },
    weighting: 'Longer trips weigh more. A tie goes to the greater distance.',
    minDistance: 'Drive at least {{distance}}',
    anyDistance: 'Any distance qualifies',
    qualifying: 'Only scored trips that you drove count.',
    period:
      'Trips that start on these days count, whenever you join. Results are final {{hours}} hours after the end.',
  },
  leaderboard: {
    title: 'Leaderboard',
    none: 'Nobody has joined yet.',
    me: '{{name}} (you)',
    unranked: '{{distance}}, not qualified',
    showAll: 'Show all {{rows}}',
    showTop: 'Show the top {{rows}}',
    joined_zero: 'Nobody has joined yet. Ranks appear once the challenge starts.',
    joined_one: '1 driver has joined. Ranks appear once the challenge starts.',
    joined_other: '{{count}} drivers have joined. Ranks appear once the challenge starts.',
  },
  pull: {
    offline: { title: 'You are offline', message: 'This loads when you are back online.' },
    failed: { title: 'This could not be loaded', message: 'The server did not answer.' },
    stale: 'This could not be updated, so it is the last copy on this phone.',
  },
  step: {
    leave: {
      button: 'Leave challenge',
      question: {
        title: 'Leave this challenge?',
        message:
          'You come off its leaderboard. If you join again before it ends, all your trips count again.',
        confirmLabel: 'Leave',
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
      metric: { label: 'Metric', hint: 'Combined is the mean of the two scores.' },
      startDate: { label: 'Start date' },
      endDate: { label: 'End date' },
      minDistanceKm: {
        label: 'Minimum distance (km)',
        hint: 'Drivers are ranked once they have driven this far.',
      },
      rewardText: { label: 'Reward', hint: 'Optional. What the winner gets.' },
    },
    datesHint: 'Both days count, in {{timeZone}} time. At most {{days}} days.',
    publish: 'Publish',
    saveDraft: 'Save as draft',
    draftHint: 'Only managers see a draft. Publishing tells every driver.',
    running: 'This challenge is running. A new metric, date or distance recounts every entry.',
    offline: 'You are offline. A challenge can be saved only online.',
  },
  fleet: {
    title: 'Fleet averages',
    summary: 'Anonymous weekly scores',
    tooFew: 'Too few drivers',
    footnote:
      'Whole weeks only, and only where at least {{drivers}} drivers contributed. Managers never see a driver’s trips or routes.',
    emptyTitle: 'No averages yet',
  },
} as const;
