import { z } from 'zod';
import { withUserLockUnlessErased } from '../../people/withUserLock.ts';
import { addJob } from '../../platform/jobs/addJob.ts';
import type { Task } from '../../platform/jobs/Task.ts';
import { coachDriver } from './coachDriver.ts';

export const COACH_ALL_DRIVERS = 'coach_all_drivers';
export const COACH_BATCH = 'coach_batch';
export const DRIVERS_PER_JOB = 100;

/** Behind each driver's first hundred waiting trips. */
const AFTER_NEW_TRIPS = { priority: 100 };

const batchSchema = z.object({ userIds: z.uuid().array() });

/** The weekly round. It queues the drivers in batches, which all the workers share. */
export const coachAllDrivers: Task = async ({ db }) => {
  const drivers = await db.selectFrom('users').select('id').orderBy('id').execute();
  for (let first = 0; first < drivers.length; first += DRIVERS_PER_JOB) {
    const userIds = drivers.slice(first, first + DRIVERS_PER_JOB).map(({ id }) => id);
    await addJob(db, COACH_BATCH, { userIds }, AFTER_NEW_TRIPS);
  }
};

export const coachBatch: Task = async ({ db, now }, payload) => {
  const drivers = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', batchSchema.parse(payload).userIds)
    .where('status', '=', 'active')
    .execute();
  for (const { id } of drivers) {
    await withUserLockUnlessErased(db, id, (trx) => coachDriver(trx, id, now()));
  }
};
