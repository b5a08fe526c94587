export const disputes = {
  reason: {
    avoided_hazard: 'I avoided a hazard',
    wrong_limit: 'The speed limit is wrong',
    passenger_had_phone: 'A passenger had the phone',
    did_not_happen: 'It did not happen',
    unknown: 'Another reason',
  },
  form: {
    open: 'Dispute this event',
    why: 'Why should it not count?',
    sharedTitle: 'What your managers will see',
    shared:
      'Your name, your reason and this one event: its type, date, time, duration, intensity, speed, force and limit, with its ten-second chart. They never see where it was, your route or the rest of the trip. An accepted dispute moves your score in open challenges, so they could spot you on a leaderboard even if you hide your name.',
    send: 'Send to my managers',
    back: 'Back to the event',
  },
  status: {
    waiting: 'Disputed',
    accepted: 'Dispute accepted',
    declined: 'Dispute declined',
    unknown: 'Disputed',
  },
  outcome: {
    waiting: 'The event counts until a manager accepts your dispute.',
    accepted: 'The event no longer counts, and the trip has been rescored.',
    declined: 'A manager looked at the event, and it still counts.',
    unknown: 'Update the app to see where your dispute stands.',
  },
  reasonAndOutcome: '“{{reason}}.” {{outcome}}',
  notification: {
    decided: '{{event}}. {{outcome}}',
    waiting: { title: 'A driver has disputed an event', body: 'Open it to accept or decline.' },
  },
  list: {
    title: 'Disputes',
    noneWaiting: 'None waiting',
    waiting: '{{total}} waiting',
    manyWaiting: '{{total}} or more waiting',
    footnote: 'Longest waiting first. Your own disputes go to the other managers.',
    empty: {
      title: 'No disputes are waiting',
      message: 'When a driver disputes an event, it appears here for you to accept or decline.',
    },
  },
  review: {
    quoted: '“{{reason}}.”',
    accepted: {
      button: 'Accept',
      question: {
        title: 'Accept this dispute?',
        message:
          'The event stops counting in the trip, the week and open challenges. This cannot be undone.',
        confirmLabel: 'Accept',
      },
    },
    declined: {
      button: 'Decline',
      question: {
        title: 'Decline this dispute?',
        message: 'The event goes on counting, and the driver is told. This cannot be undone.',
        confirmLabel: 'Decline',
      },
    },
    tooLate: {
      title: 'This dispute is no longer waiting',
      message: 'Another manager has decided it, or the event is gone. Nothing was changed.',
    },
  },
} as const;
