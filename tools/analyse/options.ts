import { parseArgs } from 'node:util';
import { timeZoneSchema, type ScoringRules, type VehicleType } from '@fleet/domain';
import { userPath } from '../userPath.ts';

export const USAGE = `Usage: npm run -s analyse -- [OPTION...] DRIVE...

Scores each drive as one trip, just as the server would, and explains the result.
A drive is a GPX file, or a folder with gps.csv and perhaps accel.csv and screen.csv.

  --json            Print one line of JSON a drive
  --plot FILE.svg   Draw one drive's speed and acceleration, with its events marked
  --limit KMH       Judge speeding and traffic against this limit on every road
  --map FILE        Tell trains and ferries from driving by this .osm.pbf extract
  --hands-only      A phone resting in its mount and a hands-free call cost nothing
  --no-speeding     Leave speeding out of the safety score
  --iphone          screen.csv is from an iPhone, which reports each lock ten seconds late
  --motorcycle      The vehicle leans, so GPS alone measures its cornering
  --time-zone ZONE  The zone for times and the weekend, such as Europe/London (default UTC)

Limits: 8 hours a drive; 300 MB a CSV file and 30 MB a GPX file; 5,000,000 rows in accel.csv,
and 100,000 rows or points in any other file.`;

export interface Options {
  drives: string[];
  wantsHelp: boolean;
  wantsJson: boolean;
  plotFile: string | undefined;
  mapFile: string | undefined;
  limitKmh: number | undefined;
  timeZone: string;
  rules: ScoringRules;
  vehicleType: VehicleType;
  deviceOs: string;
}

export function readOptions(args: string[]): Options {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h', default: false },
      json: { type: 'boolean', default: false },
      plot: { type: 'string' },
      map: { type: 'string' },
      limit: { type: 'string' },
      'hands-only': { type: 'boolean' },
      'no-speeding': { type: 'boolean' },
      iphone: { type: 'boolean' },
      motorcycle: { type: 'boolean' },
      'time-zone': { type: 'string', default: 'UTC' },
    },
  });
  const { help, json, plot, map, limit, 'time-zone': timeZone } = values;

  if (positionals.length === 0 && !help) throw new Error(USAGE);
  if (plot !== undefined && !/\.svg$/i.test(plot))
    throw new Error('--plot needs a file name that ends in .svg');
  if (plot !== undefined && positionals.length > 1)
    throw new Error('--plot draws one drive at a time');
  if (limit !== undefined && !(Number(limit) > 0))
    throw new Error('--limit needs a speed in km/h, such as 50');
  if (!timeZoneSchema.safeParse(timeZone).success)
    throw new Error('--time-zone needs a zone such as Europe/London');

  return {
    drives: positionals.map(userPath),
    wantsHelp: help,
    wantsJson: json,
    plotFile: plot && userPath(plot),
    mapFile: map && userPath(map),
    limitKmh: limit === undefined ? undefined : Number(limit),
    timeZone,
    rules: {
      distractionRule: values['hands-only'] ? 'hands_only' : 'any_use',
      speedingRule: values['no-speeding'] ? 'off' : 'scored',
    },
    vehicleType: values.motorcycle ? 'motorcycle' : 'car',
    deviceOs: values.iphone ? 'iOS' : 'Android',
  };
}
