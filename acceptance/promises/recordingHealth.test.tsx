import { HOUR_MS, localDate, startOfDay } from '@fleet/domain';
import { act, screen } from '@testing-library/react-native';
import { aDriverReadyToDrive } from '../../apps/mobile/test/backend';
import { aShortDrive } from '../../apps/mobile/test/drives';
import { serverError } from '../../apps/mobile/test/replies';
import { openTab, press, showApp } from '../../apps/mobile/test/showApp';
import { showHome } from '../../apps/mobile/test/showHome';
import { aPhoneSignedInAs } from '../../apps/mobile/test/TestPhone';

const ZONE = 'Europe/London';

async function showHealth(prepare) {
  const phone = await aPhoneSignedInAs(await aDriverReadyToDrive());
  await prepare(phone);
  await phone.sync();
  await showApp(phone);
  await press(/^(Idle|Paused|Permission missing)/);
  await screen.findByText('Last sync');
  return phone;
}

function showHealthWith(restrictions) {
  return showHealth(({ recorder }) => recorder.setRestrictions(restrictions));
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

    await press('Set up, Motion and activity');

    expect(await screen.findByText(/^Tells driving from walking/)).toBeOnTheScreen();
  });

  test.each([
    ['location_off', 'The phone’s location', 'location'],
    ['play_services_missing', 'Google Play services', 'playServices'],
    ['location_accuracy_off', 'Location Accuracy', 'location'],
    ['background_restricted', 'Background use', 'app'],
    ['battery_optimised', 'Battery optimisation', 'app'],
    ['battery_saver', 'Battery Saver', 'batterySaver'],
    ['hibernation', 'Hibernation', 'app'],
    ['refresh_off', 'Background App Refresh', 'app'],
  ])('%s is named as "%s", and leads to the %s settings', async (restriction, title, page) => {
    const phone = await showHealthWith({ [restriction]: true });

    await press(`Open settings, ${title}`);

    expect(phone.permissions.openSettings).toHaveBeenCalledWith(page);
  });

  test.each(['refresh_restricted', 'motion_restricted'])(
    'with %s, an iPhone is told why, and is not sent to its settings',
    async (restriction) => {
      await showHealthWith({ [restriction]: true });

      expect(screen.getAllByText(/whoever manages/i)).not.toEqual([]);
      expect(screen.queryByText('Open settings')).toBeNull();
    },
  );

  test('Background App Refresh is not asked for while Low Power Mode holds it off', async () => {
    await showHealthWith({ low_power_mode: true, refresh_off: true });

    expect(screen.getByText('Turn it off in Settings, under Battery.')).toBeOnTheScreen();
    expect(screen.queryByText(/Background App Refresh/)).toBeNull();
  });

  test('a lifted restriction shows on coming back to the app', async () => {
    const phone = await showHealthWith({ background_restricted: true });

    phone.recorder.setRestrictions({ background_restricted: false });
    await act(async () => phone.handset.bringAppToFront());

    expect(await screen.findByText('Your next trip will be recorded.')).toBeOnTheScreen();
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
