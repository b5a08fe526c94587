import { Q } from '@nozbe/watermelondb';
import { isLastingRefusal, type ApiError } from '../../api/errors';
import { isVehicleQueued, readQueuedEdits } from '../../data/editQueue';
import { isTripEdit, type Edit } from '../../data/edits';
import type { LocalDatabase } from '../../data/LocalDatabase';
import type { EditRow } from '../../data/rows';
import type { AccountParts } from '../accountParts';
import { confirmTrip } from './confirmTrips';
import { editCall } from './editCall';
import { prepareSavePulledTrips } from './prepareSavePulledTrips';
import { pullOverview } from './pullOverview';

/** The driver loses nothing if the subject of one of these is gone. */
const MOOT_WITHOUT_SUBJECT: Edit['type'][] = ['deleteVehicle', 'deleteTrip', 'markTipRead'];

export async function sendAccountEdits(account: AccountParts): Promise<void> {
  for (const row of await readQueuedEdits(account.db)) {
    if (!isTripEdit(row.edit) && !(await settle(account, row))) return;
  }
}

export async function sendTripEdits(account: AccountParts): Promise<void> {
  const queuedEdits = await readQueuedEdits(account.db);
  for (const row of queuedEdits) {
    const { edit } = row;
    if (!isTripEdit(edit)) continue;
    // The server would refuse a vehicle that it lacks. Later edits wait too, to keep their order.
    if (edit.type === 'assignVehicle' && isVehicleQueued(queuedEdits, edit.vehicleId)) return;
    if (await awaitsUpload(account.db, edit)) continue;
    if (!(await settle(account, row))) return;
  }
}

export async function hasEditToSend(db: LocalDatabase): Promise<boolean> {
  const queuedEdits = await db.edits.list();
  return (await Promise.all(queuedEdits.map(({ edit }) => awaitsUpload(db, edit)))).includes(false);
}

async function awaitsUpload(db: LocalDatabase, edit: Edit): Promise<boolean> {
  const trip = isTripEdit(edit) ? await db.trips.find(edit.tripId) : null;
  return trip !== null && trip.upload !== 'done';
}

/**
 * Takes an edit off the queue, once the server has accepted it or refused it for good. False if it
 * must wait, and later ones with it.
 */
async function settle(account: AccountParts, row: EditRow): Promise<boolean> {
  const { db, api } = account;
  const { id, edit } = row;
  if (edit.type === 'changeWorkingHours' && (await requeueSettings(account, row))) return false;
  const refusal = await refusalOf(api.sendEdit(id, editCall(edit)));
  if (refusal?.reply.code === 'not_found' && (await requeueVehicle(account, row))) return false;
  if (refusal && edit.type === 'deleteTrip') {
    await db.write(() => [db.deletions.prepareRemove([edit.tripId])]);
  }

  // Read at once, because only the revision that it gave an edit shows whether a restore undoes it.
  if (edit.type === 'changeProfile' || edit.type === 'changeWorkingHours')
    await pullOverview(account);
  const isTripLeft = isTripEdit(edit) && !(await db.deletions.find(edit.tripId));
  const serverTrip = isTripLeft ? await api.findTrip(edit.tripId) : 'trip_deleted';
  if (isTripLeft && serverTrip === 'not_found' && (await db.trips.find(edit.tripId))) {
    await confirmTrip(account, edit.tripId);
    return false;
  }
  const changes = [db.edits.prepareRemove([id])];

  // Without its bookmark the next pull brings the server's version, whatever came of the edit.
  if (!isTripEdit(edit)) changes.push(db.bookmarks.prepareRemove(['overviewEtag']));
  if (refusal && isWorthTelling(edit, refusal)) {
    changes.push(db.refusedEdits.prepareSave([{ id, edit, errorCode: refusal.reply.code }]));
  }
  await db.write(async () => {
    if (typeof serverTrip === 'string') return changes;
    return [...changes, ...(await prepareSavePulledTrips(account, [serverTrip], id))];
  });
  return true;
}

function isWorthTelling({ type }: Edit, { reply: { code } }: ApiError): boolean {
  return code === 'not_found' ? !MOOT_WITHOUT_SUBJECT.includes(type) : code !== 'trip_deleted';
}

/** Queues the edit's vehicle again if a restore has lost it, and says whether it did. */
async function requeueVehicle(account: AccountParts, row: EditRow): Promise<boolean> {
  if (!('vehicleId' in row.edit)) return false;
  return isVehicleQueued(await editsAheadAfterPull(account, row), row.edit.vehicleId);
}

/** The same for settings, so that a part of the working hours is not laid over older ones. */
async function requeueSettings(account: AccountParts, row: EditRow): Promise<boolean> {
  const editsAhead = await editsAheadAfterPull(account, row);
  return editsAhead.some(({ edit }) => edit.type === 'changeProfile');
}

async function editsAheadAfterPull(account: AccountParts, row: EditRow): Promise<EditRow[]> {
  await pullOverview(account);
  return account.db.edits.list(Q.where('position', Q.lt(row.position)));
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
