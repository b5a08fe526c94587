import { editOverview } from '../../data/editOverview';
import { readQueuedEdits } from '../../data/editQueue';
import { prepareSaveOverview, readOverview } from '../../data/overview';
import type { Overview } from '../../replies';
import type { AccountParts } from '../accountParts';
import { challengeNotifications } from '../notifications/challengeNotifications';
import { newDisputeNotifications } from '../notifications/disputeNotifications';

/** Pulls the profile, vehicles, challenges, tips and disputes to decide. */
export async function pullOverview({ db, api, t, services }: AccountParts): Promise<void> {
  const knownEtag = await db.bookmarks.find('overviewEtag');
  const news = await api.getOverview(services.phone, knownEtag?.value);
  if (!news) return;

  await db.write(async () => {
    const before = await readOverview(db);
    // The driver may have changed something while the reply was on its way.
    const overview = (await readQueuedEdits(db)).reduce<Overview>(editOverview, news.overview);
    const notifications = before
      ? [
          ...challengeNotifications(t, before.challenges, overview.challenges),
          ...newDisputeNotifications(t, before.disputes, overview.disputes),
        ]
      : [];
    return [
      ...(await prepareSaveOverview(db, overview)),
      db.notifications.prepareSave(notifications),
      db.bookmarks.prepareSave([
        { id: 'overviewEtag', value: news.etag },
        { id: 'latestTripsCursor', value: news.overview.latestTripsCursor },
        { id: 'firstTripWeek', value: news.overview.firstTripWeek ?? '' },
      ]),
    ];
  });
}
