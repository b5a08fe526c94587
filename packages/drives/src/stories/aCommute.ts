import { MINUTE_MS } from '@fleet/domain';
import { aDrive, type Drive } from './aDrive.ts';
import { seededRandom, type Random } from './seededRandom.ts';
import type { DriveOptions } from './story.ts';

/** How often an hour a driver does each thing. */
export interface Habits {
  brakes: number;
  accelerations: number;
  turns: number;
  /** Bursts at 105 to 120 km/h. Otherwise a commute stays under 85 km/h. */
  speedings: number;
  unlocks: number;
  calls: number;
}

const DRIVING_STYLES = {
  calm: { brakes: 0.3, accelerations: 0.1, turns: 0.1, speedings: 0, unlocks: 0.4, calls: 0 },
  average: {
    brakes: 0.8,
    accelerations: 0.3,
    turns: 0.4,
    speedings: 0.2,
    unlocks: 1.2,
    calls: 0.2,
  },
  brisk: { brakes: 1.8, accelerations: 0.7, turns: 0.9, speedings: 0.6, unlocks: 1.2, calls: 0.2 },
  distracted: { brakes: 1.2, accelerations: 0.1, turns: 0.3, speedings: 0.1, unlocks: 4, calls: 1 },
} satisfies Record<string, Habits>;
type DrivingStyle = keyof typeof DRIVING_STYLES;

export interface CommuteOptions extends Partial<DriveOptions> {
  /** The drive ends within about two minutes after this. */
  minutes?: number;
  style?: DrivingStyle | Habits;
}

/** The share of the time spent in town at each end. */
const TOWN_SHARE = 0.2;
const LEGS_AN_HOUR = 60;

/** Out of one town, across country and into another. */
export function aCommute({
  minutes = 25,
  style = 'average',
  seed = 1,
  ...options
}: CommuteOptions = {}): Drive {
  const random = seededRandom(seed + 3);
  const habits = typeof style === 'string' ? DRIVING_STYLES[style] : style;
  let drive = aDrive({ seed, headingDeg: random.between(0, 360), ...options });
  let progress = 0;
  while (progress < 1) {
    const isInTown = progress < TOWN_SHARE || progress > 1 - TOWN_SHARE;
    drive = isInTown ? townLeg(drive, random) : countryLeg(drive, random);
    drive = withLapse(drive, habits, random);
    const { startAt, endAt } = drive.period();
    progress = (endAt - startAt) / (minutes * MINUTE_MS);
  }
  return drive.stop({ seconds: 2 });
}

/** Perhaps a red light, then a junction and a street. */
function townLeg(drive: Drive, random: Random): Drive {
  const { startAt, endAt } = drive.period();
  const waits = endAt > startAt && random.chance(0.4);
  return (waits ? drive.stop({ seconds: random.between(5, 30) }) : drive)
    .cruise({ kmh: 20, seconds: 8 })
    .turn({ g: random.chance(0.5) ? 0.16 : -0.16, seconds: random.between(2, 5) })
    .cruise({ kmh: random.between(38, 49), seconds: random.between(30, 60) });
}

function countryLeg(drive: Drive, random: Random): Drive {
  return drive.cruise({ kmh: random.between(62, 84), seconds: random.between(40, 80) });
}

/** Adds at most one of the driver's bad habits, each as often as they have it. */
function withLapse(drive: Drive, habits: Habits, random: Random): Drive {
  const happens = (timesAnHour: number): boolean => random.chance(timesAnHour / LEGS_AN_HOUR);
  if (happens(habits.brakes)) return drive.brake({ g: random.between(0.33, 0.45) });
  if (happens(habits.turns)) return drive.turn({ g: random.between(0.39, 0.48), seconds: 3 });
  if (happens(habits.accelerations)) {
    return drive.cruise({ kmh: 25, seconds: 15 }).accelerate({ g: random.between(0.33, 0.42) });
  }
  if (happens(habits.speedings)) {
    return drive.cruise({ kmh: random.between(105, 120), seconds: random.between(35, 60) });
  }
  if (happens(habits.unlocks)) {
    return drive.unlockPhone((unlocked) =>
      unlocked.pickUpPhone({ seconds: random.between(4, 20) }),
    );
  }
  return happens(habits.calls) ? drive.call({ seconds: random.between(20, 70) }) : drive;
}
