import { z } from 'zod';
import { addJob } from '../jobs/addJob.ts';
import type { Task } from '../jobs/tasks.ts';
import { withUserLock } from '../people/withUserLock.ts';
import { coachDriver } from './coachDriver.ts';

export const COACH_ALL_DRIVERS = 'coach_all_drivers';
export const DRIVERS_PER_JOB = 100;

const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';
const AFTER_NEW_TRIPS = { priority: 1 };

const payloadSchema = z.object({ afterUserId: z.uuid().default(BEFORE_EVERY_ID) });

/** The weekly round. Each job takes one batch of drivers and queues the next. */
export const coachAllDrivers: Task = async ({ db, now }, payload) => {
  const drivers = await db
    .selectFrom('users')
    .select('id')
    .where('id', '>', payloadSchema.parse(payload).afterUserId)
    .where('status', '=', 'active')
    .orderBy('id')
    .limit(DRIVERS_PER_JOB)
    .execute();
  for (const { id } of drivers) await withUserLock(db, id, (trx) => coachDriver(trx, id, now()));

  const last = drivers.at(DRIVERS_PER_JOB - 1);
  if (last) await addJob(db, COACH_ALL_DRIVERS, { afterUserId: last.id }, AFTER_NEW_TRIPS);
};
