import { overviewSchema, tripSchema } from '@fleet/domain';
import { readOverview } from '../apps/mobile/src/data/overview';
import type { FleetPhone } from './FleetPhone.ts';
import type { Cluster } from './startCluster.ts';

const byId = (first, second) => first.id.localeCompare(second.id);

/** What the server holds for a driver. */
export async function serverView(cluster: Cluster, driver) {
  const { read } = cluster.as(driver);
  const trips = [];
  let page = { cursor: '0', hasMore: true };
  while (page.hasMore) {
    page = await read(`/trips?since=${page.cursor}`);
    trips.push(...page.trips);
  }
  return { trips: trips.sort(byId), overview: overviewSchema.parse(await read('/me/overview')) };
}

/** What a phone holds for its signed-in driver, in the server's terms. */
export function phoneView(phone: FleetPhone) {
  return phone.use(async ({ session: { account } }) => {
    const trips = [];
    for (const row of await account.db.trips.list()) {
      const {
        polyline = '',
        speedChart,
        events = [],
      } = (await account.db.routes.find(row.id)) ?? {};
      const trip = { ...row, routePolyline: polyline, speedChart, events };
      trips.push(tripSchema.parse(trip));
    }
    return { trips: trips.sort(byId), overview: await readOverview(account.db) };
  });
}

/** All that the signed-in driver's phone has not got through to the server. */
export function leftovers(phone: FleetPhone) {
  return phone.use(async ({ session: { account } }) => [
    ...(await phone.device.recorder.readOutbox(phone.driver.id)),
    ...(await account.db.trips.list()).filter((trip) => trip.upload !== 'done'),
    ...(await account.db.edits.list()),
    ...(await account.db.refusedEdits.list()),
  ]);
}

/** A trip without the ids, revisions and choice, which differ from one recording of a drive to the next. */
export function resultOf(trip) {
  const events = trip.events.map((event) => ({ ...event, id: undefined }));
  const unedited = { revision: 0, choice: null, choiceRevision: 0 };
  return { ...trip, ...unedited, events, id: undefined, vehicleId: undefined };
}
