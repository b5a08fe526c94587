import { REASONS_FOR, type Decision, type EventType } from '@fleet/domain';
import type { UserRow } from '../../src/platform/db/tables/people.ts';
import type { Services } from '../../src/platform/services.ts';
import { decideDispute } from '../../src/trips/disputes/decideDispute.ts';
import { disputeEvent } from '../../src/trips/disputes/disputeEvent.ts';
import { DEMO_EMAILS } from './demoPeople.ts';

/** Each is about that driver's latest event of the type. */
const DEMO_DISPUTES: { email: string; type: EventType; decision?: Decision }[] = [
  { email: DEMO_EMAILS.driver, type: 'harsh_turn', decision: 'accepted' },
  { email: DEMO_EMAILS.driver, type: 'harsh_brake' },
  { email: DEMO_EMAILS.driver, type: 'speeding' },
  { email: 'ellie@demo.example', type: 'phone_handling' },
];

export async function addDemoDisputes({ db, now }: Services, manager: UserRow): Promise<void> {
  for (const { email, type, decision } of DEMO_DISPUTES) {
    const trips = await db
      .selectFrom('trips')
      .select(['userId', 'id as tripId', 'events'])
      .where('userId', '=', db.selectFrom('users').select('id').where('email', '=', email))
      .orderBy('startAt')
      .execute();
    const latest = trips
      .flatMap(({ events, ...key }) => events.map((event) => ({ key, event })))
      .findLast(({ event }) => event.type === type);
    if (!latest) continue;

    const eventId = latest.event.id;
    await disputeEvent(db, latest.key, { eventId, reason: REASONS_FOR[type][0] }, now());
    if (!decision) continue;
    const dispute = db.selectFrom('disputes').select('id').where('eventId', '=', eventId);
    const { id } = await dispute.executeTakeFirstOrThrow();
    await decideDispute(db, { manager }, { id, decision }, now());
  }
}
