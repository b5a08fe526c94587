export const help = {
  ask: {
    button: 'Ask a manager for help',
    title: 'Share this with your managers?',
    what: 'They will see your name and team, the topic “{{topic}}” and its advice. From this week on, they will see each finished week’s two scores, smooth distance and rate of those events. From these they could spot you on a leaderboard, even if you hide your name.',
    never:
      'They never see a trip, a place, your goal or an earlier week. You can stop at any time.',
    who: 'It goes to whoever manages you. Today that is: {{names}}.',
    andMore: '{{names}} and any others',
    confirmLabel: 'Share and ask',
  },
  own: {
    title: 'You asked for help',
    unsent: 'Your request will be sent when the phone is online.',
    sharedWith: 'Shared with {{names}}, from the week of {{week}}.',
    sharedWithNobody: 'You have no manager now. Your next one will see it, unless you stop.',
    noNote: 'No answer yet.',
    seeWeeks: 'See the shared weeks',
    stop: 'Stop sharing',
    stopQuestion: {
      title: 'Stop sharing?',
      message:
        'Your managers will no longer see this request or any of your weeks. Their notes stay with the tip.',
      confirmLabel: 'Stop sharing',
    },
    stopUnsent: 'Sharing stops as soon as the phone is online.',
  },
  weeks: {
    title: 'Shared weeks',
    none: 'No week has closed yet.',
    footnote:
      'A week appears three days after it ends, and then never changes. A figure needs {{trips}} trips.',
    tooFew: 'Too few trips',
    smooth: '{{share}} smooth distance',
    rate: {
      km: '{{events}}: {{rate}} per 100\u00A0km',
      miles: '{{events}}: {{rate}} per 100\u00A0miles',
    },
    events: {
      braking: 'Hard stops',
      acceleration: 'Harsh accelerations',
      cornering: 'Harsh turns',
      speeding: 'Spells of speeding',
      phone: 'Calls and spells of phone use',
      unknown: 'Events',
    },
  },
  list: {
    title: 'Requests for help',
    none: 'None',
    allAnswered: 'All answered',
    unansweredCount: '{{total}} to answer',
    unanswered: 'To answer',
    answered: 'Answered',
    empty: {
      title: 'Nobody has asked for help',
      message:
        'A driver can ask from a coaching tip. You then see the tip and their next weeks, and can answer with a note.',
    },
  },
  request: {
    asked: 'Asked on {{date}}',
    advice: 'What the app advised',
    notes: 'Notes',
    note: 'Your note',
    noteHint: 'The driver and their other managers see it, with your name.',
    send: 'Send note',
    gone: {
      title: 'This request is no longer shared',
      message: 'The driver has stopped it, or you no longer manage them.',
    },
  },
  notifications: {
    asked: { title: 'A driver has asked for help', body: 'Open it to answer with a note.' },
    answered: { title: 'A manager has answered you', body: 'Open Coaching to read the note.' },
  },
} as const;
