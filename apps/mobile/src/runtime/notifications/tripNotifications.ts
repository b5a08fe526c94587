import type { NotificationRow, TripRow } from '../../data/rows';
import type { Trip } from '../../replies';
import { formatScore } from '../../strings/formatScore';
import type { AccountParts } from '../accountParts';

/** Only for trips that this phone saw unscored, so that a first sync or a rescore stays quiet. */
export function tripNotifications(
  { t, services }: AccountParts,
  before: TripRow[],
  after: Trip[],
): NotificationRow[] {
  const awaitedIds = new Set(
    before.filter((trip) => !trip.details && !trip.excludedReason).map((trip) => trip.id),
  );
  const locale = services.phone.locale();
  return after
    .filter((trip) => trip.status === 'scored' && awaitedIds.has(trip.id))
    .map((trip) => ({
      id: trip.id,
      title: t('notifications.tripScored.title'),
      body: t('notifications.tripScored.body', {
        safety: formatScore(trip.safetyScore, locale),
        distraction: formatScore(trip.distractionScore, locale),
      }),
      target: { tripId: trip.id },
    }));
}
