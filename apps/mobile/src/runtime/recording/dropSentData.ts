import { Q } from '@nozbe/watermelondb';
import { KEPT_TRIPS, readHeldFrom } from '../../data/history';
import type { LocalDatabase } from '../../data/LocalDatabase';
import type { Change } from '../../data/Table';
import { IS_UNSENT, prepareEraseTrips } from '../../data/trips';
import type { AccountParts } from '../accountParts';

/** Half of the store is kept free, because the journal grows while no JavaScript runs to prune. */
export const PRUNE_ABOVE_BYTES = 25_000_000;

const ROWS_PER_STEP = 50;

/** Removes the oldest few rows of one kind. It gives no change once there are none. */
type Step = (db: LocalDatabase) => Promise<Change[]>;

/** Drops what the server also has, until there is room. */
export function dropSentData(account: AccountParts): Promise<void> {
  return dropWhileFull(account, [sentChunks, routesOfOldTrips, oldTrips, routes]);
}

/** Leaves every trip in the list, for a driver who is scrolling back. */
export function dropChunksAndRoutes(account: AccountParts): Promise<void> {
  return dropWhileFull(account, [sentChunks, routes]);
}

export async function usedBytes({ db, services }: AccountParts): Promise<number> {
  const { journalBytes } = await services.recorder.getStatus();
  return journalBytes + (await db.sizeInBytes());
}

async function dropWhileFull(account: AccountParts, steps: Step[]): Promise<void> {
  for (const step of steps) {
    let isAnyLeft = true;
    while (isAnyLeft && (await usedBytes(account)) > PRUNE_ABOVE_BYTES) {
      await account.db.write(async () => {
        const changes = await step(account.db);
        isAnyLeft = changes.length > 0;
        return changes;
      });
    }
  }
}

async function sentChunks(db: LocalDatabase): Promise<Change[]> {
  // Until it has acknowledged a trip's end, the server may ask for any of its chunks again.
  const unsentTripIds = await db.trips.ids(IS_UNSENT);
  const ids = await db.chunks.ids(
    Q.where('tripId', Q.notIn(unsentTripIds)),
    // Those of an open round belong to no trip yet.
    Q.where('uploaded', true),
    Q.sortBy('tripStartAt'),
    Q.sortBy('seq'),
    Q.take(ROWS_PER_STEP),
  );
  return ids.length > 0 ? [db.chunks.prepareRemove(ids)] : [];
}

async function routes(db: LocalDatabase, ...which: Q.Clause[]): Promise<Change[]> {
  const ids = await db.routes.ids(...which, Q.sortBy('startAt'), Q.take(ROWS_PER_STEP));
  return ids.length > 0 ? [db.routes.prepareRemove(ids)] : [];
}

async function routesOfOldTrips(db: LocalDatabase): Promise<Change[]> {
  return routes(db, await isOld(db));
}

async function oldTrips(db: LocalDatabase): Promise<Change[]> {
  // With an equality, SQLite would take the index on `upload` and sort every trip at each step.
  const isSent = Q.where('upload', Q.like('done'));
  const trips = await db.trips.list(
    isSent,
    await isOld(db),
    Q.sortBy('startAt'),
    Q.take(ROWS_PER_STEP),
  );
  const last = trips.at(-1);
  if (!last) return [];

  const changes = await prepareEraseTrips(
    db,
    trips.map(({ id }) => id),
  );
  const heldFrom = await readHeldFrom(db);
  const afterLast = new Date(Date.parse(last.startAt) + 1).toISOString();
  if (heldFrom !== null && heldFrom < afterLast) {
    changes.push(db.bookmarks.prepareSave([{ id: 'heldFrom', value: afterLast }]));
  }
  return changes;
}

async function isOld(db: LocalDatabase): Promise<Q.Clause> {
  const [lastKept] = await db.trips.list(
    Q.sortBy('startAt', Q.desc),
    Q.skip(KEPT_TRIPS - 1),
    Q.take(1),
  );
  return Q.where('startAt', Q.lt(lastKept?.startAt ?? ''));
}
