import type { Profile } from '../people/profile.ts';

type Entrant = Pick<Profile, 'displayName' | 'alias' | 'leaderboardOptOut'> & {
  driverNumber: number;
};

export function leaderboardName(entrant: Entrant): string {
  if (!entrant.leaderboardOptOut) return entrant.displayName;
  return entrant.alias ?? `Driver #${entrant.driverNumber}`;
}
