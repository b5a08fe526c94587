export const ownDisputes = {
  title: 'My disputes',
  summary: 'What you disputed, and what came of it',
  empty: {
    title: 'You have no disputes',
    message: 'If an event looks wrong, open it on its trip and dispute it.',
  },
  standing: {
    waiting: 'Waiting',
    on_hold: 'On hold',
    accepted: 'Accepted',
    declined: 'Declined',
    unknown: 'Sent',
  },
  openTrip: 'Open the trip',
  older: 'Any older disputes are in “Export my data”.',
} as const;
