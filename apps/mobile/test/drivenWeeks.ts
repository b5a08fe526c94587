import { addDays, EVENT_TYPES } from '@fleet/domain';
import { randomUUID } from 'node:crypto';
import { aDriverReadyToDrive, backend } from './backend';
import { detailsWith, SPEEDING } from './scoredTrips';
import { showApp } from './showApp';
import { aPhoneSignedInAs } from './TestPhone';

/** Of the week in which every test file begins. */
const MONDAY = '2027-01-04';

export function aBrake(fields = {}) {
  return {
    ...SPEEDING,
    id: randomUUID(),
    type: 'harsh_brake',
    limitKmh: null,
    peakG: 0.45,
    ...fields,
  };
}

/** Twenty kilometres with everything measured, on the Monday so many weeks ago. */
export function aTripOfWeek(weeksAgo, { phoneUseMin = 0, ...fields } = {}) {
  const subScores = Object.fromEntries(EVENT_TYPES.map((type) => [type, 10]));
  return {
    startAt: `${addDays(MONDAY, -7 * weeksAgo)}T09:00:00.000Z`,
    details: { ...detailsWith({ weightedEventsPer100Km: 0 }), subScores, phoneUseMin },
    ...fields,
  };
}

export function several(count, make) {
  return Array.from({ length: count }, (_item, index) => make(index));
}

export async function showAppAfter(tripFields, driverFields = {}) {
  const driver = await aDriverReadyToDrive(driverFields);
  const trips = [];
  for (const fields of tripFields) trips.push(await backend.addScoredTrip(driver, fields));
  const phone = await aPhoneSignedInAs(driver);
  await showApp(phone);
  return { driver, phone, trips };
}
