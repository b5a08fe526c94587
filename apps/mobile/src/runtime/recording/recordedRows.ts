import {
  knownZoneOrUtc,
  localDate,
  mondayOf,
  packChunk,
  type Period,
  type RecordedTrip,
  type Samples,
} from '@fleet/domain';
import type { TripStarted } from '@fleet/recorder';
import { fromByteArray } from 'base64-js';
import type { ChunkRow, TripRow } from '../../data/rows';
import { withStatus } from '../../data/withStatus';

/** A trip that has only begun. Its scores and conditions come with the server's analysis. */
export function recordingRow(started: TripStarted): TripRow {
  const { tripId, vehicleId, startAt, deviceModel, deviceOs, parkedAt } = started;
  const timeZone = knownZoneOrUtc(started.timeZone);
  return {
    id: tripId,
    vehicleId,
    timeZone,
    ...tripTimes({ startAt, endAt: startAt }, timeZone),
    distanceKm: 0,
    durationMin: 0,
    status: 'recording',
    upload: 'recording',
    recordedWith: { deviceModel, deviceOs },
    parkedAt,
    excludedReason: null,
    safetyScore: null,
    distractionScore: null,
    details: null,
    isNight: false,
    isWeekend: false,
    weather: 'unknown',
    traffic: 'unknown',
  };
}

/** A trip that is ready to be sent. */
export function waitingRow(recording: TripRow, trip: RecordedTrip): TripRow {
  const { distanceKm, durationMin, stops, estimatedLegs } = trip;
  return withStatus({
    ...recording,
    ...tripTimes(trip, recording.timeZone),
    distanceKm,
    durationMin,
    parkedAt: undefined,
    unmeasured: { stops, estimatedLegs },
    upload: 'waiting',
  });
}

function tripTimes(
  { startAt, endAt }: Period,
  timeZone: string,
): Pick<TripRow, 'startAt' | 'endAt' | 'weekStart'> {
  return {
    startAt: new Date(startAt).toISOString(),
    endAt: new Date(endAt).toISOString(),
    weekStart: mondayOf(localDate(startAt, timeZone)),
  };
}

export function chunkRow(trip: TripRow, seq: number, samples: Samples): ChunkRow {
  return {
    id: `${trip.id}.${seq}`,
    tripId: trip.id,
    tripStartAt: trip.startAt,
    seq,
    packedBase64: fromByteArray(packChunk(samples)),
    uploaded: false,
  };
}
