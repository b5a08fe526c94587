/** @jest-environment-options {"backend": {"hasWorker": false}} */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, tripsOnServer } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import {
  aDriverWithAPhone,
  aHardStop,
  blockPulls,
  catchUp,
  edit,
  record,
} from '../../apps/mobile/test/restoring';
import { showApp } from '../../apps/mobile/test/showApp';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

const NEXT_DAY = Date.parse('2027-01-06T09:00:00Z');
const LOSS = /The server lost/;

describe('trips', () => {
  test('one that was made after the dump is sent again, and scores the same', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    await record(phone, aHardStop());
    const [{ id, vehicleId, safetyScore, distanceKm, routePolyline }] = await tripsOnServer(driver);

    await dump.restore();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([
      { id, vehicleId, safetyScore, distanceKm, routePolyline, status: 'scored' },
    ]);
    expect(phone.notifications.shown).toHaveLength(1);
  });

  test('one that the first release sent goes again as this phone’s', async () => {
    const { phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const id = await record(phone);
    await phone.db.write(async () => [
      await phone.db.chunks.prepareUpdate(`${id}.0`, (row) => ({ ...row, sentWith: undefined })),
    ]);

    await dump.restore();
    await catchUp(phone);

    const stored = backend.db.selectFrom('trips').select('deviceOs').where('id', '=', id);
    expect(await stored.execute()).toEqual([{ deviceOs: 'TestOS 1' }]);
  });

  test('only the lost one is sent again', async () => {
    const { phone } = await aDriverWithAPhone();
    await record(phone);
    const dump = await backend.dump();
    const lostId = await record(phone, aShortDrive({ startAt: NEXT_DAY }));
    phone.network.requests.length = 0;

    await dump.restore();
    await catchUp(phone);

    expect(phone.network.requests.filter((request) => request.includes('/chunks'))).toEqual([
      `POST /trips/${lostId}/chunks?seq=0`,
      `POST /trips/${lostId}/chunks?seq=1`,
    ]);
  });

  test('the loss is noticed although another phone has since moved the cursor on', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    await record(phone);

    await dump.restore();
    await record(await aPhoneSignedInAs(driver), aShortDrive({ startAt: NEXT_DAY }));
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toHaveLength(2);
    expect(await phone.tripStatuses()).toEqual(['scored', 'scored']);
  });

  test('one that was acknowledged but never pulled does not wait for ever', async () => {
    const { phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const allowPulls = blockPulls(phone);
    await record(phone);

    await dump.restore();
    allowPulls();
    await catchUp(phone);

    expect(await phone.tripStatuses()).toEqual(['scored']);
  });

  test('a phone that must sign in again sends its trip afterwards', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    await phone.stayOfflineUntilTokenExpires();
    await phone.goOnline();
    const id = await record(phone);
    await phone.stayOfflineUntilTokenExpires();

    await dump.restore();
    await phone.goOnline();
    expect(phone.state.session).toMatchObject({ phase: 'signed_out', reason: 'session_expired' });
    await phone.signIn(driver);
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toMatchObject([{ id, status: 'scored' }]);
  });

  test('a second restore is made good like the first, and then a sync is one request', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const id = await record(phone);
    await dump.restore();
    await catchUp(phone);

    await dump.restore();
    await catchUp(phone);
    phone.network.requests.length = 0;
    await phone.sync();

    expect(await tripsOnServer(driver)).toMatchObject([{ id, status: 'scored' }]);
    expect(phone.network.requests).toHaveLength(1);
  });

  test('restoring a newer dump after an older one skips nothing that it brings back', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const olderDump = await backend.dump();
    await backend.addDrive(driver, aShortDrive());
    const newerDump = await backend.dump();
    await olderDump.restore();
    await record(phone, aShortDrive({ startAt: NEXT_DAY }));

    await newerDump.restore();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toHaveLength(2);
    expect(await phone.tripStatuses()).toEqual(['scored', 'scored']);
  });
});

describe('trips that this phone cannot send', () => {
  test('they leave the list, and Home says so until the driver dismisses it', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    await backend.addDrive(driver, aShortDrive());
    await backend.addDrive(driver, aShortDrive({ startAt: NEXT_DAY }));
    await phone.sync();

    await dump.restore();
    await catchUp(phone);
    await showApp(phone);

    expect(await phone.tripStatuses()).toEqual([]);
    expect(await screen.findByText(/The server lost 2 trips \(5.*6 Jan/)).toBeOnTheScreen();
    await fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    await waitFor(() => expect(screen.queryByText(LOSS)).toBeNull());
  });

  test('one whose chunks are partly dropped is not sent in part', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const dump = await backend.dump();
    const tripId = await record(phone);
    await phone.db.write(() => [phone.db.chunks.prepareRemove([`${tripId}.0`])]);

    await dump.restore();
    await catchUp(phone);
    await showApp(phone);

    expect(await tripsOnServer(driver)).toEqual([]);
    expect(await screen.findByText(/The server lost a trip/)).toBeOnTheScreen();
  });

  test('the notice goes once the phone that recorded the trip has sent it', async () => {
    const { driver, phone: recorder } = await aDriverWithAPhone();
    const phone = await aPhoneSignedInAs(driver);
    const dump = await backend.dump();
    await record(recorder);
    await phone.sync();
    await dump.restore();
    await catchUp(phone);
    await showApp(phone);
    await screen.findByText(LOSS);

    await catchUp(recorder);
    await waitFor(() => phone.sync());

    await waitFor(() => expect(screen.queryByText(LOSS)).toBeNull());
    expect(await phone.tripStatuses()).toEqual(['scored']);
  });
});

describe('a trip that was deleted after the dump stays deleted', () => {
  test('if this phone deleted it, and never pulled again', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const tripId = await record(phone);
    const dump = await backend.dump();
    const allowPulls = blockPulls(phone);
    await edit(phone, { type: 'deleteTrip', tripId });

    await dump.restore();
    allowPulls();
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toEqual([]);
  });

  test('if this phone only heard of that, and a worker has since scored it', async () => {
    const { driver, server, phone } = await aDriverWithAPhone();
    const tripId = await backend.sendDrive(driver, aShortDrive());
    const dump = await backend.dump();
    await server.delete(`/trips/${tripId}`);
    await phone.sync();

    await dump.restore();
    await backend.finishJobs();
    await phone.sync();
    expect(await phone.tripStatuses()).toEqual([]);
    await catchUp(phone);

    expect(await tripsOnServer(driver)).toEqual([]);
  });

  test('if a phone that never heard of that sends it again', async () => {
    const { driver, phone } = await aDriverWithAPhone();
    const otherPhone = await aPhoneSignedInAs(driver);
    const dump = await backend.dump();
    const tripId = await record(phone);
    await otherPhone.sync();
    await edit(otherPhone, { type: 'deleteTrip', tripId });

    await dump.restore();
    await catchUp(phone, otherPhone);

    expect(await tripsOnServer(driver)).toEqual([]);
    expect(await phone.tripStatuses()).toEqual([]);
  });
});
