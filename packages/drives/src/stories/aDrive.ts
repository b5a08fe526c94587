import {
  KMH_PER_MPS,
  MPS2_PER_G,
  SECOND_MS,
  type AudioRoute,
  type Period,
  type Samples,
} from '@fleet/domain';
import type { PhoneAngle } from './phoneAngle.ts';
import { senseDrive } from './senseDrive.ts';
import { RAMP_SEC, type DriveOptions, type Incident, type Story } from './story.ts';

const GENTLE_MPS2 = 0.12 * MPS2_PER_G;
/** Long enough for a one-second mean to reach the whole force. */
const MANOEUVRE_SEC = 2;
const POTHOLE_SEC = 0.3;
/** Builds up so quickly that it takes 80 km/h off in a third of a second. */
const CRASH = { g: 20, seconds: 1 };
const READING_ANGLE: PhoneAngle = { yawDeg: 0, pitchDeg: 35, rollDeg: 0 };
const FLOOR_ANGLE: PhoneAngle = { yawDeg: 110, pitchDeg: 3, rollDeg: -2 };

const DEFAULTS: DriveOptions = {
  startAt: Date.parse('2027-01-05T11:00:00Z'),
  from: { lat: 52.4068, lon: -1.5197 },
  seed: 1,
  headingDeg: 45,
  hasBends: true,
  leans: false,
  phoneAngle: { yawDeg: 15, pitchDeg: 70, rollDeg: 5 },
  accelHz: 10,
  vibrationG: 0.02,
};

interface Duration {
  minutes?: number;
  seconds?: number;
}

interface Manoeuvre {
  g: number;
  seconds?: number;
}

/** How long the vehicle rolls on at its speed, or the steps that it takes meanwhile. */
type Meanwhile = Duration | ((drive: Drive) => Drive);

/** A made-up drive that starts from standing. The same story always gives the same samples. */
export function aDrive(given: Partial<DriveOptions> = {}): Drive {
  const options = { ...DEFAULTS, ...given };
  return new Drive({ options, moves: [], spells: [], endAt: options.startAt, endSpeedMps: 0 });
}

/** Each step gives a new, longer drive and leaves this one as it was. */
export class Drive {
  private readonly story: Story;

  constructor(story: Story) {
    this.story = story;
  }

  /** Changes speed gently, then holds it. The time or distance includes the change. */
  cruise({ kmh, km, ...duration }: Duration & { kmh: number; km?: number }): Drive {
    const speedMps = kmh / KMH_PER_MPS;
    const atSpeed = this.changeSpeed(speedMps);
    const changeSec = (atSpeed.story.endAt - this.story.endAt) / SECOND_MS;
    if (km === undefined) return atSpeed.roll(toSeconds(duration) - changeSec);
    const changeM = (changeSec * (this.story.endSpeedMps + speedMps)) / 2;
    return atSpeed.roll((km * 1000 - changeM) / speedMps);
  }

  /** Slows gently to a halt, then stands for this long. */
  stop(duration: Duration = {}): Drive {
    return this.changeSpeed(0).roll(toSeconds(duration));
  }

  /** Takes about 7 km/h off for each 0.1 g. */
  brake({ g, seconds = MANOEUVRE_SEC }: Manoeuvre): Drive {
    return this.push(seconds, -g * MPS2_PER_G, 0);
  }

  /** A dead stop, as against a wall. */
  crash(): Drive {
    return this.brake(CRASH);
  }

  accelerate({ g, seconds = MANOEUVRE_SEC }: Manoeuvre): Drive {
    return this.push(seconds, g * MPS2_PER_G, 0);
  }

  /** To the right, or to the left with a negative `g`. */
  turn({ g, seconds = MANOEUVRE_SEC }: Manoeuvre): Drive {
    return this.push(seconds, 0, g * MPS2_PER_G);
  }

  /** No GPS fixes. */
  tunnel(meanwhile: Meanwhile = { minutes: 1 }): Drive {
    return this.during({ kind: 'tunnel' }, meanwhile);
  }

  /** Uphill, or downhill with a negative `percent`. */
  slope({ percent }: { percent: number }, meanwhile: Meanwhile): Drive {
    return this.during({ kind: 'slope', percent }, meanwhile);
  }

  pothole(): Drive {
    return this.during({ kind: 'pothole' }, { seconds: POTHOLE_SEC });
  }

  /** The phone sways in a hand, still locked, and is put down at another angle. */
  pickUpPhone(meanwhile: Meanwhile = { seconds: 8 }): Drive {
    return this.during({ kind: 'handling' }, meanwhile);
  }

  /** The phone is held steady with its screen towards the driver, as for typing, and put back. */
  holdPhone(meanwhile: Meanwhile): Drive {
    return this.during({ kind: 'away', angle: READING_ANGLE }, meanwhile);
  }

  /** The mount gives way to this angle, and is put straight again. */
  sagMount(angle: PhoneAngle, meanwhile: Meanwhile): Drive {
    return this.during({ kind: 'away', angle }, meanwhile);
  }

  /** The phone falls, lies on the floor, and is put back. */
  dropPhone(meanwhile: Meanwhile): Drive {
    return this.during({ kind: 'away', angle: FLOOR_ANGLE }, meanwhile);
  }

  unlockPhone(meanwhile: Meanwhile): Drive {
    return this.during({ kind: 'unlocked' }, meanwhile);
  }

  call(meanwhile: Meanwhile, audioRoute: AudioRoute = 'earpiece'): Drive {
    return this.during({ kind: 'call', audioRoute }, meanwhile);
  }

  period(): Period {
    return { startAt: this.story.options.startAt, endAt: this.story.endAt };
  }

  samples(): Samples {
    return senseDrive(this.story);
  }

  private changeSpeed(speedMps: number): Drive {
    const changeMps = speedMps - this.story.endSpeedMps;
    if (changeMps === 0) return this;
    const seconds = Math.ceil(Math.abs(changeMps) / GENTLE_MPS2);
    return this.push(seconds, changeMps / seconds, 0);
  }

  /** The two ramps together count for one, so the force acts for `seconds` in all. */
  private push(seconds: number, alongMps2: number, acrossMps2: number): Drive {
    const endSpeedMps = Math.max(0, this.story.endSpeedMps + alongMps2 * seconds);
    return new Drive({ ...this.withMove(seconds + RAMP_SEC, alongMps2, acrossMps2), endSpeedMps });
  }

  private roll(seconds: number): Drive {
    return seconds > 0 ? new Drive(this.withMove(seconds, 0, 0)) : this;
  }

  private withMove(seconds: number, alongMps2: number, acrossMps2: number): Story {
    const { moves, endAt: startAt } = this.story;
    const endAt = startAt + Math.round(seconds * SECOND_MS);
    return { ...this.story, moves: [...moves, { startAt, endAt, alongMps2, acrossMps2 }], endAt };
  }

  private during(incident: Incident, meanwhile: Meanwhile): Drive {
    const { story } =
      typeof meanwhile === 'function' ? meanwhile(this) : this.roll(toSeconds(meanwhile));
    const spell = { ...incident, startAt: this.story.endAt, endAt: story.endAt };
    return new Drive({ ...story, spells: [...story.spells, spell] });
  }
}

function toSeconds({ minutes = 0, seconds = 0 }: Duration): number {
  return minutes * 60 + seconds;
}
