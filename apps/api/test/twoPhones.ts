import { MINUTE_MS, sliceSamples } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { toUpload, uploadDrive } from '../dev/uploadDrive.ts';
import { scoreTrip } from '../src/trips/scoring/scoreTrip.ts';

export const NOON = Date.parse('2027-01-05T12:00:00Z');

/** A kilometre a minute from noon on. */
export function aSteadyDrive(options = {}) {
  const start = { startAt: NOON - MINUTE_MS, accelHz: 2, ...options };
  return aDrive(start).cruise({ kmh: 60, minutes: 14 }).samples();
}

export const DRIVE = aSteadyDrive();
export const ELSEWHERE = aSteadyDrive({ from: { lat: 48, lon: 2 } });
export const WHOLE = [0, 12];
export const FIRST_HALF = [0, 6];
export const SECOND_HALF = [6, 12];

export async function aDriverWithTwoPhones(backend) {
  const { db, services } = backend;
  const user = await backend.addDriver();
  const phone = backend.as(user);

  /** Uploads what a phone recorded between two minutes after noon. */
  function send([from, to], samples = DRIVE) {
    const period = { startAt: NOON + from * MINUTE_MS, endAt: NOON + to * MINUTE_MS };
    return uploadDrive(services, user.id, toUpload(sliceSamples(samples, period), period));
  }
  const settled = (change) => change.finally(backend.finishJobs);
  const read = (id) => phone.read(`/trips/${id}`);

  return {
    user,
    phone,
    send,
    read,
    record: (minutes, samples?) => settled(send(minutes, samples)),
    score: (tripId) => scoreTrip(services, { userId: user.id, tripId }, { job: { attempts: 1 } }),
    mark: (id) => settled(phone.put(`/trips/${id}/exclusion`, { reason: 'passenger' })),
    undo: (id) => settled(phone.delete(`/trips/${id}/exclusion`)),
    delete: (id) => settled(phone.delete(`/trips/${id}`)),
    dropChunks: () => db.deleteFrom('tripChunks').where('userId', '=', user.id).execute(),
    tripIds: async () => (await phone.read('/trips')).trips.map(({ id }) => id),
    async standing(...ids) {
      const trips = await Promise.all(ids.map(read));
      return trips.map(({ excludedReason, status }) => excludedReason ?? status);
    },
    async weekKm() {
      const { weeks } = await phone.read('/stats/weekly');
      return Math.round(weeks.at(-1).distanceKm);
    },
  };
}

/** Gives the driver, and then the id of each recording. */
export async function aDriverWhoRecorded(backend, recordings) {
  const driver = await aDriverWithTwoPhones(backend);
  const ids = await Array.fromAsync(recordings, (minutes) => driver.record(minutes));
  return [driver, ...ids];
}
