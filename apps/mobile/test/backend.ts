/** This test file's real API, worker and database, with their factories. See environment.cjs. */
export const backend = globalThis.backend;

/** An onboarded driver with a vehicle, so that detection is on. */
export async function aDriverReadyToDrive(fields = {}) {
  const driver = await backend.addDriver(fields);
  await backend.addVehicle(driver);
  return driver;
}

export async function tripsOnServer(driver) {
  return (await backend.as(driver).read('/trips')).trips;
}

export function setCompanyStatus({ companyId }, status) {
  return backend.db.updateTable('companies').set({ status }).where('id', '=', companyId).execute();
}

/** Has retention take the routes of all the driver's trips. */
export async function expireRoutes(driver) {
  const longAgo = { receivedAt: '2020-01-01T00:00:00Z' };
  await backend.db.updateTable('trips').set(longAgo).where('userId', '=', driver.id).execute();
  await backend.db
    .selectNoFrom(({ fn, val }) =>
      fn('graphile_worker.add_job', [val('apply_retention')]).as('job'),
    )
    .execute();
  await backend.finishJobs();
}
