import type { FleetPhone } from './FleetPhone.ts';
import type { Cluster } from './startCluster.ts';
import type { Tally } from './tally.ts';

/** The dump is taken before one round and restored before another, so three are lost. */
export const DUMP_ROUND = 15;
export const RESTORE_ROUND = 18;

/** Stops every process, restores the dump, and starts them again. Nobody tells the phones. */
export async function restoreServer(
  { cluster, tally }: { cluster: Cluster; tally: Tally },
  dump: { restore(): Promise<void> },
  phones: FleetPhone[],
) {
  const processes = [...cluster.apis, ...cluster.workers];
  const signOutCounts = phones.map((phone) => phone.accidentalSignOuts.length);
  const countTrips = async () => (await cluster.database.pool.query('select from trips')).rowCount;

  await Promise.all(processes.map((each) => each.stop()));
  // No request that the network has held back outlasts the outage.
  await Promise.all(phones.map(({ network }) => network.expireToken()));
  const tripsBefore = await countTrips();
  await dump.restore();
  tally['trip lost in a restore'] += tripsBefore - (await countTrips());
  await Promise.all(processes.map((each) => each.start()));

  await Promise.all(phones.map(refreshToken));
  phones.forEach(({ accidentalSignOuts }, index) => {
    // A refresh token from after the dump is unknown, so this one sign-out is no accident.
    if (accidentalSignOuts[signOutCounts[index]] !== 'session_expired') return;
    accidentalSignOuts.pop();
    tally['sign-in lost in a restore'] += 1;
  });
}

async function refreshToken(phone: FleetPhone) {
  const { network } = phone;
  const { faultRate } = network;
  network.faultRate = 0;
  await phone.sync();
  await network.expireToken();
  await phone.sync();
  // Waits for a sign-out that has begun.
  await phone.sync();
  network.faultRate = faultRate;
}
