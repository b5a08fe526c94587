import { aDrive } from '@fleet/drives';
import { waitFor } from '@testing-library/react-native';
import { aDriverReadyToDrive, backend, setCompanyStatus } from '../../../test/backend';
import { aPhoneSignedInAs, aPhoneWithAnUnsentTrip } from '../../../test/TestPhone';

test('a trip that was set aside is announced, so that a driver can object', async () => {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());

  await phone.drive(aDrive({ hasBends: false }).cruise({ kmh: 300, minutes: 5 }).stop());
  await phone.settle();

  expect(phone.notifications.shown).toMatchObject([{ title: 'Your trip is not counted' }]);
});

describe('a scored trip', () => {
  test('is announced once, with its scores', async () => {
    const { phone, tripId } = await aPhoneWithAnUnsentTrip();

    await phone.goOnline();
    await phone.relaunch();

    expect(phone.notifications.shown).toEqual([
      {
        channel: 'trips',
        title: 'Your trip is scored',
        body: 'Safety 10.0, distraction 10.0, out of 10.',
        target: { tripId },
      },
    ]);
  });

  test.each([
    { state: 'recording', problem: 'none' },
    { state: 'probing', problem: 'none' },
    { state: 'off', problem: 'storage_full' },
  ])('waits while the recorder is $state with the problem $problem', async (status) => {
    const { phone } = await aPhoneWithAnUnsentTrip();
    const driving = jest.spyOn(phone.recorder, 'getStatus');
    driving.mockResolvedValue({ ...status, journalBytes: 0 });
    await phone.goOnline();
    expect(phone.notifications.shown).toEqual([]);

    driving.mockRestore();
    await phone.sync();

    expect(phone.notifications.shown).toHaveLength(1);
  });

  test('is not announced to a driver who switched notifications off', async () => {
    const { phone } = await aPhoneWithAnUnsentTrip();
    await phone.account.edit({ type: 'changeProfile', changes: { notificationsOn: false } });

    await phone.goOnline();

    expect(phone.notifications.shown).toEqual([]);
  });
});

describe('a challenge', () => {
  let manager;
  let driver;

  beforeEach(async () => {
    manager = await backend.addManager();
    driver = await aDriverReadyToDrive({ companyId: manager.companyId });
  });

  test('is announced when it opens', async () => {
    const phone = await aPhoneSignedInAs(driver);
    await backend.addChallenge(manager, { title: 'Gentle January' });

    await phone.sync();

    expect(phone.notifications.shown).toMatchObject([
      { title: 'A new challenge is open', body: 'Gentle January' },
    ]);
  });

  test('is announced to an entrant when the scoring rules change', async () => {
    const { id, startsAt } = await backend.addChallenge(manager);
    await backend.as(driver).put(`/challenges/${id}/entry`);
    const phone = await aPhoneSignedInAs(driver);
    const changes = { scoringRules: startsAt };
    await backend.db.updateTable('challenges').set({ changes }).where('id', '=', id).execute();

    await phone.sync();

    expect(phone.notifications.shown).toMatchObject([
      { title: 'New scoring rules apply in your challenge' },
    ]);
  });

  test.each([
    ['end', 'Your challenge has finished'],
    ['cancel', 'Your challenge was cancelled'],
  ])('tells those who joined it when a manager chooses to %s it', async (action, title) => {
    const { id } = await backend.addChallenge(manager);
    const phone = await aPhoneSignedInAs(driver);
    await phone.account.challenges.join(id);
    await backend.as(manager).post(`/challenges/${id}/${action}`);

    await phone.sync();

    expect(phone.notifications.shown).toMatchObject([{ channel: 'challenges', title }]);
  });

  test('ends quietly for a driver who did not join it', async () => {
    const { id } = await backend.addChallenge(manager);
    const phone = await aPhoneSignedInAs(driver);
    await backend.as(manager).post(`/challenges/${id}/end`);

    await phone.sync();

    expect(phone.notifications.shown).toEqual([]);
  });
});

test('a sign-out that cuts a drive short is told silently', async () => {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  await phone.recorder.startRecording();
  await setCompanyStatus(driver, 'suspended');

  await phone.sync();

  await waitFor(() =>
    expect(phone.notifications.shown).toMatchObject([
      { channel: 'midDrive', title: 'You were signed out' },
    ]),
  );
});

test('the first sync of a new phone announces nothing', async () => {
  const manager = await backend.addManager();
  await backend.addChallenge(manager);
  await backend.addScoredTrip(manager);

  const phone = await aPhoneSignedInAs(manager);

  expect(phone.notifications.shown).toEqual([]);
});

test('a notification that the first release left waiting is still shown', async () => {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
  const waiting = { id: 'old', title: 'Your trip is scored', body: '', target: {} };
  await phone.db.write(() => [phone.db.notifications.prepareSave([waiting])]);

  await phone.sync();

  expect(phone.notifications.shown).toMatchObject([{ title: waiting.title }]);
});
