import { sql } from 'kysely';
import { Temporal } from 'temporal-polyfill';
import { withUserLockUnlessErased } from '../people/withUserLock.ts';
import type { Db } from '../platform/db/database.ts';
import type { Task } from '../platform/jobs/Task.ts';
import { changeTrip } from '../trips/changeTrip.ts';
import { withoutPlaces } from '../trips/copies/waypoints.ts';

export const APPLY_RETENTION = 'apply_retention';

export const DEFAULT_CHUNK_RETENTION_DAYS = 30;
/** A phone keeps its chunks until the trip's end is acknowledged, so it can send them again. */
const UNFINISHED_UPLOAD_DAYS = 7;
/** A shortened period can make years of trips due, and a driver's uploads wait for their lock. */
export const TRIPS_A_TRANSACTION = 100;

/** The condition of the index `trips_with_places`. */
export const holdsPlaces = sql<boolean>`(
  route_polyline <> '' or midpoint_lat is not null or unmeasured is not null
    or events @? '$[*].lat ? (@ != null)' or waypoints @? '$[*].place'
)`;

/** What reached the server before these instants goes. A phone's clock may be years off. */
interface Cutoffs {
  places: string;
  chunks: string;
  unfinishedUploads: string;
}

/** Erases driving data that has passed its period. Scores stay. */
export const applyRetention: Task = async (services, _payload, { abortSignal }) => {
  const { db, chunkRetentionDays } = services;
  const now = Temporal.Instant.from(services.now().toISOString()).toZonedDateTimeISO('UTC');
  const ago = (period: Temporal.DurationLike): string =>
    now.subtract(period).toInstant().toString();

  for (const company of await db.selectFrom('companies').selectAll().execute()) {
    const cutoffs = {
      places: ago({ months: company.routeRetentionMonths }),
      chunks: ago({ days: chunkRetentionDays }),
      unfinishedUploads: ago({ days: Math.min(UNFINISHED_UPLOAD_DAYS, chunkRetentionDays) }),
    };
    const users = db.selectFrom('users').select('id').where('companyId', '=', company.id);
    for (const { id } of await users.execute()) {
      do abortSignal.throwIfAborted();
      while (await eraseSome(db, id, cutoffs));
    }
  }
};

/** True if more of this user's data may be due. */
function eraseSome(db: Db, userId: string, cutoffs: Cutoffs): Promise<boolean | undefined> {
  // The lock keeps a trip from being ended just as its chunks are dropped.
  return withUserLockUnlessErased(db, userId, async (trx) => {
    await dropChunks(trx, userId, cutoffs);
    await forgetDeletedDrives(trx, userId, cutoffs);
    return (await erasePlaces(trx, userId, cutoffs)) === TRIPS_A_TRANSACTION;
  });
}

/** Chunks hold places too, so they never outlive the route. A trip awaiting scores keeps them. */
async function dropChunks(trx: Db, userId: string, cutoffs: Cutoffs): Promise<void> {
  await sql`
    delete from trip_chunks as chunk
    where user_id = ${userId} and coalesce(
      (
        select analysis_status <> 'analysing'
          and (chunk.received_at < ${cutoffs.chunks} or trips.received_at < ${cutoffs.places})
        from trips where user_id = chunk.user_id and id = chunk.trip_id
      ),
      -- There is no trip: the upload was never finished.
      chunk.received_at < ${cutoffs.unfinishedUploads}
    )
  `.execute(trx);
}

/** Gives the number of trips that lost their places. */
async function erasePlaces(trx: Db, userId: string, cutoffs: Cutoffs): Promise<number> {
  const trips = await trx
    .selectFrom('trips')
    .select(['userId', 'id as tripId', 'events', 'waypoints'])
    .where('userId', '=', userId)
    .where('receivedAt', '<', cutoffs.places)
    .where(holdsPlaces)
    .orderBy('receivedAt')
    .limit(TRIPS_A_TRANSACTION)
    .execute();
  for (const { events, waypoints, ...key } of trips) {
    await changeTrip(trx, key, {
      routePolyline: '',
      speedChart: null,
      unmeasured: null,
      midpointLat: null,
      midpointLon: null,
      waypoints: JSON.stringify(withoutPlaces(waypoints)),
      events: JSON.stringify(events.map((event) => ({ ...event, lat: null, lon: null }))),
    });
  }
  return trips.length;
}

async function forgetDeletedDrives(trx: Db, userId: string, cutoffs: Cutoffs): Promise<void> {
  await trx
    .deleteFrom('deletedDrives')
    .where('userId', '=', userId)
    .where('receivedAt', '<', cutoffs.places)
    .execute();
}
