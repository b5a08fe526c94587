import { CHUNK_VERSION, HOUR_MS, MINUTE_MS, SECOND_MS } from '@fleet/domain';
import { waitFor } from '@testing-library/react-native';
import { gzipSync } from 'node:zlib';
import { aDriverReadyToDrive, backend, tripsOnServer } from '../../../test/backend';
import { aShortDrive } from '../../../test/drives';
import { captivePortal, lostReply, noAnswer, serverError } from '../../../test/replies';
import { aPhoneSignedInAs, aPhoneWithAnUnsentTrip } from '../../../test/TestPhone';

const laterDrive = aShortDrive({ startAt: aShortDrive().period().endAt + HOUR_MS });
const proxyRefusal = () => new Response('Blocked by policy', { status: 403 });
const damageBody = (send) => send({ body: new Uint8Array([1, 2, 3]) });

test('a trip reaches the server with the model and system of the phone', async () => {
  const { phone, tripId } = await aPhoneWithAnUnsentTrip();

  await phone.goOnline();

  const stored = await backend.db
    .selectFrom('trips')
    .selectAll()
    .where('id', '=', tripId)
    .execute();
  expect(stored).toMatchObject([{ deviceModel: 'Test Phone', deviceOs: 'TestOS 1' }]);
});

describe.each([
  ['a server error', serverError],
  ['a captive portal', captivePortal],
  ['a lost reply', lostReply],
  ['a rate limit', () => Response.json({ code: 'rate_limited', message: 'Wait' }, { status: 429 })],
  ["a proxy's refusal", proxyRefusal],
])('after %s', (_name, fault) => {
  test.each(['chunks', 'end'])('on /%s the trip stays queued', async (route) => {
    const { phone } = await aPhoneWithAnUnsentTrip();
    phone.network.meddle(new RegExp(`/${route}|GET /trips`), fault);

    await phone.goOnline();

    expect(await phone.tripStatuses()).toEqual(['pending_upload']);
  });
});

test.each(['chunks', 'end'])(
  'a trip is stored once although the reply from /%s was lost',
  async (route) => {
    const { driver, phone } = await aPhoneWithAnUnsentTrip();
    const mend = phone.network.meddle(new RegExp(`/${route}`), lostReply);
    await phone.goOnline();

    mend();
    await phone.settle();

    expect(await tripsOnServer(driver)).toMatchObject([{ status: 'scored' }]);
  },
);

test('a failed upload is tried again with no one asking', async () => {
  const { driver, phone } = await aPhoneWithAnUnsentTrip();
  const mend = phone.network.meddle(/chunks/, serverError);
  await phone.goOnline();

  mend();
  phone.clock.skip(15 * MINUTE_MS);

  await waitFor(async () => expect(await tripsOnServer(driver)).toHaveLength(1));
});

test('a request is given up after fifteen seconds', async () => {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
  const silence = jest.fn(noAnswer);
  phone.network.meddle(/maps/, silence);
  const request = phone.account.getMapToken();
  const [, { signal }] = silence.mock.lastCall;

  phone.clock.skip(15 * SECOND_MS);

  expect(signal.aborted).toBe(true);
  await expect(request).rejects.toThrow('did not answer');
});

test('an interrupted upload does not send its first chunks again', async () => {
  const { phone } = await aPhoneWithAnUnsentTrip();
  const mend = phone.network.meddle(/seq=1/, captivePortal);
  await phone.goOnline();

  mend();
  await phone.relaunch();

  expect(phone.network.requests.filter((request) => request.endsWith('seq=0'))).toHaveLength(1);
});

test('chunks that the server has dropped meanwhile are sent again', async () => {
  const { phone, tripId } = await aPhoneWithAnUnsentTrip();
  const mend = phone.network.meddle(/\/end/, captivePortal);
  await phone.goOnline();
  await backend.db.deleteFrom('tripChunks').where('tripId', '=', tripId).execute();

  mend();
  await phone.settle();

  expect(await phone.tripStatuses()).toEqual(['scored']);
});

test.each([
  ['that the server refuses for good', damageBody, 'failed'],
  ['on which the server keeps failing', serverError, 'pending_upload'],
  ['that a proxy keeps blocking', proxyRefusal, 'pending_upload'],
])('a trip %s holds up no other', async (_name, fault, status) => {
  const { phone, tripId } = await aPhoneWithAnUnsentTrip();
  await phone.drive(laterDrive);
  phone.network.meddle(new RegExp(`${tripId}/chunks`), fault);

  await phone.goOnline();

  expect(await phone.tripStatuses()).toEqual([status, 'scored']);
});

test('a refused trip keeps its data, so that a retry can score it', async () => {
  const { phone, tripId } = await aPhoneWithAnUnsentTrip();
  const mend = phone.network.meddle(/chunks/, damageBody);
  await phone.goOnline();

  mend();
  await phone.account.edit({ type: 'retryTrip', tripId });
  await phone.settle();

  expect(await phone.tripStatuses()).toEqual(['scored']);
});

test('a failed upload is reported with the id of its trip', async () => {
  const { phone, tripId } = await aPhoneWithAnUnsentTrip();
  phone.network.meddle(/chunks/, damageBody);

  await phone.goOnline();

  expect(phone.faults).toMatchObject([{ area: 'upload', tripId }]);
});

test('being offline is not reported as a fault', async () => {
  const { phone } = await aPhoneWithAnUnsentTrip();

  expect(phone.faults).toEqual([]);
});

test('the system is asked for another wake-up only while a trip is unsent', async () => {
  const { phone } = await aPhoneWithAnUnsentTrip();
  phone.recorder.reportSyncFinished = jest.fn();

  await phone.sync();
  expect(phone.recorder.reportSyncFinished).toHaveBeenLastCalledWith(true);

  await phone.goOnline();
  expect(phone.recorder.reportSyncFinished).toHaveBeenLastCalledWith(false);
});

test('a trip in a format that the server cannot read yet waits, and is sent once it can', async () => {
  const { phone } = await aPhoneWithAnUnsentTrip();
  const body = gzipSync(JSON.stringify({ version: CHUNK_VERSION + 1 }));
  const upgradeServer = phone.network.meddle(/chunks/, (send) => send({ body }));

  await phone.goOnline();
  expect(await phone.tripStatuses()).toEqual(['pending_upload']);

  upgradeServer();
  await phone.settle();
  expect(await phone.tripStatuses()).toEqual(['scored']);
});

test('a spent quota stops the uploads, and nothing else', async () => {
  const { driver, phone } = await aPhoneWithAnUnsentTrip();
  await phone.drive(laterDrive);
  const deleted = await backend.addScoredTrip(driver);
  const kept = await backend.addScoredTrip(driver);
  await phone.account.edit({ type: 'deleteTrip', tripId: deleted.id });
  const refuse = jest.fn(() =>
    Response.json({ code: 'quota_exceeded', message: 'Later' }, { status: 429 }),
  );
  phone.network.meddle(/chunks/, refuse);
  await phone.goOnline();
  refuse.mockClear();

  await phone.account.sync();

  expect(refuse).toHaveBeenCalledTimes(1);
  expect(await tripsOnServer(driver)).toMatchObject([{ id: kept.id }]);
  expect(await phone.db.trips.ids()).toContain(kept.id);
});
