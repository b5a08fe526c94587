import type { Period } from '@fleet/domain';
import type { Report } from './simulate.ts';

type Mode = Extract<Report, { kind: 'sensors' }>['sensors'];

/** When GPS ran, and when the phone only watched. */
export function sensorPeriods(reports: Report[]): { gpsOn: Period[]; watching: Period[] } {
  return {
    gpsOn: periodsIn(['probing', 'recording'], reports),
    watching: periodsIn(['watching'], reports),
  };
}

function periodsIn(modes: Mode[], reports: Report[]): Period[] {
  const periods: Period[] = [];
  let startAt: number | null = null;
  for (const { at, sensors } of reports.filter((report) => report.kind === 'sensors')) {
    if (modes.includes(sensors)) {
      startAt ??= at;
    } else if (startAt !== null) {
      periods.push({ startAt, endAt: at });
      startAt = null;
    }
  }
  return periods;
}
