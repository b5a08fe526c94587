import { runDueJobs } from '../../src/app/jobs/startWorker.ts';
import type { Db } from '../../src/platform/db/database.ts';
import { addJob } from '../../src/platform/jobs/addJob.ts';
import type { Services } from '../../src/platform/services.ts';
import { closeWeeks } from '../../src/progress/fleet/closeWeeks.ts';
import { weekClosesAt } from '../../src/progress/weekClosing.ts';
import { addDemoChallenges } from './addDemoChallenges.ts';
import { addDemoDisputes } from './addDemoDisputes.ts';
import { addDemoHelpRequest } from './addDemoHelpRequest.ts';
import { addDemoMileage } from './addDemoMileage.ts';
import { addDemoPeople } from './addDemoPeople.ts';
import { copyDemoTrips } from './copyDemoTrips.ts';
import { DEMO_COMPANY } from './demoPeople.ts';
import { COMPANY_WEEKS, lastWeeks, mondayOfWeek } from './demoWeeks.ts';
import { recordDemoTrips } from './recordDemoTrips.ts';
import { reportDemoHealth } from './reportDemoHealth.ts';

/** The company gets its real name last, which tells a whole demo from an interrupted one. */
export const UNFINISHED_NAME = 'Unfinished demo';

/**
 * Lives through a company's last half year, once. Every figure comes from the product's own rules.
 * Call it before the worker starts, which would score these drives against other roads.
 */
export async function seedDemo(services: Services): Promise<void> {
  const { db, now } = services;
  const { id, name } = DEMO_COMPANY;
  const found = await db
    .selectFrom('companies')
    .select('name')
    .where('id', '=', id)
    .executeTakeFirst();
  if (found && found.name !== UNFINISHED_NAME) return reportDemoHealth(services);

  await startCompanyAfresh(db);
  const people = await addDemoPeople(db, new Date(mondayOfWeek(-COMPANY_WEEKS, now())));
  for (const person of people) await recordDemoTrips(services, person);
  for (const [seed, person] of people.entries()) await copyDemoTrips(services, person, seed);
  await addDemoChallenges(services, people);
  await addDemoDisputes(services, people);
  await addDemoHelpRequest(services, people);
  await addDemoMileage(services, people);
  await reportDemoHealth(services);
  await closeEachWeek(services);
  await db.updateTable('companies').set({ name }).where('id', '=', id).execute();
}

async function startCompanyAfresh(db: Db): Promise<void> {
  for (const table of ['closedWeeks', 'challenges', 'users', 'teams'] as const) {
    await db.deleteFrom(table).where('companyId', '=', DEMO_COMPANY.id).execute();
  }
  await db
    .insertInto('companies')
    .values({ ...DEMO_COMPANY, name: UNFINISHED_NAME })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Each at its own time, since a week that closes late has no recording health. */
async function closeEachWeek(services: Services): Promise<void> {
  const { db, now } = services;
  for (const { monday } of lastWeeks(COMPANY_WEEKS, now())) {
    const closesAt = weekClosesAt(monday, DEMO_COMPANY.timeZone);
    if (closesAt <= now()) await closeWeeks({ db, now: () => closesAt });
  }
  await addJob(db, 'share_closed_weeks', {});
  await runDueJobs(services);
}
