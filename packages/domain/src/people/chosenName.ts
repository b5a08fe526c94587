import { visibleText } from '../text/visibleText.ts';
import type { Profile } from './profile.ts';

/** What a driver lets leaderboards call them. Null if they opted out and have no alias. */
export function chosenName(
  profile: Pick<Profile, 'displayName' | 'alias' | 'leaderboardOptOut'>,
): string | null {
  return profile.leaderboardOptOut ? profile.alias : profile.displayName;
}

/** The same for names that differ only in case, spacing, invisible characters or style of letter. */
export function nameKey(name: string): string {
  // Through both cases, so that ẞ, ß and SS meet.
  return visibleText(name.normalize('NFKD')).toLowerCase().toUpperCase().normalize();
}
