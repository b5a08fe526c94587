export const workingHours = {
  title: 'Working hours',
  notSet: 'Not set, so trips are recorded at any time',
  summary: '{{days}}, {{times}}',
  limit: 'Record only in working hours',
  limitHint: 'Outside them, nothing is recorded.',
  days: 'Days when a shift starts',
  noDays: 'Choose at least one day.',
  start: 'Start',
  end: 'End',
  endsNextDay: 'The shift ends on the next day.',
  note: 'These times follow your phone’s clock. If you are still driving when a shift ends, the trip stops there. Your manager does not see your hours.',
  pause: {
    button: 'Pause until tomorrow',
    hint: 'Nobody is told. Recording comes back by itself.',
  },
  paused: {
    outside_working_hours: {
      message: 'Outside working hours. Recording resumes {{when}}.',
      fix: 'Change',
    },
    until_tomorrow: {
      message: 'You paused recording. It resumes {{when}}.',
      fix: 'Resume',
    },
  },
} as const;
