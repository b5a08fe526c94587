import {
  estimatedKm,
  SECOND_MS,
  totalMs,
  tripsInRecordings,
  type Period,
  type RecordedTrip,
} from '@fleet/domain';
import { collectedRecordings, sensorPeriods, type Report } from '@fleet/recorder/simulator';

/** What `detect` prints of one day. */
export function daySummary(reports: Report[]): object {
  const { gpsOn, watching } = sensorPeriods(reports);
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

function totalSec(periods: Period[]): number {
  return Math.round(totalMs(periods) / SECOND_MS);
}

function asDates({ startAt, endAt }: Period): { startAt: Date; endAt: Date } {
  return { startAt: new Date(startAt), endAt: new Date(endAt) };
}
