import type { Db } from '../db/database.ts';
import { LIMIT_RULES_FINGERPRINT } from './limits/limitRules.ts';
import { regionsInUse } from './roads/regions.ts';
import { TILE_FORMAT_VERSION } from './roads/tileFormat.ts';

const NO_ROADS =
  "There is no road data, so only speeding above a country's highest limit is found. " +
  'Load some with `npm run admin -- import-roads FILE.osm.pbf`.';
const NO_WEATHER =
  'There is no weather data, so the weather of every trip is unknown. ' +
  'Set WEATHER_FEED_URL, or load some with `npm run admin -- import-weather FILE`.';

/** What the operator should be told when a server starts. Trips are scored all the same. */
export async function missingContextWarnings(db: Db): Promise<string[]> {
  const outdated = await db
    .selectFrom('roadRegions')
    .select('name')
    .where((eb) =>
      eb('formatVersion', '!=', TILE_FORMAT_VERSION).or(
        'limitRules',
        '!=',
        LIMIT_RULES_FINGERPRINT,
      ),
    )
    .execute();
  const warnings = outdated.map(
    ({ name }) => `The road region "${name}" was stored by another version: import it again.`,
  );

  if ((await regionsInUse(db)).length === 0) warnings.push(NO_ROADS);
  const observation = db.selectFrom('weatherObservations').select('weather').limit(1);
  if (!(await observation.executeTakeFirst())) warnings.push(NO_WEATHER);
  return warnings;
}
