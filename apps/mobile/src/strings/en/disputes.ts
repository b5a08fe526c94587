import { LABELS } from '@fleet/domain';

export const disputes = {
  reason: { ...LABELS.en.disputeReasons, unknown: 'Another reason' },
  form: {
    open: 'Dispute this event',
    why: 'Why should it not count?',
    sharedTitle: 'What they will see',
    shared:
      'Your name, your reason and this one event: its type, date, time, duration, intensity, speed, force and limit, with its ten-second chart. They never see where it was, your route or the rest of the trip. An accepted dispute moves your score in open challenges, so they could spot you on a leaderboard even if you hide your name.',
    back: 'Back to the event',
  },
  deciders: {
    managers: {
      title: 'It goes to your managers',
      message:
        'If you are left with none while it waits, it goes to your company’s administrators, or else to the operator of this service.',
      send: 'Send to my managers',
      waiting: 'The event counts until a manager accepts your dispute.',
    },
    administrators: {
      title: 'It goes to your company’s administrators',
      message:
        'No manager may decide it. If that changes while it waits, it goes to your managers. With no administrator left, it goes to the operator of this service.',
      send: 'Send to the administrators',
      waiting:
        'No manager may decide it, so the event counts until an administrator accepts your dispute.',
    },
    operators: {
      title: 'It goes to the operator of this service',
      message:
        'Nobody else in your company may decide it. If you get a manager or an administrator while it waits, it goes to them.',
      send: 'Send to the operator',
      waiting:
        'Nobody else in your company may decide it, so the event counts until the operator of this service accepts your dispute.',
    },
    nobody: {
      title: 'Nobody can decide it yet',
      message:
        'You cannot decide your own dispute. It waits for another manager, administrator or operator of this service, and then goes to them.',
      send: 'Send it to wait',
      waiting:
        'The event counts until there is another manager, administrator or operator to accept your dispute.',
    },
  },
  reachesNobody: 'You sent it to managers only, and none may decide it. The event still counts.',
  status: {
    waiting: 'Disputed',
    on_hold: 'Dispute on hold',
    accepted: 'Dispute accepted',
    declined: 'Dispute declined',
    unknown: 'Disputed',
  },
  outcome: {
    waiting: 'The event counts until your dispute is accepted.',
    on_hold:
      'This trip is not counted, so nobody is asked to decide. If it counts again, your dispute waits again.',
    accepted: 'The event no longer counts, and the trip has been scored again.',
    declined: 'The event was reviewed, and it still counts.',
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
    footnote: 'Longest waiting first. Someone else decides your own disputes.',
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
      message:
        'Someone else has decided it, or it no longer needs your decision. Nothing was changed.',
    },
  },
} as const;
