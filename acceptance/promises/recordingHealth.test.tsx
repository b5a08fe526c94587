import { HOUR_MS, localDate, startOfDay } from '@fleet/domain';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aDriverReadyToDrive } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import { serverError } from '../../apps/mobile/test/replies';
import { openTab, press, showApp } from '../../apps/mobile/test/showApp';
import { showHome } from '../../apps/mobile/test/showHome';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

const ZONE = 'Europe/London';
const BACKGROUND_SETTING = Platform.OS === 'ios' ? 'Background App Refresh' : 'Background use';

async function showHealth(prepare) {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
  await prepare(phone);
  await phone.sync();
  await showApp(phone);
  await press(/^(Idle|Paused|Permission missing)/);
  await screen.findByText('Last sync');
  return phone;
}

function yesterdayAt(hours) {
  return startOfDay(localDate(Date.now(), ZONE), ZONE) - (24 - hours) * HOUR_MS;
}

describe('promise: recording never stops silently', () => {
  test('Profile leads to the recording’s health', async () => {
    await showHome();
    await openTab('Profile');

    await press(/^Recording health/);

    expect(await screen.findByText('Your next trip will be recorded.')).toBeOnTheScreen();
  });

  test('a reduced permission leads to the system’s settings', async () => {
    const phone = await showHealth(({ permissions }) => {
      permissions.statuses.location = 'while_using';
    });

    await press('Open settings, Location, “Always”');

    expect(screen.getByText(/^Only while using\. Set location to “Always”/)).toBeOnTheScreen();
    expect(phone.permissions.openSettings).toHaveBeenCalled();
  });

  test('a permission that was never asked for is explained first', async () => {
    await showHealth(({ permissions }) => {
      permissions.statuses.motion = 'not_asked';
    });

    await press('Allow, Motion and activity');

    expect(await screen.findByText(/^Tells driving from walking/)).toBeOnTheScreen();
  });

  test('location that is off for the whole phone is named', async () => {
    await showHealth(({ recorder }) => recorder.setPermissionMissing(true));

    expect(screen.getByText(/switched on for the whole phone/)).toBeOnTheScreen();
  });

  test('a background restriction leads to the system’s settings', async () => {
    const phone = await showHealth(({ recorder }) =>
      recorder.setBatteryRestrictions({ isBackgroundRestricted: true }),
    );

    await press(`Open settings, ${BACKGROUND_SETTING}`);

    expect(phone.permissions.openSettings).toHaveBeenCalled();
  });

  test('power saving is explained', async () => {
    await showHealth(({ recorder }) => recorder.setBatteryRestrictions({ isSavingPower: true }));

    expect(screen.getByText(/a battery setting below can cost you trips/)).toBeOnTheScreen();
    expect(screen.getByText(/Turn it off in Settings, under Battery/)).toBeOnTheScreen();
  });

  test('a lifted restriction shows on coming back to the app', async () => {
    const phone = await showHealth(({ recorder }) =>
      recorder.setBatteryRestrictions({ isBackgroundRestricted: true }),
    );

    phone.recorder.setBatteryRestrictions({ isBackgroundRestricted: false });
    await act(async () => phone.handset.bringAppToFront());

    expect(await screen.findByText('Your next trip will be recorded.')).toBeOnTheScreen();
  });

  test('only Android is asked to lift battery optimisation', async () => {
    await showHealth(({ recorder }) => recorder.setBatteryRestrictions({ isOptimised: true }));

    expect(screen.queryAllByText(/choose “Unrestricted”/)).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  test.each([
    ['samsung SM-A546B', /apps that never sleep/],
    ['Xiaomi 2201117TY', /“Autostart”/],
  ])('a %s gets its maker’s advice', async (model, advice) => {
    await showHealth(({ handset }) => {
      handset.model = model;
    });

    expect(screen.getByText(advice)).toBeOnTheScreen();
  });

  test('the last trip is dated', async () => {
    await showHealth((phone) => phone.drive(aShortDrive({ startAt: yesterdayAt(15) })));

    expect(screen.getByText('Ended yesterday at 15:07')).toBeOnTheScreen();
  });

  test('the last sync is the last one that worked', async () => {
    await showHealth(async (phone) => {
      phone.clock.skip(yesterdayAt(15) - Date.now());
      await phone.sync();
      phone.network.setAirplaneMode(true);
      phone.clock.skip(Date.now() - phone.clock.now());
    });

    expect(screen.getByText(/^Synced yesterday at 15:00\. Offline/)).toBeOnTheScreen();
  });

  test('what is waiting is counted', async () => {
    await showHealth(async (phone) => {
      phone.network.setAirplaneMode(true);
      await phone.drive(aShortDrive());
      await phone.account.edit({ type: 'changeProfile', changes: { alias: 'Sam' } });
    });

    expect(screen.getByText('1 trip, 1 change')).toBeOnTheScreen();
  });

  test('what is waiting can be sent at once', async () => {
    let repairServer;
    await showHealth((phone) => {
      repairServer = phone.network.meddle(/chunks/, serverError);
      return phone.drive(aShortDrive());
    });
    repairServer();

    await press('Send now, Waiting to be sent');

    expect(await screen.findByText('Nothing')).toBeOnTheScreen();
  });

  test('a failed trip can be opened', async () => {
    await showHealth((phone) => {
      phone.network.meddle(/chunks/, (send) => send({ body: 'junk' }));
      return phone.drive(aShortDrive());
    });

    await press('Open the latest, Failed trips');

    expect(await screen.findByRole('button', { name: 'Delete trip' })).toBeOnTheScreen();
  });

  test('a full store says how to make room', async () => {
    await showHealth(({ recorder }) => {
      recorder.getStatus = async () => ({
        state: 'off',
        problem: 'storage_full',
        journalBytes: 49_000_000,
      });
    });

    expect(screen.getByText(/^49\.\d of 50\sMB used\. Send your trips/)).toBeOnTheScreen();
  });
});
