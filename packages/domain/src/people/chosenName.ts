import type { Profile } from './profile.ts';

/** What a driver lets leaderboards call them. Null if they opted out and have no alias. */
export function chosenName(
  profile: Pick<Profile, 'displayName' | 'alias' | 'leaderboardOptOut'>,
): string | null {
  return profile.leaderboardOptOut ? profile.alias : profile.displayName;
}
