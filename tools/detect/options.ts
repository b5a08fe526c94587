import { parseArgs } from 'node:util';
import { userPath } from '../userPath.ts';

const LONGEST_WAKE_DELAY_SEC = 1800;

const USAGE = `Usage: npm run -s detect -- [--wake-delay SECONDS] DAY...

Prints the trips that the app would keep of each day, and for how long each sensor ran, as one line
of JSON. A day is a folder with gps.csv and, if there is one, activity.csv.

  --wake-delay SECONDS  The phone wakes only this long after it leaves its geofence.
                        Without this, every reading wakes it.`;

export interface Options {
  days: string[];
  wakeDelaySec: number | undefined;
}

export function readOptions(args: string[]): Options {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, 'wake-delay': { type: 'string' } },
  });
  const { help, 'wake-delay': delay } = values;

  if (help || positionals.length === 0) throw new Error(USAGE);
  if (delay !== undefined && !(/^\d+$/.test(delay) && Number(delay) <= LONGEST_WAKE_DELAY_SEC))
    throw new Error(`--wake-delay needs whole seconds, from 0 to ${LONGEST_WAKE_DELAY_SEC}`);

  return {
    days: positionals.map(userPath),
    wakeDelaySec: delay === undefined ? undefined : Number(delay),
  };
}
