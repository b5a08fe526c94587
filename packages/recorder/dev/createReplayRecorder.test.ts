import { randomUUID } from 'node:crypto';
import { emptySamples, joinSamples, MINUTE_MS, tripsInRecordings } from '@fleet/domain';
import { afterEach, expect, test, vi } from 'vitest';
import { scenarioSamples } from '../scenarios/language/scenarioSamples.ts';
import { decodeJournalChunk } from '../src/index.ts';
import { acceptance3, acceptance4, createReplayRecorder } from './index.ts';

const startAt = Date.parse('2027-01-05T11:00:00Z');
const timeZone = 'Europe/London';
const settings = {
  userId: 'ada',
  vehicleId: 'van',
  journalLimitBytes: 50_000_000,
  shifts: [],
  pausedUntil: 0,
};
const nineteenMinutes = scenarioSamples(acceptance3, startAt);

afterEach(() => vi.useRealTimers());

async function startedRecorder(changes = {}) {
  const recorder = createReplayRecorder({
    randomUuid: randomUUID,
    randomKey: () => '',
    now: () => startAt,
    timeZone: () => timeZone,
  });
  await recorder.startDetection({ ...settings, ...changes });
  return recorder;
}

async function recordedSamples(recorder) {
  const chunks = (await recorder.readOutbox('ada')).flatMap((entry) => entry.chunkReady ?? []);
  const texts = await Promise.all(chunks.map(({ tripId, seq }) => recorder.readChunk(tripId, seq)));
  return joinSamples(texts.map(decodeJournalChunk));
}

/** Seven minutes into a drive that plays at 60 times real time. */
async function recorderInMidDrive() {
  vi.useFakeTimers();
  const recorder = await startedRecorder();
  void recorder.play(nineteenMinutes, { timeZone, speed: 60 });
  await vi.advanceTimersByTimeAsync(7000);
  return recorder;
}

test('a drive is played as one stamped trip in five-minute chunks', async () => {
  const recorder = await startedRecorder();

  await recorder.play(nineteenMinutes, { timeZone });

  expect(await recorder.readOutbox('ada')).toMatchObject([
    { tripStarted: { userId: 'ada', vehicleId: 'van', timeZone } },
    ...[0, 1, 2, 3].map((seq) => ({ chunkReady: { seq } })),
    { tripEnded: { chunkCount: 4 } },
  ]);
});

test('the chunks hold every fix of the drive', async () => {
  const recorder = await startedRecorder();

  await recorder.play(nineteenMinutes, { timeZone });

  expect((await recordedSamples(recorder)).gps).toHaveLength(nineteenMinutes.gps.length);
});

test('a trip that is started by hand ends by itself when no drive is played', async () => {
  vi.useFakeTimers();
  const recorder = await startedRecorder();
  await recorder.startRecording();
  expect(await recorder.getStatus()).toMatchObject({ state: 'recording' });

  await vi.advanceTimersByTimeAsync(3 * MINUTE_MS);

  expect(await recorder.getStatus()).toMatchObject({ state: 'idle' });
});

test.each([acceptance3, acceptance4])('played back, $name', async (scenario) => {
  const recorder = await startedRecorder();

  await recorder.playScenario(scenario, { startAt, timeZone });

  const trips = tripsInRecordings([await recordedSamples(recorder)]);
  expect(trips.map((trip) => Number(trip.distanceKm.toFixed(1)))).toEqual(scenario.tripsKm);
});

test.each([
  ['detection is off', (recorder) => recorder.stopDetection()],
  ['a permission is missing', (recorder) => recorder.setPermissionMissing(true)],
])('nothing is recorded while %s', async (_name, prevent) => {
  const recorder = await startedRecorder();
  await prevent(recorder);

  await recorder.play(nineteenMinutes, { timeZone });

  expect(await recorder.readOutbox('ada')).toEqual([]);
});

test('a drive with no fix is refused', async () => {
  const recorder = await startedRecorder();

  await expect(recorder.play(emptySamples(), { timeZone })).rejects.toThrow('no usable GPS fix');
});

test("one user's trip is not in another's outbox", async () => {
  const recorder = await startedRecorder();

  await recorder.play(nineteenMinutes, { timeZone });

  expect(await recorder.readOutbox('ben')).toEqual([]);
});

test('acknowledging a chunk drops its samples', async () => {
  const recorder = await recorderInMidDrive();
  const [, { id, chunkReady }] = await recorder.readOutbox('ada');

  await recorder.acknowledge(id);

  await expect(recorder.readChunk(chunkReady.tripId, 0)).rejects.toThrow('has no chunk 0');
});

test('stopping detection ends the trip and keeps what was played', async () => {
  const recorder = await recorderInMidDrive();

  await recorder.stopDetection();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect((await recorder.readOutbox('ada')).at(-1)).toMatchObject({ tripEnded: { chunkCount: 1 } });
});

test('erasing the user in mid-drive leaves nothing', async () => {
  const recorder = await recorderInMidDrive();

  await recorder.eraseUser('ada');
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await recorder.readOutbox('ada')).toEqual([]);
});

test('a second drive is refused while one plays', async () => {
  const recorder = await recorderInMidDrive();

  await expect(recorder.play(nineteenMinutes, { timeZone })).rejects.toThrow('still playing');
});

test('the storage limit ends the trip, and listeners hear why', async () => {
  const recorder = await startedRecorder({ journalLimitBytes: 1000 });
  const statuses = [];
  recorder.statusChanged((status) => statuses.push(status));

  await recorder.play(nineteenMinutes, { timeZone });

  expect(statuses).toMatchObject([
    { state: 'recording' },
    { state: 'off', problem: 'storage_full' },
  ]);
});
