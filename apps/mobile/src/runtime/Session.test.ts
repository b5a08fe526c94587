import { MINUTE_MS } from '@fleet/domain';
import { waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { aShiftOnAnotherDay } from '../../test/aShiftOnAnotherDay';
import { aDriverReadyToDrive, backend, setCompanyStatus, tripsOnServer } from '../../test/backend';
import { captivePortal, lostReply, serverError } from '../../test/replies';
import { shiftDate } from '../../test/shiftDate.cjs';
import { aPhoneSignedInAs, aPhoneWithAnUnsentTrip, TestPhone } from '../../test/TestPhone';
import { forgetTokens, loadTokens, saveTokens } from '../api/tokens';

describe('signing in', () => {
  test('lasts through a relaunch with no network', async () => {
    const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
    phone.network.setAirplaneMode(true);

    await phone.relaunch();

    expect(phone.state.session.phase).toBe('signed_in');
  });

  test('is refused to a driver of a suspended company, with the reason', async () => {
    const driver = await aDriverReadyToDrive();
    await setCompanyStatus(driver, 'suspended');

    const phone = await aPhoneSignedInAs(driver);

    expect(phone.state.session).toEqual({ phase: 'signed_out', reason: 'company_suspended' });
  });

  test.each([-11, 11, -300, 300, 1500])(
    "works with the phone's clock %i minutes off",
    async (minutes) => {
      const driver = await aDriverReadyToDrive();
      // The server runs outside this scope, and keeps the right time.
      const setClockRight = shiftDate(globalThis, minutes * MINUTE_MS);

      const phone = await aPhoneSignedInAs(driver).finally(setClockRight);

      expect(phone.state.session).toEqual({ phase: 'signed_in', userId: driver.id });
      expect(phone.state.sync.hasFailed).toBe(false);
    },
  );

  test.each([
    ['a lost reply', lostReply],
    ['a captive portal', captivePortal],
  ])('can be tried again after its last step meets %s', async (_name, fault) => {
    const driver = await aDriverReadyToDrive();
    const phone = new TestPhone();
    const mend = phone.network.meddle(/token/, fault);
    await phone.signIn(driver);
    expect(phone.state.session).toEqual({ phase: 'signed_out', reason: 'sign_in_failed' });

    mend();
    await phone.signIn(driver);

    expect(phone.state.session.phase).toBe('signed_in');
  });

  test('is needed before any request is made', async () => {
    const phone = new TestPhone();

    await phone.sync();

    expect(phone.network.requests).toEqual([]);
  });
});

describe('an expired access token', () => {
  test('is refreshed once, however many requests meet it', async () => {
    const phone = await aPhoneSignedInAs(await backend.addManager());
    await phone.stayOfflineUntilTokenExpires();
    phone.network.requests.length = 0;

    phone.network.setAirplaneMode(false);
    const { pullFleetAverages } = phone.account;
    await Promise.all([pullFleetAverages(), pullFleetAverages(), phone.sync()]);

    expect(phone.network.requests.filter((request) => request.includes('token'))).toHaveLength(1);
  });

  test.each([
    ['a lost reply', lostReply],
    ['a server error', serverError],
    ['a captive portal', captivePortal],
  ])('is refreshed later if the first try meets %s', async (_name, fault) => {
    const { phone } = await aPhoneWithAnUnsentTrip();
    await phone.stayOfflineUntilTokenExpires();
    const mend = phone.network.meddle(/token/, fault);
    await phone.goOnline();

    mend();
    await phone.settle();

    expect(await phone.tripStatuses()).toEqual(['scored']);
  });

  test('is refreshed later if the keystore could not store the new one', async () => {
    const { phone } = await aPhoneWithAnUnsentTrip();
    await phone.stayOfflineUntilTokenExpires();
    phone.secrets.isLocked = true;
    await phone.goOnline();

    phone.secrets.isLocked = false;
    await phone.relaunch();
    await phone.settle();

    expect(await phone.tripStatuses()).toEqual(['scored']);
  });

  test('signs the driver out if the refresh is refused', async () => {
    const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
    const { userId } = await loadTokens(phone.secrets);

    await phone.relaunch(() =>
      saveTokens(phone.secrets, { userId, accessToken: 'expired', refreshToken: 'expired' }),
    );

    await waitFor(() => expect(phone.state.session.reason).toBe('session_expired'));
  });
});

describe('a launch while the keystore is locked', () => {
  test('leaves detection running', async () => {
    const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
    phone.secrets.isLocked = true;

    await phone.relaunch();

    expect(phone.state.session.phase).toBe('unavailable');
    expect((await phone.recorder.getStatus()).state).toBe('idle');
  });

  test('loses neither the sign-in nor a trip', async () => {
    const { phone } = await aPhoneWithAnUnsentTrip();
    phone.secrets.isLocked = true;
    await phone.relaunch();

    phone.secrets.isLocked = false;
    await phone.goOnline();

    expect(await phone.tripStatuses()).toEqual(['scored']);
  });
});

test('a launch that finds its tokens gone stops detection, and tells the driver once', async () => {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());

  await phone.relaunch(() => forgetTokens(phone.secrets));
  await phone.sync();

  expect((await phone.recorder.getStatus()).state).toBe('off');
  expect(phone.notifications.shown).toMatchObject([{ title: 'You were signed out' }]);
});

