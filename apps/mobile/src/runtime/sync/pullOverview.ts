import { editOverview } from '../../data/editOverview';
import { readQueuedEdits } from '../../data/editQueue';
import type { LocalDatabase } from '../../data/LocalDatabase';
import { prepareSaveOverview, readOverview } from '../../data/overview';
import type { EditRow } from '../../data/rows';
import type { Overview, Vehicle } from '../../replies';
import type { AccountParts } from '../accountParts';
import { challengeNotifications } from '../notifications/challengeNotifications';
import { newDisputeNotifications } from '../notifications/disputeNotifications';
import { helpNotifications } from '../notifications/helpNotifications';
import { lostSettings, lostVehicles, rowsAheadOf } from './lostEdits';
import { lostHelp } from './lostHelp';
import { prepareKeepLostClaims } from './prepareKeepLostClaims';

/** Pulls the profile, vehicles, challenges, tips and disputes to decide. */
export async function pullOverview(account: AccountParts): Promise<void> {
  const { db, api, t, services } = account;
  const knownEtag = await db.bookmarks.find('overviewEtag');
  const news = await api.getOverview(services.phone, knownEtag?.value);
  if (!news) return;

  await db.write(async () => {
    const before = await readOverview(db);
    // The driver may have changed something while the reply was on its way.
    const queued = await readQueuedEdits(db);
    const lost = lostVehicles(await readAcceptedVehicles(db, queued), news.overview.vehicles);
    if (before) lost.unshift(...lostSettings(before.profile, news.overview.profile));
    const heldHelp = before?.ownHelpRequests ?? [];
    lost.push(...lostHelp(heldHelp, news.overview.ownHelpRequests, services.phone.timeZone()));
    const requeued = rowsAheadOf(queued, lost, services);
    const overview = [...requeued, ...queued].reduce<Overview>(editOverview, news.overview);
    const notifications = before
      ? [
          ...challengeNotifications(t, before.challenges, overview.challenges),
          ...newDisputeNotifications(t, before.disputes, overview.disputes),
          ...helpNotifications(t, before, overview),
        ]
      : [];
    return [
      ...(await prepareSaveOverview(db, overview)),
      ...(await prepareKeepLostClaims(account, overview.mileageClaims)),
      db.records.prepareSave([{ id: 'own', ...news.overview.records }]),
      db.edits.prepareSave(requeued),
      db.notifications.prepareSave(notifications),
      db.bookmarks.prepareSave([
        { id: 'overviewEtag', value: news.etag },
        { id: 'latestTripsCursor', value: news.overview.latestTripsCursor },
        { id: 'firstTripWeek', value: news.overview.firstTripWeek ?? '' },
      ]),
    ];
  });
}

/** Without those whose adding or deleting the server is yet to hear of, or has refused. */
async function readAcceptedVehicles(db: LocalDatabase, queued: EditRow[]): Promise<Vehicle[]> {
  const unacceptedIds = [...queued, ...(await db.refusedEdits.list())].map(
    ({ edit }) => (edit.type === 'saveVehicle' || edit.type === 'deleteVehicle') && edit.vehicleId,
  );
  return (await db.vehicles.list()).filter(({ id }) => !unacceptedIds.includes(id));
}
