import { aDrive } from '@fleet/drives';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyseDrive, eventsOf, midDrive, withSatNav } from '../../test/analyseDrive.ts';

const IPHONE = { deviceOs: 'iOS 26.1' };

/** The drive's screen as an iPhone reports it. */
function onAnIphone(drive, delayMs = 10_000) {
  const [first, ...changes] = drive.samples().screen;
  const late = changes.map((state) =>
    state.unlocked ? state : { ...state, t: state.t + delayMs },
  );
  return { ...IPHONE, screen: [first, ...late] };
}

test('an iPhone that is locked as the light turns green costs nothing', () => {
  const drive = midDrive((cruising) => cruising.stop().unlockPhone({ seconds: 30 }));

  expect(eventsOf(drive, onAnIphone(drive))).toEqual([]);
});

test('a glance of any length costs the same on an iPhone as on Android', async () => {
  const eitherRule = fc.record({ distractionRule: fc.constantFrom('any_use', 'hands_only') });

  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 70 }), eitherRule, (seconds, rules) => {
      const drive = midDrive((cruising) =>
        cruising.holdPhone((held) => held.unlockPhone({ seconds })),
      );

      expect(analyseDrive(drive, { ...onAnIphone(drive), rules })).toEqual(
        analyseDrive(drive, { rules }),
      );
    }),
    { numRuns: 10 },
  );
});

test('an unlock counts though the lock is reported sooner than usual', () => {
  const drive = midDrive((cruising) => cruising.unlockPhone({ seconds: 1 }));

  expect(analyseDrive(drive, onAnIphone(drive, 8000)).details.unlocks).toBe(1);
});

test('an iPhone that was locked just before the trip began costs nothing', () => {
  const drive = aDrive().unlockPhone((reported) => reported.cruise({ kmh: 30, seconds: 9 }));

  expect(eventsOf(drive.cruise({ kmh: 30, minutes: 2 }), IPHONE)).toEqual([]);
});

test('an iPhone that is never locked counts to the end', () => {
  expect(analyseDrive(withSatNav(), IPHONE)).toEqual(analyseDrive(withSatNav()));
});

test('a call between a lock and its report keeps its own time', () => {
  const asReported = midDrive((cruising) =>
    cruising.unlockPhone((drive) => drive.cruise({ kmh: 70, seconds: 20 }).call({ seconds: 5 })),
  );

  expect(analyseDrive(asReported, IPHONE).events).toMatchObject([
    { type: 'phone_handling', durationSec: 15 },
    { type: 'call', durationSec: 5 },
  ]);
});

test.each([
  ['iOS 26.1', 20],
  ['iPadOS 18.4', 20],
  ['Android 16', 30],
  ['', 30],
])('30 s reported as unlocked by "%s" count as %s s', (deviceOs, durationSec) => {
  const asReported = midDrive((cruising) => cruising.unlockPhone({ seconds: 30 }));

  expect(analyseDrive(asReported, { deviceOs }).events).toMatchObject([{ durationSec }]);
});
