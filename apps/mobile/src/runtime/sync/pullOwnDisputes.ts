import { knownZoneOrUtc } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import type { AccountParts } from '../accountParts';

/** Adds the disputes that did not come with a trip. Sync and queued edits keep the others newer. */
export async function pullOwnDisputes({ db, api }: AccountParts): Promise<void> {
  const { disputes } = await api.getOwnDisputes();
  await db.write(async () => {
    const isDisputed = Q.where('id', Q.oneOf(disputes.map(({ tripId }) => tripId)));
    const deletedTripIds = await db.deletions.ids(isDisputed);
    const heldTripIds = await db.trips.ids(isDisputed);
    const syncedIds = await db.ownDisputes.ids(Q.where('tripId', Q.oneOf(heldTripIds)));
    const rows = disputes
      .filter(({ id, tripId }) => !syncedIds.includes(id) && !deletedTripIds.includes(tripId))
      .map((dispute) => ({ ...dispute, timeZone: knownZoneOrUtc(dispute.timeZone) }));
    return [db.ownDisputes.prepareSave(rows)];
  });
}
