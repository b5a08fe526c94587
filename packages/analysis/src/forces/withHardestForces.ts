import type { Signal } from '../signals/signal.ts';
import type { Forces } from './forces.ts';

/** This lengthens a reading by 12%, which neither a hand nor a bump keeps up for a whole second. */
const UNMISTAKABLE_G = 0.5;

/**
 * An emergency stop or a crash is as sudden as a pothole, and can throw the phone from its mount,
 * so the usual caution would take it away. But where GPS and the bare length of the phone's reading
 * both show such a force, it was at least the lesser of the two.
 */
export function withHardestForces(cautious: Forces, gps: Forces, feltPush: Signal): Forces {
  return {
    along: atLeastConfirmed(cautious.along, gps.along, feltPush),
    across: atLeastConfirmed(cautious.across, gps.across, feltPush),
  };
}

function atLeastConfirmed(cautious: Signal, gps: Signal, feltPush: Signal): Signal {
  return cautious.map((cautiousG, step) => {
    const confirmedG = Math.min(Math.abs(gps[step]), feltPush[step]);
    const isHarder = confirmedG >= Math.max(UNMISTAKABLE_G, Math.abs(cautiousG));
    return isHarder ? Math.sign(gps[step]) * confirmedG : cautiousG;
  });
}
