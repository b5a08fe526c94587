import { isLastingRefusal, type ApiError } from '../../api/errors';
import { isVehicleQueued, readQueuedEdits } from '../../data/editQueue';
import { isTripEdit, type Edit } from '../../data/edits';
import type { EditRow } from '../../data/rows';
import { prepareSaveServerTrips } from '../../data/trips';
import type { Trip } from '../../replies';
import type { AccountParts } from '../accountParts';
import { editCall } from './editCall';

/** The driver loses nothing if the subject of one of these is gone. */
const MOOT_WITHOUT_SUBJECT: Edit['type'][] = ['deleteVehicle', 'deleteTrip', 'markTipRead'];

export async function sendAccountEdits(account: AccountParts): Promise<void> {
  for (const row of await readQueuedEdits(account.db)) {
    if (!isTripEdit(row.edit)) await settle(account, row);
  }
}

export async function sendTripEdits(account: AccountParts): Promise<void> {
  const queuedEdits = await readQueuedEdits(account.db);
  for (const row of queuedEdits) {
    const { edit } = row;
    if (!isTripEdit(edit)) continue;
    // The server would refuse a vehicle that it lacks. Later edits wait too, to keep their order.
    if (edit.type === 'assignVehicle' && isVehicleQueued(queuedEdits, edit.vehicleId)) return;
    const trip = await account.db.trips.find(edit.tripId);
    const awaitsUpload = trip !== null && trip.upload !== 'done';
    if (!awaitsUpload) await settle(account, row);
  }
}

/** Takes an edit off the queue, once the server has accepted it or refused it for good. */
async function settle(account: AccountParts, { id, edit }: EditRow): Promise<void> {
  const { db, api } = account;
  const refusal = await refusalOf(api.sendEdit(id, editCall(edit)));
  const serverTrip = refusal && isTripEdit(edit) ? await findOnServer(account, edit.tripId) : null;
  const changes = [db.edits.prepareRemove([id])];

  // Without its bookmark the next pull brings the server's version, whatever came of the edit.
  if (!isTripEdit(edit)) changes.push(db.bookmarks.prepareRemove(['overviewEtag']));
  if (refusal && isWorthTelling(edit, refusal)) {
    changes.push(db.refusedEdits.prepareSave([{ id, edit, errorCode: refusal.reply.code }]));
  }
  await db.write(async () => {
    if (!serverTrip) return changes;
    const laterEdits = (await readQueuedEdits(db)).filter((row) => row.id !== id);
    return [...changes, ...prepareSaveServerTrips(db, [serverTrip], laterEdits)];
  });
}

function isWorthTelling({ type }: Edit, { reply: { code } }: ApiError): boolean {
  return code === 'not_found' ? !MOOT_WITHOUT_SUBJECT.includes(type) : code !== 'trip_deleted';
}

/** If the trip was deleted, the next pull says so. */
async function findOnServer({ api }: AccountParts, tripId: string): Promise<Trip | null> {
  try {
    return await api.getTrip(tripId);
  } catch (error) {
    if (isLastingRefusal(error)) return null;
    throw error;
  }
}

async function refusalOf(request: Promise<unknown>): Promise<ApiError | null> {
  try {
    await request;
    return null;
  } catch (error) {
    if (!isLastingRefusal(error)) throw error;
    const hasEarlierTryWorked = error.reply.code === 'already_applied';
    return hasEarlierTryWorked ? null : error;
  }
}
