import type { Db } from '../platform/db/database.ts';
import { outdatedRegions, regionsInUse } from './roads/regions.ts';

const NO_ROADS =
  "There is no road data, so only speeding above a country's highest limit is found. " +
  'Load some with `npm run admin -- import-roads FILE.osm.pbf`.';
const NO_WEATHER =
  'There is no weather data, so the weather of every trip is unknown. ' +
  'Set WEATHER_FEED_URL, or load some with `npm run admin -- import-weather FILE`.';

/** What the operator should be told when a server starts. Trips are scored all the same. */
export async function missingContextWarnings(db: Db): Promise<string[]> {
  const observation = db.selectFrom('weatherObservations').select('weather').limit(1);
  const warnings = await roadWarnings(db);
  return (await observation.executeTakeFirst()) ? warnings : [...warnings, NO_WEATHER];
}

export async function roadWarnings(db: Db): Promise<string[]> {
  const idsInUse = (await regionsInUse(db)).map(({ id }) => id);
  const warnings = (await outdatedRegions(db)).map(({ id, name }) => {
    const state = idsInUse.includes(id) ? 'keeps its old limits' : 'is not in use';
    return `The road region "${name}" was stored by another version, and ${state}: import it again.`;
  });
  return idsInUse.length > 0 ? warnings : [...warnings, NO_ROADS];
}
