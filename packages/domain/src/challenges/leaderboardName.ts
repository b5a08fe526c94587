import { chosenName } from '../people/chosenName.ts';
import type { Profile } from '../people/profile.ts';

type Entrant = Pick<Profile, 'displayName' | 'alias' | 'leaderboardOptOut'> & {
  driverNumber: number;
};

export function leaderboardName(entrant: Entrant): string {
  return chosenName(entrant) ?? `Driver #${entrant.driverNumber}`;
}
