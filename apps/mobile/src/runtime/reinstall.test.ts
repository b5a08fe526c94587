import { readdirSync } from 'node:fs';
import { aDriverReadyToDrive } from '../../test/backend';
import { aPhoneSignedInAs, aPhoneWithAnUnsentTrip } from '../../test/TestPhone';

describe('an app that is installed again', () => {
  test('starts signed out, with nothing left of the last driver', async () => {
    const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());

    await phone.reinstall();

    expect(phone.state.session).toEqual({ phase: 'signed_out', reason: null });
    expect(phone.secrets.values.size).toBe(0);
    expect(readdirSync(phone.folder)).toEqual([]);
    expect(phone.notifications.shown).toEqual([]);
  });

  test('asks the server only to end the old sign-in', async () => {
    const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
    await phone.runtime.stop();
    phone.network.requests.length = 0;

    await phone.reinstall();

    expect(phone.network.requests).toEqual(['POST /auth/logout']);
  });

  test('is signed out although its first launch found the keystore locked', async () => {
    const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
    phone.secrets.isLocked = true;
    await phone.reinstall();

    phone.secrets.isLocked = false;
    await phone.relaunch();

    expect(phone.state.session.phase).toBe('signed_out');
  });

  test('is signed out although its first launch could not clear the keystore', async () => {
    const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
    const remove = jest.spyOn(phone.secrets, 'remove').mockRejectedValue(new Error('Locked'));
    await phone.reinstall();

    remove.mockRestore();
    await phone.relaunch();

    expect(phone.state.session.phase).toBe('signed_out');
  });

  test('keeps the next sign-in, by the same driver too', async () => {
    const driver = await aDriverReadyToDrive();
    const phone = await aPhoneSignedInAs(driver);
    await phone.reinstall();

    await phone.signIn(driver);
    await phone.relaunch();

    expect(phone.state.session.phase).toBe('signed_in');
  });
});

test('a database that cannot be read for now is not taken for a new installation', async () => {
  const { phone } = await aPhoneWithAnUnsentTrip();
  const open = jest.spyOn(phone.storage.sqlCipher, 'open').mockImplementation(() => {
    throw new Error('unable to open database file');
  });
  await phone.relaunch();

  open.mockRestore();
  await phone.sync();

  expect(await phone.tripStatuses()).toEqual(['pending_upload']);
});
