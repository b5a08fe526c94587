import { Q } from '@nozbe/watermelondb';
import type { TFunction } from 'i18next';
import type { NotificationRow } from '../../data/rows';
import type { Dispute, DrivingEvent, Trip } from '../../replies';
import type { AccountParts } from '../accountParts';

const isWaiting = (event: DrivingEvent): boolean => event.dispute?.status === 'waiting';

/** For a driver. Only of disputes that this phone saw waiting, so that a first sync stays quiet. */
export async function decisionNotifications(
  { db, t }: AccountParts,
  trips: Trip[],
): Promise<NotificationRow[]> {
  const before = await db.routes.list(Q.where('id', Q.oneOf(trips.map(({ id }) => id))));
  const awaited = before.flatMap(({ events }) => events.filter(isWaiting));
  const awaitedIds = new Set(awaited.map(({ id }) => id));

  return trips.flatMap((trip) =>
    trip.events.flatMap(({ id, type, dispute }) => {
      if (!awaitedIds.has(id) || !dispute || dispute.status === 'waiting') return [];
      return {
        id,
        channel: 'disputes',
        title: t(`disputes.status.${dispute.status}`),
        body: t('disputes.notification.decided', {
          event: t(`driving.event.${type}`),
          outcome: t(`disputes.outcome.${dispute.status}`),
        }),
        target: { tripId: trip.id },
      };
    }),
  );
}

/** For a manager: one however many are new, and with no name, since a lock screen shows it. */
export function newDisputeNotifications(
  t: TFunction,
  before: Dispute[],
  after: Dispute[],
): NotificationRow[] {
  // While others wait, the manager has been told already.
  const knownIds = new Set(before.map(({ id }) => id));
  if (after.length === 0 || after.some(({ id }) => knownIds.has(id))) return [];
  const words = t('disputes.notification.waiting', { returnObjects: true });
  return [{ id: 'disputes', channel: 'disputes', ...words, target: { disputeId: after[0].id } }];
}
