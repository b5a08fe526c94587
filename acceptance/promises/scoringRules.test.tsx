import { aDrive } from '@fleet/drives';
import { screen } from '@testing-library/react-native';
import { backend } from '../../apps/mobile/test/backend';
import { openTab, press } from '../../apps/mobile/test/showApp';
import { openNewestTrip, showHome } from '../../apps/mobile/test/showHome';

const ANY_USE = { distractionRule: 'any_use' };
const HANDS_ONLY = { distractionRule: 'hands_only' };
const SPEEDING_OFF = { speedingRule: 'off' };

const cruise = (drive) => drive.cruise({ kmh: 60, minutes: 3 });
const midDrive = (steps) => cruise(steps(cruise(aDrive())));

/** The phone is unlocked before setting off, and stays so. */
function withSatNav(steps = (drive) => drive) {
  return aDrive()
    .stop({ seconds: 5 })
    .unlockPhone((drive) => cruise(steps(cruise(drive))));
}

async function driveUnder(rules, drive) {
  await showHome(async (driver) => {
    await backend.changeCompany(driver, rules);
    await backend.addDrive(driver, drive);
  });
  return screen.findByTestId('trip-row');
}

describe('promise: a company chooses what counts as distraction', () => {
  test('under the standard rule a mounted sat-nav scores 0', async () => {
    expect(await driveUnder(ANY_USE, withSatNav())).toHaveAccessibleName(/Distraction 0\.0/);
  });

  test('under hands only a mounted sat-nav costs nothing', async () => {
    expect(await driveUnder(HANDS_ONLY, withSatNav())).toHaveAccessibleName(/Distraction 10\.0/);
  });

  test('under hands only a hands-free call costs nothing', async () => {
    const drive = midDrive((cruising) => cruising.call({ minutes: 2 }, 'hands_free'));

    expect(await driveUnder(HANDS_ONLY, drive)).toHaveAccessibleName(/Distraction 10\.0/);
  });

  test.each([
    ['an unlock', midDrive((drive) => drive.unlockPhone({ seconds: 30 }))],
    ['a phone in the hand', withSatNav((drive) => drive.pickUpPhone({ seconds: 20 }))],
    ['a phone at the ear', midDrive((drive) => drive.call({ seconds: 20 }, 'earpiece'))],
  ])('under hands only %s still costs points', async (_use, drive) => {
    expect(await driveUnder(HANDS_ONLY, drive)).toHaveAccessibleName(/Distraction \d\.\d/);
  });
});

describe('promise: a company can switch speeding off', () => {
  const speeding = aDrive().cruise({ kmh: 170, minutes: 5 });

  test('while it is on, speeding costs points', async () => {
    expect(await driveUnder(ANY_USE, speeding)).toHaveAccessibleName(/Safety 0\.0/);
  });

  test('once it is off, speeding costs nothing', async () => {
    expect(await driveUnder(SPEEDING_OFF, speeding)).toHaveAccessibleName(/Safety 10\.0/);
  });

  test('the trip says why speed has no score', async () => {
    await driveUnder(SPEEDING_OFF, speeding);

    await openNewestTrip();

    expect(
      screen.getByLabelText('Speed, no score. Switched off by your company'),
    ).toBeOnTheScreen();
  });
});

describe('promise: drivers see which rules apply', () => {
  function driveBeforeAChangeTo(rules) {
    return showHome(async (driver) => {
      await backend.addDrive(driver, withSatNav());
      await backend.changeCompany(driver, rules);
    });
  }

  test('Profile shows the rules of today', async () => {
    await driveBeforeAChangeTo({ ...HANDS_ONLY, ...SPEEDING_OFF });

    await openTab('Profile');

    expect(await screen.findByText('Hands only')).toBeOnTheScreen();
    expect(screen.getByText('Speeding does not count')).toBeOnTheScreen();
  });

  test('a trip shows the rules that it was scored under', async () => {
    await driveBeforeAChangeTo(HANDS_ONLY);

    await openNewestTrip();
    await press('Behind the scores');

    expect(await screen.findByText('Any phone use counts')).toBeOnTheScreen();
  });
});
