import { randomUUID } from 'node:crypto';
import { saveVehicle } from '../../src/people/vehicles/vehicles.ts';
import type { Db } from '../../src/platform/db/database.ts';
import {
  DEMO_COMPANY,
  DEMO_PEOPLE,
  DEMO_TEAMS,
  USUAL_HOURS,
  type AddedPerson,
} from './demoPeople.ts';

export async function addDemoPeople(db: Db, onboardedAt: Date): Promise<AddedPerson[]> {
  const companyId = DEMO_COMPANY.id;
  await db
    .insertInto('teams')
    .values(DEMO_TEAMS.map(({ id, name }) => ({ id, name, companyId })))
    .execute();

  const usual = { companyId, role: 'driver', workingHours: USUAL_HOURS, onboardedAt } as const;
  const people: AddedPerson[] = [];
  for (const [place, person] of DEMO_PEOPLE.entries()) {
    const number = String(1001 + place);
    // A closing week pools drivers in the order of their ids, so that order is fixed.
    const id = number + randomUUID().slice(number.length);
    const user = await db
      .insertInto('users')
      .values({ ...usual, id, employeeNumber: `LD${number}`, ...person.user })
      .returningAll()
      .executeTakeFirstOrThrow();
    for (const vehicle of person.vehicles) {
      await saveVehicle(db, { userId: user.id, id: randomUUID() }, vehicle);
    }
    people.push({ ...person, user });
  }
  return people;
}
