import type { Samples } from '@fleet/domain';
import type { Random } from '@fleet/drives';
import { dumpDatabase } from '../apps/api/test/dumpDatabase.ts';
import { branch } from './chance.ts';
import { driveUnderFaults } from './driveUnderFaults.ts';
import { FleetPhone } from './FleetPhone.ts';
import { planTrips, TRIPS_PER_PHONE } from './planTrips.ts';
import { DUMP_ROUND, RESTORE_ROUND, restoreServer } from './restoreServer.ts';
import { untilScored } from './scoringQueue.ts';
import type { Cluster } from './startCluster.ts';
import { faultOfRound, strikeServer } from './strikeServer.ts';
import type { Tally } from './tally.ts';
import { leftovers, phoneView, resultOf } from './views.ts';

/** An even number, so that neighbours in a ring never share a set of drives. */
const PHONES = 24;
const FAULT_RATE = 0.2;
export const DRIVES = 2 * TRIPS_PER_PHONE;

export interface Run {
  cluster: Cluster;
  random: Random;
  tally: Tally;
}

/** What each drive comes to when nothing goes wrong. */
export async function runCalmly(run: Run, drives: Samples[]) {
  const { cluster } = run;
  const driver = await cluster.addDriver();
  using phone = new FleetPhone({ ...run, random: branch(run.random) });
  await phone.handTo(driver);
  const tripIds = await Array.fromAsync(drives, (samples) => phone.drive(samples));
  await phone.syncUntilItWorks();
  await untilScored(cluster.database);
  const trips = await Array.fromAsync(tripIds, (id) => cluster.as(driver).read(`/trips/${id}`));
  return new Map(drives.map((samples, index) => [samples, resultOf(trips[index])]));
}

/** Gives the trips that were made, and what each phone holds once the faults are over. */
export async function runUnderFaults(run: Run, drives: Samples[]) {
  using phones = new DisposableStack();
  const drivers = await Array.fromAsync({ length: PHONES }, run.cluster.addDriver);
  // Each phone has two drivers, and each driver two phones.
  const fleet = drivers.map((driver, index) => {
    const sharers = [driver, drivers[(index + 1) % PHONES]];
    const ownDrives = drives.filter((_, number) => number % 2 === index % 2);
    return {
      phone: phones.use(new FleetPhone({ ...run, random: branch(run.random) })),
      random: branch(run.random),
      sharers,
      plan: planTrips(run.random, sharers, ownDrives),
    };
  });

  const trips = await driveInRounds(run, fleet);
  // An account that has lain idle since the restore notices it at one sync, and sends at the next.
  await visitAccounts(fleet, (phone) => phone.syncUntilItWorks());
  await untilScored(run.cluster.database);
  const accounts = await visitAccounts(fleet, async (phone) => ({
    driver: phone.driver,
    view: await phoneView(phone),
    leftovers: await leftovers(phone),
  }));
  const accidentalSignOuts = fleet.flatMap(({ phone }) => phone.accidentalSignOuts);
  return { drivers, trips, accounts, accidentalSignOuts };
}

/** In a round every phone makes one trip, and the server is struck once. */
async function driveInRounds(run: Run, fleet) {
  const trips = [];
  const phones = fleet.map(({ phone }) => phone);
  let dump;
  for (const { phone } of fleet) phone.network.faultRate = FAULT_RATE;
  for (let round = 0; round < TRIPS_PER_PHONE; round++) {
    if (round === DUMP_ROUND) dump = await dumpDatabase(run.cluster.database.url);
    if (round === RESTORE_ROUND) await restoreServer(run, dump, phones);
    const driveOne = async ({ phone, random, plan }) => {
      const id = await driveUnderFaults({ phone, random, tally: run.tally }, plan[round]);
      trips.push({ id, ...plan[round] });
    };
    await strikeServer(run, faultOfRound(round), () => Promise.all(fleet.map(driveOne)));
  }
  for (const { phone } of fleet) phone.network.faultRate = 0;
  return trips;
}

/** Each driver signs in on each of their phones, and lets it sync. */
async function visitAccounts(fleet, look: (phone: FleetPhone) => unknown) {
  const visits = fleet.map(({ phone, sharers }) =>
    Array.fromAsync(sharers, async (driver) => {
      await phone.handTo(driver);
      await phone.syncUntilItWorks();
      return look(phone);
    }),
  );
  return (await Promise.all(visits)).flat();
}
