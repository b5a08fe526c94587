import { MINUTE_MS, SECOND_MS } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();

const NOON = Date.parse('2027-01-05T12:00:00Z');

function aRecording({ startAt = NOON, kmh = 60 } = {}) {
  return aDrive({ startAt }).cruise({ kmh, minutes: 6 }).stop({ seconds: 2 });
}

async function aDriverWithATrip() {
  const driver = await backend.addDriver();
  const first = await backend.addDrive(driver, aRecording());
  const sendFromSecondPhone = () =>
    backend.addDrive(driver, aRecording({ startAt: NOON + 40 * SECOND_MS }));
  return { driver, phone: backend.as(driver), first, sendFromSecondPhone };
}

test('a drive that two phones recorded counts once in the week', async () => {
  const { phone, first, sendFromSecondPhone } = await aDriverWithATrip();

  await sendFromSecondPhone();

  const { weeks } = await phone.read('/stats/weekly');
  expect(weeks.at(-1)).toMatchObject({ trips: 1, distanceKm: first.distanceKm });
});

test('the second recording of a drive is kept and analysed', async () => {
  const { sendFromSecondPhone } = await aDriverWithATrip();

  expect(await sendFromSecondPhone()).toMatchObject({
    excludedReason: 'duplicate',
    analysisStatus: 'scored',
  });
});

test('counting the second recording sets the first aside', async () => {
  const { phone, first, sendFromSecondPhone } = await aDriverWithATrip();
  const second = await sendFromSecondPhone();

  const { body } = await phone.delete(`/trips/${second.id}/exclusion`);

  expect(body.status).toBe('scored');
  expect((await phone.read(`/trips/${first.id}`)).excludedReason).toBe('duplicate');
});

test('a second phone does not bring back a ride as a passenger', async () => {
  const { phone, first, sendFromSecondPhone } = await aDriverWithATrip();
  await phone.put(`/trips/${first.id}/exclusion`, { reason: 'passenger' });

  expect((await sendFromSecondPhone()).status).toBe('excluded');
});

test.each([
  ['overlaps the end of another', { startAt: NOON + 4 * MINUTE_MS }],
  ['has the times of another, but not its distance', { kmh: 30 }],
])('a trip that %s, as from a wrong clock, still counts', async (_name, recording) => {
  const { driver } = await aDriverWithATrip();

  expect((await backend.addDrive(driver, aRecording(recording))).status).toBe('scored');
});

test('two drivers in convoy each keep their trip', async () => {
  await aDriverWithATrip();

  expect((await backend.addDrive(await backend.addDriver(), aRecording())).status).toBe('scored');
});
