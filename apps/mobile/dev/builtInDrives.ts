import { aCommute, aDrive, type Drive } from '@fleet/drives';

export const BUILT_IN_DRIVES: { name: string; drive(): Drive }[] = [
  { name: 'One of each event', drive: oneOfEachEvent },
  { name: 'A calm commute', drive: () => aCommute({ style: 'calm' }) },
  { name: 'Sat-nav on, picked up once', drive: withSatNav },
  {
    name: 'Too short to keep',
    drive: () => aDrive().cruise({ kmh: 40, minutes: 2 }).stop({ seconds: 2 }),
  },
];

/** Replay it under each distraction rule of the back office to see how they differ. */
function withSatNav(): Drive {
  const leg = { kmh: 60, minutes: 8 };
  return aDrive({ hasBends: true })
    .unlockPhone((drive) =>
      drive.cruise(leg).call({ minutes: 2 }, 'hands_free').pickUpPhone({ seconds: 20 }).cruise(leg),
    )
    .stop({ seconds: 2 });
}

function oneOfEachEvent(): Drive {
  const leg = { kmh: 70, minutes: 5 };
  return aDrive({ hasBends: true })
    .cruise(leg)
    .brake({ g: 0.45 })
    .cruise({ ...leg, kmh: 40 })
    .accelerate({ g: 0.36 })
    .cruise(leg)
    .turn({ g: 0.42, seconds: 4 })
    .cruise(leg)
    .cruise({ kmh: 148, minutes: 1 })
    .cruise(leg)
    .unlockPhone({ seconds: 8 })
    .cruise(leg)
    .call({ seconds: 25 })
    .cruise(leg)
    .stop({ seconds: 2 });
}
