import { LABELS } from '@fleet/domain';

export const en = {
  title: 'Disputes',
  leadForManagers:
    'Longest waiting first. You see the one event, never the place or the trip. Your own disputes go to someone else.',
  leadForAdministrators:
    'No manager may decide these, so they come to you. You see the one event, never the place or the trip.',
  empty: 'No disputes are waiting. When a driver disputes an event, it appears here.',
  more: (shown: number, total: number): string =>
    `These are the oldest ${shown} of ${total}. The rest appear as you decide.`,
  reasons: LABELS.en.disputeReasons,
  intensities: LABELS.en.intensities,
  facts: {
    time: 'Time',
    speed: 'Speed',
    noSpeed: 'No GPS signal',
    limit: { road: 'Speed limit', legal: 'Legal limit', highest_legal: 'Highest legal limit' },
    intensity: 'Intensity',
    duration: 'Duration',
  },
  trace: {
    names: LABELS.en.tracePanels,
    withPeak: (name: string, peak: string): string => `${name}, peak ${peak}`,
    fromTo: (name: string, first: string, last: string): string =>
      `${name}, from ${first} to ${last}`,
    notMeasured: (name: string): string => `${name}: not measured`,
    limit: (value: string): string => `Limit ${value}`,
    threshold: (value: string): string => `Harsh from ${value}`,
    before: (time: string): string => `${time} before`,
    after: (time: string): string => `${time} after`,
    peak: 'Peak',
    start: 'Start',
  },
  decision: 'Your decision',
  decisions: {
    accepted: { name: 'Accept', effect: 'The event stops counting in the driver’s scores.' },
    declined: { name: 'Decline', effect: 'It goes on counting, and the driver is told.' },
  },
  decide: 'Decide for good',
  outcomes: {
    accepted: 'The dispute was accepted. Its event no longer counts.',
    declined: 'The dispute was declined. Its event still counts.',
    tooLate:
      'Your decision was not saved: that dispute is not waiting for you. Someone else may have decided it, or its trip no longer counts.',
  },
};

export type DisputeWords = typeof en;
