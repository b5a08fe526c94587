export const notifications = {
  channels: {
    trips: 'Trip scores',
    recap: 'Week in review',
    challenges: 'Challenges',
    disputes: 'Disputed events',
    help: 'Requests for help',
    account: 'Sign-in, storage and updates',
    midDrive: 'Silent notices during a drive',
  },
  recorder: {
    recordingChannel: 'Trip recording',
    probingTitle: 'Checking whether you are driving',
    recordingTitle: 'Recording your trip',
    recordingBody: 'It ends by itself a few minutes after you park.',
    reminderChannel: 'Recording problems',
    reminderTitle: 'Trips cannot be detected',
    reminderBody: 'Fleet Driving needs motion access, and precise location set to “Always”.',
    storageFullTitle: 'Recording is paused',
    storageFullBody: 'There is no room to save trips. Open the app to see how to make some.',
  },
  tripScored: {
    title: 'Your trip is scored',
    body: 'Safety {{safety}}, distraction {{distraction}}, out of 10.',
  },
  tripSetAside: {
    title: 'Your trip is not counted',
    body: 'It looks like public transport. If you were driving, open it and say so.',
  },
  recap: {
    title: 'Your week in review',
    body: 'Safety {{safety}}, distraction {{distraction}}. See what changed and what went well.',
  },
  storageLow: {
    title: 'Trips are waiting to be sent',
    body: 'Go online soon. Recording pauses when storage is full.',
  },
  deletionUndone: {
    title: 'Your data has not been deleted',
    body: 'You were signed out first. Open the app to see how to delete it.',
  },
  signedOut: {
    title: 'You were signed out',
    body: 'Trips are no longer recorded. Open the app to see why.',
  },
  challenge: {
    opened: 'A new challenge is open',
    started: 'Your challenge has started',
    finished: 'Your challenge has finished',
    resultsFinal: 'The final results are in',
    cancelled: 'Your challenge was cancelled',
    changed: 'Your challenge has changed',
    newScoringRules: 'New scoring rules apply in your challenge',
    won: 'You won your challenge',
    prizeClaimed: 'A winner has claimed their prize',
  },
} as const;
