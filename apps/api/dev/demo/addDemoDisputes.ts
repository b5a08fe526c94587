import { REASONS_FOR, type Decision, type EventType } from '@fleet/domain';
import type { Services } from '../../src/platform/services.ts';
import { decideDispute } from '../../src/trips/disputes/decideDispute.ts';
import { disputeEvent } from '../../src/trips/disputes/disputeEvent.ts';
import { userOf, type AddedPerson, type DEMO_EMAILS } from './demoPeople.ts';

/** Each is about that driver's latest event of the type. */
const DEMO_DISPUTES: { by: keyof typeof DEMO_EMAILS; type: EventType; decision?: Decision }[] = [
  { by: 'driver', type: 'harsh_turn', decision: 'accepted' },
  { by: 'driver', type: 'harsh_accel', decision: 'declined' },
  { by: 'driver', type: 'speeding' },
  { by: 'askedForHelp', type: 'harsh_brake' },
  { by: 'oftenPassenger', type: 'phone_handling' },
];

export async function addDemoDisputes({ db, now }: Services, people: AddedPerson[]): Promise<void> {
  const manager = userOf(people, 'manager');
  for (const { by, type, decision } of DEMO_DISPUTES) {
    const trips = await db
      .selectFrom('trips')
      .select(['userId', 'id as tripId', 'events'])
      .where((eb) => eb.and({ userId: userOf(people, by).id, status: 'scored' }))
      .orderBy('startAt', 'desc')
      .execute();
    const [latest] = trips
      .flatMap(({ events, ...key }) => events.map((event) => ({ key, event })))
      .filter(({ event }) => event.type === type);

    const eventId = latest.event.id;
    await disputeEvent(db, latest.key, { eventId, reason: REASONS_FOR[type][0] }, now());
    if (!decision) continue;
    const dispute = db.selectFrom('disputes').select('id').where('eventId', '=', eventId);
    const { id } = await dispute.executeTakeFirstOrThrow();
    await decideDispute(db, { manager }, { id, decision }, now());
  }
}