describe('suspending the company', () => {
  async function suspendWithAnUnsentTrip() {
    const { driver, phone } = await aPhoneWithAnUnsentTrip();
    await setCompanyStatus(driver, 'suspended');
    await phone.goOnline();
    return { driver, phone };
  }

  test('signs the driver out on the next call', async () => {
    const { phone } = await suspendWithAnUnsentTrip();

    expect(phone.state.session).toEqual({ phase: 'signed_out', reason: 'company_suspended' });
  });

  test('stops detection, and tells the driver so', async () => {
    const { phone } = await suspendWithAnUnsentTrip();

    expect((await phone.recorder.getStatus()).state).toBe('off');
    expect(phone.notifications.shown).toMatchObject([{ title: 'You were signed out' }]);
  });

  test('keeps unsent chunks for the next sign-in', async () => {
    const { driver, phone } = await suspendWithAnUnsentTrip();
    await setCompanyStatus(driver, 'active');

    await phone.signIn(driver);

    expect(await tripsOnServer(driver)).toHaveLength(1);
  });
});

describe('signing out', () => {
  test('works with no network, and stops detection', async () => {
    const { phone } = await aPhoneWithAnUnsentTrip();

    await phone.runtime.session.signOut();

    expect(await loadTokens(phone.secrets)).toBeNull();
    expect((await phone.recorder.getStatus()).state).toBe('off');
  });

  test('makes a copy of the refresh token worthless', async () => {
    const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
    const copy = { ...(await loadTokens(phone.secrets)), accessToken: 'expired' };
    const revoked = new Promise((resolve) =>
      phone.network.meddle(/logout/, (send) => send().finally(resolve)),
    );
    await phone.runtime.session.signOut();
    await revoked;

    await phone.relaunch(() => saveTokens(phone.secrets, copy));

    await waitFor(() => expect(phone.state.session.reason).toBe('session_expired'));
  });

  test("neither shows nor sends one driver's unsent trip as the next one's", async () => {
    const { driver, phone } = await aPhoneWithAnUnsentTrip();
    const colleague = await aDriverReadyToDrive({ companyId: driver.companyId });
    await phone.runtime.session.signOut();
    await phone.goOnline();

    await phone.signIn(colleague);

    expect(await phone.tripStatuses()).toEqual([]);
    expect(await tripsOnServer(colleague)).toEqual([]);
  });
});

describe('a data deletion', () => {
  test('keeps everything on the phone until the server has confirmed', async () => {
    const { phone } = await aPhoneWithAnUnsentTrip();

    await phone.account.edit({ type: 'requestDeletion' });
    await phone.relaunch();

    expect(await phone.tripStatuses()).toEqual(['pending_upload']);
  });

  test('uploads nothing more', async () => {
    const { phone } = await aPhoneWithAnUnsentTrip();
    await phone.account.edit({ type: 'requestDeletion' });
    phone.network.requests.length = 0;

    await phone.goOnline();

    expect(new Set(phone.network.requests)).toEqual(new Set(['POST /me/deletion']));
  });

  test('leaves no file and no key, although its confirmation was lost', async () => {
    const { phone } = await aPhoneWithAnUnsentTrip();
    await phone.account.edit({ type: 'requestDeletion' });
    const mend = phone.network.meddle(/deletion/, lostReply);
    await phone.goOnline();

    mend();
    await phone.settle();

    expect(readdirSync(phone.folder)).toEqual([]);
    expect(phone.secrets.values.size).toBe(0);
  });

  test("wipes the driver's other phone too", async () => {
    const { driver, phone } = await aPhoneWithAnUnsentTrip();
    await phone.stayOfflineUntilTokenExpires();
    await backend.as(driver).post('/me/deletion');

    await phone.goOnline();

    expect(readdirSync(phone.folder)).toEqual([]);
  });
});

test('a sign-in that is lost outside working hours stops the next shift’s detection', async () => {
  const workingHours = aShiftOnAnotherDay();
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive({ workingHours }));
  await forgetTokens(phone.secrets);

  await phone.relaunch();

  expect((await phone.recorder.getStatus()).pause).toBeUndefined();
  expect(phone.notifications.shown).toHaveLength(1);
});
