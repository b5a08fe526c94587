import type { Weather } from '@fleet/domain';
import { withUserLockUnlessErased } from '../../people/withUserLock.ts';
import type { Db } from '../../platform/db/database.ts';
import type { TripKey } from '../../platform/db/tables/trips.ts';
import { changeTrip } from '../changeTrip.ts';
import { findTrip } from '../readTrip.ts';

/** For a trip that was scored before its weather was known. False if it is gone or has one by now. */
export async function fillInWeather(db: Db, key: TripKey, weather: Weather): Promise<boolean> {
  const isFilled = await withUserLockUnlessErased(db, key.userId, async (trx) => {
    const trip = await findTrip(trx, key);
    if (trip?.weather !== 'unknown') return false;
    await changeTrip(trx, key, { weather });
    // Weather changes no score, so challenges and this week's tip stand.
    return true;
  });
  return isFilled ?? false;
}
