import {
  addDays,
  localDateAndTime,
  mondayOf,
  startOfDay,
  tripTotals,
  type IsoDate,
} from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import { readOpenRound } from '../../data/openRound';
import type { NotificationRow, TripRow } from '../../data/rows';
import { formatScore } from '../../strings/formatScore';
import type { AccountParts } from '../accountParts';

/** Unlike a trip's score, a recap follows nothing that shows the driver to be awake. */
const DAYTIME = { from: '07:00', to: '21:00' };
const ON_ITS_WAY = ['recording', 'pending_upload', 'analysing'];

/** Announces last week, once, when all its trips are in. Call it after a sync that worked. */
export async function queueRecap(account: AccountParts): Promise<void> {
  const { db, services } = account;
  const timeZone = services.phone.timeZone();
  const { date, time } = localDateAndTime(services.clock.now(), timeZone);
  const lastWeek = addDays(mondayOf(date), -7);
  const recapped = await db.bookmarks.find('recappedWeek');
  const noteRecap = db.bookmarks.prepareSave([{ id: 'recappedWeek', value: lastWeek }]);
  // A first sync stays quiet.
  if (!recapped) return db.write(() => [noteRecap]);
  if (recapped.value === lastWeek || time < DAYTIME.from || time >= DAYTIME.to) return;

  const trips = await db.trips.list(Q.where('weekStart', lastWeek));
  const weekEndAt = startOfDay(mondayOf(date), timeZone);
  const isRoundOpen = (await readOpenRound(db)).some(({ startAt }) => startAt < weekEndAt);
  if (isRoundOpen || trips.some(({ status }) => ON_ITS_WAY.includes(status))) return;

  // A clock that was put back repeats no recap.
  const isNews = lastWeek > recapped.value && tripTotals(trips).trips > 0;
  const news = isNews ? [recapNotification(account, lastWeek, trips)] : [];
  await db.write(() => [noteRecap, db.notifications.prepareSave(news)]);
}

function recapNotification(
  { t, services }: AccountParts,
  weekStart: IsoDate,
  trips: TripRow[],
): NotificationRow {
  const locale = services.phone.locale();
  const { safetyScore, distractionScore } = tripTotals(trips);
  return {
    id: 'recap',
    channel: 'recap',
    title: t('notifications.recap.title'),
    body: t('notifications.recap.body', {
      safety: formatScore(safetyScore, locale),
      distraction: formatScore(distractionScore, locale),
    }),
    target: { weekStart },
  };
}
