import { addDays, localDate } from '@fleet/domain';
import { backend } from './backend';
import { openTab, showApp } from './showApp';
import { aPhoneSignedInAs } from './TestPhone';

/** A date counted from today in the test company's zone. */
export const inDays = (days: number) => addDays(localDate(Date.now(), 'Europe/London'), days);

/** A company with a manager and a driver, for tests of challenges. */
export async function aFleet() {
  const manager = await backend.addManager();
  const addDriver = (fields = {}) => backend.addDriver({ companyId: manager.companyId, ...fields });
  return {
    manager,
    driver: await addDriver(),
    addDriver,
    addChallenge: (fields = {}) => backend.addChallenge(manager, fields),
  };
}

/** Joins a challenge, with one scored trip if its fields are given. */
export async function enter(driver, challenge, trip?) {
  if (trip) await backend.addScoredTrip(driver, trip);
  await backend.as(driver).put(`/challenges/${challenge.id}/entry`);
}

export async function openChallenges(user) {
  const phone = await aPhoneSignedInAs(user);
  const dialogs = await showApp(phone);
  await openTab('Challenges');
  return { phone, dialogs };
}
