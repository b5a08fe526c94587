import type { NotificationRow, TripRow } from '../../data/rows';
import type { Trip } from '../../replies';
import { formatScore } from '../../strings/formatScore';
import type { AccountParts } from '../accountParts';

/** Only for trips that this phone saw unscored, so that a first sync or a rescore stays quiet. */
export function tripNotifications(
  parts: AccountParts,
  before: TripRow[],
  after: Trip[],
): NotificationRow[] {
  const awaitedIds = new Set(
    before.filter((trip) => !trip.details && !trip.excludedReason).map((trip) => trip.id),
  );
  return after
    .filter((trip) => (trip.status === 'scored' || trip.transitReason) && awaitedIds.has(trip.id))
    .map((trip) => ({
      id: trip.id,
      channel: 'trips',
      ...wording(parts, trip),
      target: { tripId: trip.id },
    }));
}

function wording({ t, services }: AccountParts, trip: Trip): { title: string; body: string } {
  if (trip.transitReason) return t('notifications.tripSetAside', { returnObjects: true });
  const locale = services.phone.locale();
  return {
    title: t('notifications.tripScored.title'),
    body: t('notifications.tripScored.body', {
      safety: formatScore(trip.safetyScore, locale),
      distraction: formatScore(trip.distractionScore, locale),
    }),
  };
}
