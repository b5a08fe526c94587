export const mileage = {
  title: 'Business mileage',
  link: 'Mileage',
  summary: 'Monthly totals, to submit for payroll',
  purpose: { label: 'Purpose', business: 'Business', private: 'Private', unsorted: 'Not sorted' },
  makeIt: { business: 'Mark as business', private: 'Mark as private' },
  note: {
    title: 'Note',
    add: 'Add a note',
    spoken: 'Note: {{note}}',
    hint: 'Only you see it.',
  },
  month: { earlier: 'Earlier month', later: 'Later month' },
  trips_one: '{{count}} trip',
  trips_other: '{{count}} trips',
  noTrips: 'You drove no trips in this month.',
  whatCounts:
    'A trip counts in the month in which it began. Trips that you did not drive are left out.',
  unsorted_one: '{{count}} trip is neither business nor private yet, so it is not in the total.',
  unsorted_other:
    '{{count}} trips are neither business nor private yet, so they are not in the total.',
  recording: 'A trip or round has not ended yet. You can submit after that.',
  waiting_one: '{{count}} business trip is still being sent or scored. You can submit after that.',
  waiting_other:
    '{{count}} business trips are still being sent or scored. You can submit after that.',
  refused_one:
    '{{count}} business trip could not be sent, so it is not in the total. Try it again under Trips, or add it as a correction.',
  refused_other:
    '{{count}} business trips could not be sent, so they are not in the total. Try them again under Trips, or add them as a correction.',
  noHours: {
    message: 'Set your working hours, and new trips are sorted for you.',
    fix: 'Set hours',
  },
  noVehicle: 'No vehicle',
  deletedVehicle: '{{name}} (deleted)',
  sort: {
    title: 'Sort trips',
    open: 'Sort',
    hint: 'Tick trips to mark several at once. Or swipe one: right for business, left for private.',
    all: 'Tick all',
    unsorted: 'Tick unsorted',
    none: 'Tick none',
    chosen_one: '{{count}} trip ticked',
    chosen_other: '{{count}} trips ticked',
  },
  claim: {
    title: 'Submitted',
    date: 'On {{date}}',
    dateAgain: 'Again on {{date}}',
    parts: '{{recorded}} recorded, correction {{correction}}: {{reason}}',
    changed:
      'Your business trips have changed since. Payroll keeps the submitted total until you submit again.',
  },
  form: {
    open: 'Review and submit',
    openAgain: 'Review and submit again',
    recorded: 'Recorded',
    correction: 'Correction',
    directions: { none: 'None', add: 'Add', subtract: 'Take off' },
    distance: { km: 'Distance (km)', miles: 'Distance (miles)' },
    reason: 'Reason',
    reasonHint: 'Your managers see this.',
    whoSees:
      'Your managers get your name, e-mail address and employee number, and each vehicle’s name, plate, distance, correction and reason. They get no trip, day or note.',
    submit: 'Submit',
    submitTotal: 'Submit {{distance}}',
    question: 'Submit {{distance}} for {{month}}?',
    stays: 'It stays as it is unless you submit again.',
    replaces: 'It replaces the {{distance}} that you submitted before.',
    notOver: 'The month is not over, and later trips will not be added by themselves.',
    outdated: {
      title: 'Not submitted',
      message:
        'This month has changed meanwhile, perhaps on another phone. Check the total, and submit again.',
    },
  },
  lost: {
    message: 'The server has lost your mileage for {{month}}.',
    fix: 'Submit again',
    notification: {
      title: 'Submit your mileage again',
      body: 'The server has lost a month that you submitted.',
    },
  },
} as const;
