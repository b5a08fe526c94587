export const dataExport = {
  title: 'Export my data',
  summary: 'A trip log, or all that is held on you',
  tripLog: {
    title: 'Trip log',
    about:
      'A spreadsheet (CSV) for mileage claims: dates, times, vehicle, distance, whether you drove, purpose and your notes. It holds no routes or scores.',
    period: 'Period',
    periods: { thisMonth: 'This month', lastMonth: 'Last month', all: 'All trips' },
    share: 'Share trip log',
    empty: { title: 'No trips in this period', message: 'Choose another period.' },
    notSynced: {
      title: 'The log may be incomplete',
      message:
        'The app could not sync. The log has every trip on this phone, sent or not, but lacks any that this phone has yet to fetch.',
      confirmLabel: 'Share anyway',
    },
    columns: {
      date: 'Date',
      start: 'Start',
      endDate: 'End date',
      end: 'End',
      timeZone: 'Time zone',
      vehicle: 'Vehicle',
      plate: 'Plate',
      km: 'Distance (km)',
      miles: 'Distance (miles)',
      drove: 'Drove',
      purpose: 'Purpose',
      note: 'Note',
    },
    drove: {
      yes: 'Yes',
      passenger: 'No (passenger)',
      transit: 'No (public transport)',
      other: 'No',
      unknown: 'Unknown',
    },
  },
  allData: {
    title: 'All my data',
    about:
      'A ZIP file of all that is held on you, with trips that have not been sent yet. It shows where you have been, so take care who gets it.',
    size: 'It needs the internet, and can be tens of megabytes.',
    share: 'Share all my data',
    progress: 'Fetching your data, {{percent}}. Keep this screen open.',
  },
} as const;
