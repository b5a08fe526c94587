import {
  estimatedKm,
  SECOND_MS,
  totalMs,
  tripsInRecordings,
  type Period,
  type RecordedTrip,
} from '@fleet/domain';
import { collectedRecordings, type Report } from '@fleet/recorder/simulator';

type Mode = Extract<Report, { kind: 'sensors' }>['sensors'];

/** What `detect` prints of one day. */
export function daySummary(reports: Report[]): object {
  const gpsOn = periodsIn(['probing', 'recording'], reports);
  const watching = periodsIn(['watching'], reports);
  return {
    trips: tripsInRecordings(collectedRecordings(reports)).map(tripSummary),
    sensorSec: {
      gps: totalSec(gpsOn),
      accelerometer: totalSec(gpsOn),
      activity: totalSec([...gpsOn, ...watching]),
      coarseLocation: totalSec(watching),
    },
    gpsOn: gpsOn.map(asDates),
  };
}

function tripSummary(trip: RecordedTrip): object {
  return {
    ...asDates(trip),
    distanceKm: Number(trip.distanceKm.toFixed(2)),
    estimatedKm: Number(estimatedKm(trip.estimatedLegs).toFixed(2)),
    durationMin: Number(trip.durationMin.toFixed(1)),
    stops: trip.stops.length,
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

function totalSec(periods: Period[]): number {
  return Math.round(totalMs(periods) / SECOND_MS);
}

function asDates({ startAt, endAt }: Period): { startAt: Date; endAt: Date } {
  return { startAt: new Date(startAt), endAt: new Date(endAt) };
}
