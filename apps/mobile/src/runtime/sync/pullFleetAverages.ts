import type { AccountParts } from '../accountParts';

export async function pullFleetAverages({ db, api }: AccountParts): Promise<void> {
  const averages = await api.getFleetAverages();
  await db.write(() => [db.fleetAverages.prepareSave([{ id: 'fleet', ...averages }])]);
}
