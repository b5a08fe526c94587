import type { AccountParts } from '../runtime/accountParts';

export async function pullFleetAverages({ db, api }: AccountParts): Promise<void> {
  const averages = await api.getFleetAverages();
  await db.write(() => [db.fleetAverages.prepareSave([{ id: 'fleet', ...averages }])]);
}
