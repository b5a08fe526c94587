import { TOP_SPEED_MPS } from '../samples/possibleFixes.ts';
import { secondsBetween, type GpsFix } from '../samples/samples.ts';
import { MINUTE_MS } from '../time/units.ts';
import { lengthM, offsetMetres, RADIANS_PER_DEGREE } from './position.ts';
import { AIRLINER_MPS, paceMps } from './reach.ts';

/** How far a good fix can lie from where the one before it points. */
const POSITION_SLACK_M = 25;
/** Brisk driving between two fixes, which takes the vehicle off that course. */
const UNSEEN_MPS2 = 3;
/** A signal reflected by a building misleads a moving receiver for a few seconds at most. */
const FIXES_TO_CONFIRM = 5;
/** Anywhere is within reach after a long silence, so a fix then needs others to confirm it. */
const LONGEST_SILENCE_MS = 10 * MINUTE_MS;
/** A phone opens with the last position it knew. It stands out by the wait that follows it. */
const STALE_WAIT_RATIO = 20;
/** The error of the positions makes a steady speed seem to change by up to this much. */
const STEADY_FLIGHT_MPS = 25;

/**
 * Keeps each fix that follows from the last one kept. One that does not is believed only when
 * enough fixes in a row follow from it instead. So is any fix after many strays, since a jammed
 * receiver hits a likely place now and then by chance. Takes fixes in time order.
 */
export function dropStrays(fixes: GpsFix[]): GpsFix[] {
  const kept: GpsFix[] = [];
  let doubted: GpsFix[] = [];
  let strayCount = 0;
  for (const fix of opensStale(fixes) ? fixes.slice(1) : fixes) {
    const follows = strayCount < FIXES_TO_CONFIRM && continues(kept, fix, { trustsHeading: true });
    // A heading that is stuck must not cost the whole track.
    const agrees = !follows && continues(doubted, fix, { trustsHeading: false });
    doubted = agrees ? [...doubted, fix] : [fix];
    strayCount += 1;
    if (follows || doubted.length === FIXES_TO_CONFIRM) {
      kept.push(...doubted);
      doubted = [];
      strayCount = 0;
    }
  }
  return kept.length > 0 ? kept : doubted;
}

function opensStale(fixes: GpsFix[]): boolean {
  const [first, second, third] = fixes;
  return fixes.length > 2 && second.t - first.t > STALE_WAIT_RATIO * (third.t - second.t);
}

function continues(
  run: GpsFix[],
  fix: GpsFix,
  { trustsHeading }: { trustsHeading: boolean },
): boolean {
  if (run.length === 0) return false;
  const last = run[run.length - 1];
  if (fix.t - last.t > LONGEST_SILENCE_MS) return false;

  const seconds = secondsBetween(last, fix);
  const { east, north } = offsetMetres(last, fix);
  if (lengthM(east, north) > POSITION_SLACK_M + TOP_SPEED_MPS * seconds) return fliesOn(run, fix);

  // Some phones report an unknown speed as 0, so 0 points nowhere.
  const { speedMps, headingDeg } = last.speedMps ? last : fix;
  if (!speedMps) return true;
  const expectedM = speedMps * seconds;
  const heading =
    trustsHeading && headingDeg !== null
      ? headingDeg * RADIANS_PER_DEGREE
      : Math.atan2(east, north);
  const offCourseM = lengthM(
    east - expectedM * Math.sin(heading),
    north - expectedM * Math.cos(heading),
  );
  return offCourseM <= POSITION_SLACK_M + (UNSEEN_MPS2 * seconds ** 2) / 2;
}

/** An aircraft's speed is too high to be recorded, but it changes little from fix to fix. */
function fliesOn(run: GpsFix[], fix: GpsFix): boolean {
  const [last, lastButOne] = run.slice(-2).reverse();
  const mps = paceMps(last, fix);
  if (fix.speedMps !== null || mps > AIRLINER_MPS) return false;
  return !lastButOne || Math.abs(mps - paceMps(lastButOne, last)) <= STEADY_FLIGHT_MPS;
}
