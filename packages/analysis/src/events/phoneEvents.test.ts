import { aDrive } from '@fleet/drives';
import { expect, test } from 'vitest';
import { analyseDrive, eventsOf, midDrive } from '../../test/analyseDrive.ts';

test.each([
  [9, 'low'],
  [10, 'medium'],
  [60, 'high'],
])('%s seconds unlocked on the move are %s', (seconds, intensity) => {
  expect(eventsOf(midDrive((drive) => drive.unlockPhone({ seconds })))).toEqual([
    `${intensity} phone_handling`,
  ]);
});

test('a call on the move is an event, and no unlock', () => {
  const { events, details } = analyseDrive(midDrive((drive) => drive.call({ seconds: 30 })));

  expect(events).toMatchObject([{ type: 'call', durationSec: 30 }]);
  expect(details).toMatchObject({ phoneUseMin: 0.5, unlocks: 0 });
});

test('using the phone at a red light costs nothing', () => {
  const drive = midDrive((cruising) => cruising.stop().unlockPhone({ seconds: 30 }));

  expect(analyseDrive(drive)).toMatchObject({ events: [], distractionScore: 10 });
});

test('using the phone at 9 km/h costs nothing', () => {
  expect(eventsOf(aDrive().cruise({ kmh: 9, minutes: 2 }).unlockPhone({ minutes: 2 }))).toEqual([]);
});

test('driving off with the phone already unlocked counts the time, but not the unlock', () => {
  const drive = aDrive()
    .stop({ seconds: 5 })
    .unlockPhone((unlocked) => unlocked.cruise({ kmh: 50, seconds: 63 }));

  expect(analyseDrive(drive).details).toMatchObject({
    phoneUseMin: expect.closeTo(1, 1),
    unlocks: 0,
  });
});

test('a call that spans a red light is one event, without the wait', () => {
  const drive = midDrive((cruising) =>
    cruising.call((talking) => talking.stop({ minutes: 2 }).cruise({ kmh: 70, seconds: 20 })),
  );

  expect(eventsOf(drive)).toEqual(['medium call']);
});

test('time both unlocked and in a call counts once', () => {
  const drive = midDrive((cruising) =>
    cruising.call((talking) => talking.unlockPhone({ seconds: 30 })),
  );

  expect(analyseDrive(drive).details.phoneUseMin).toBe(0.5);
});

test('phone use in a tunnel counts, with no place or speed', () => {
  const drive = midDrive((cruising) =>
    cruising.tunnel((inside) => inside.unlockPhone({ seconds: 30 })),
  );

  expect(analyseDrive(drive).events).toMatchObject([
    { durationSec: 30, lat: null, speedKmh: null },
  ]);
});

test('phone use in a tunnel where the vehicle may have stood does not count', () => {
  const drive = midDrive((cruising) =>
    cruising.tunnel((inside) =>
      inside.stop().unlockPhone({ minutes: 2 }).cruise({ kmh: 70, seconds: 20 }),
    ),
  );

  expect(eventsOf(drive)).toEqual([]);
});

test('a state that is reported again is not another unlock', () => {
  const drive = midDrive((cruising) => cruising.unlockPhone({ seconds: 30 }));
  const { screen } = drive.samples();
  const repeated = { ...screen[1], t: screen[1].t + 10_000 };

  expect(analyseDrive(drive, { screen: [...screen, repeated] }).details.unlocks).toBe(1);
});
