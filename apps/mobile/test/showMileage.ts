import { addMonths, localDate, monthOf } from '@fleet/domain';
import { backend } from './backend';
import { openTab, press, showApp } from './showApp';
import { aPhoneSignedInAs } from './TestPhone';

export function monthsAgo(count: number) {
  return addMonths(monthOf(localDate(Date.now(), 'Europe/London')), -count);
}

/** A driver with a van. Unless told otherwise, the trips are in it, on last month's first days. */
export async function showTrips(tripFields, driverFields = {}) {
  const driver = await backend.addDriver({ units: 'km', ...driverFields });
  const van = await backend.addVehicle(driver);
  const trips = await Array.fromAsync(tripFields, (fields, index) =>
    backend.addScoredTrip(driver, {
      startAt: `${monthsAgo(1)}-0${index + 1}T10:00:00Z`,
      vehicleId: van.id,
      ...fields,
    }),
  );
  const phone = await aPhoneSignedInAs(driver);
  const server = backend.as(driver);
  const claims = async () => (await server.read('/me/overview')).mileageClaims;
  return { driver, van, trips, phone, server, claims, dialogs: await showApp(phone) };
}

export async function openMileage(monthsBack = 1) {
  await openTab('Profile');
  await press(/^Business mileage/);
  for (let step = 0; step < monthsBack; step++) await press('Earlier month');
}
