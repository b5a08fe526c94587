import { randomUUID } from 'node:crypto';
import { localDate, mondayOf, trendWeeks, type IsoDate } from '@fleet/domain';
import { runDueJobs } from '../../src/app/jobs/startWorker.ts';
import { saveVehicle } from '../../src/people/vehicles/vehicles.ts';
import type { Db } from '../../src/platform/db/database.ts';
import type { UserRow } from '../../src/platform/db/tables/people.ts';
import type { Services } from '../../src/platform/services.ts';
import { freezeResults } from '../../src/progress/challenges/freezeResults.ts';
import { coachDriver } from '../../src/progress/coaching/coachDriver.ts';
import { listTips, markTipRead } from '../../src/progress/coaching/tips.ts';
import { closeWeeks } from '../../src/progress/fleet/closeWeeks.ts';
import { toUpload, uploadDrive } from '../uploadDrive.ts';
import { addDemoChallenges } from './demoChallenges.ts';
import { addDemoDisputes } from './demoDisputes.ts';
import { demoContextSource, drivesOfWeek } from './demoDrives.ts';
import { DEMO_COMPANY, DEMO_DRIVERS, DEMO_EMAILS, type DemoDriver } from './demoPeople.ts';
import { reportDemoHealth } from './reportDemoHealth.ts';

/** The company gets its real name last, which tells a whole demo from an interrupted one. */
export const UNFINISHED_NAME = 'Unfinished demo';

type AddedDriver = DemoDriver & { user: UserRow };

/**
 * Lives through a company's last twelve weeks with the real pipeline, once. Call it before the
 * worker starts, which would score these drives against other roads.
 */
export async function seedDemo(services: Services): Promise<void> {
  const { db } = services;
  const { id, name, timeZone } = DEMO_COMPANY;
  const found = await db
    .selectFrom('companies')
    .select('name')
    .where('id', '=', id)
    .executeTakeFirst();
  if (found && found.name !== UNFINISHED_NAME) return reportDemoHealth(services);

  const thisMonday = mondayOf(localDate(services.now().getTime(), timeZone));
  const mondays = trendWeeks(thisMonday);
  const firstDay = new Date(mondays[0]);
  await startCompanyAfresh(db);
  const drivers = await addPeople(db, firstDay);
  const users = drivers.map(({ user }) => user);
  const [manager] = users.filter(({ role }) => role === 'manager');
  await addDemoChallenges(db, { user: manager, now: firstDay }, users, thisMonday);
  await driveWeeks(services, drivers, mondays);
  await addDemoDisputes(services, manager);
  await freezeResults(services);
  await reportDemoHealth(services);
  await closeWeeks(services);
  await db.updateTable('companies').set({ name }).where('id', '=', id).execute();
}

async function startCompanyAfresh(db: Db): Promise<void> {
  await db.deleteFrom('closedWeeks').where('companyId', '=', DEMO_COMPANY.id).execute();
  await db.deleteFrom('challenges').where('companyId', '=', DEMO_COMPANY.id).execute();
  await db.deleteFrom('users').where('companyId', '=', DEMO_COMPANY.id).execute();
  await db
    .insertInto('companies')
    .values({ ...DEMO_COMPANY, name: UNFINISHED_NAME })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function addPeople(db: Db, onboardedAt: Date): Promise<AddedDriver[]> {
  const employee = { companyId: DEMO_COMPANY.id, role: 'driver' } as const;
  const newcomer = { ...employee, email: DEMO_EMAILS.newcomer, displayName: 'Noor Haddad' };
  await db.insertInto('users').values(newcomer).execute();

  const drivers: AddedDriver[] = [];
  for (const driver of DEMO_DRIVERS) {
    const user = await db
      .insertInto('users')
      .values({ ...employee, onboardedAt, ...driver.user })
      .returningAll()
      .executeTakeFirstOrThrow();
    for (const vehicle of driver.vehicles) {
      await saveVehicle(db, { userId: user.id, id: randomUUID() }, vehicle);
    }
    drivers.push({ ...driver, user });
  }
  return drivers;
}

async function driveWeeks(
  services: Services,
  drivers: AddedDriver[],
  mondays: IsoDate[],
): Promise<void> {
  let seed = 0;
  for (const [index, monday] of mondays.entries()) {
    const thatWeek = { ...services, now: () => new Date(monday), contextSource: demoContextSource };
    const progress = index / (mondays.length - 1);
    for (const driver of drivers) {
      await renewTip(thatWeek, driver.user.id);
      for (const drive of drivesOfWeek(driver, { monday, progress, seed: seed++ })) {
        if (drive.period().endAt > services.now().getTime()) continue;
        await uploadDrive(thatWeek, driver.user.id, toUpload(drive.samples(), drive.period()));
      }
    }
    await runDueJobs(thatWeek);
  }
  // Without chunks, no later rescore can judge these drives against other roads.
  const userIds = drivers.map(({ user }) => user.id);
  await services.db.deleteFrom('tripChunks').where('userId', 'in', userIds).execute();
}

/** The driver has read last week's tip by the time that the next one comes. */
async function renewTip({ db, now }: Services, userId: string): Promise<void> {
  const latest = (await listTips(db, userId)).at(0);
  if (latest) await markTipRead(db, { userId, id: latest.id }, now());
  await coachDriver(db, userId, now());
}
