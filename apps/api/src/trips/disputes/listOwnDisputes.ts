import { MOST_OWN_DISPUTES, type OwnDispute } from '@fleet/domain';
import type { Db } from '../../platform/db/database.ts';

/** The latest disputes that a driver has sent, newest first. */
export async function listOwnDisputes(db: Db, userId: string): Promise<OwnDispute[]> {
  const rows = await db
    .selectFrom('disputes')
    .innerJoin('trips', (join) =>
      join.onRef('trips.userId', '=', 'disputes.userId').onRef('trips.id', '=', 'disputes.tripId'),
    )
    .select(['eventId as id', 'tripId', 'trips.status as tripStatus', 'timeZone', 'event'])
    .select(['reason', 'disputes.status', 'mayGoToAdministrators'])
    .where('disputes.userId', '=', userId)
    .orderBy('disputes.createdAt', 'desc')
    .limit(MOST_OWN_DISPUTES)
    .execute();
  return rows.map(({ event, reason, status, mayGoToAdministrators, ...row }) => ({
    ...event,
    ...row,
    dispute: { reason, status, mayGoToAdministrators },
  }));
}
