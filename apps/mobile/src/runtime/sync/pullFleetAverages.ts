import { ALL_TEAMS } from '../../data/rows';
import type { AccountParts } from '../accountParts';

export async function pullFleetAverages({ db, api }: AccountParts, teamId?: string): Promise<void> {
  const averages = await api.getFleetAverages(teamId);
  await db.write(() => [db.fleetAverages.prepareSave([{ id: teamId ?? ALL_TEAMS, ...averages }])]);
}
