import { challengePeriod, challengeStatus, localDate, type IsoDate } from '@fleet/domain';
import type { Challenge, Profile } from '../../replies';
import { useRuntime } from '../../runtime/hooks';
import { useFormat } from '../../ui/useFormat';
import { useProfile } from '../useProfile';

/** Who is looking at the challenges, and when. */
export interface Viewer {
  profile: Profile;
  now: Date;
  /** In the company's zone, as a challenge's dates are. */
  today: IsoDate;
}

export function useViewer(): Viewer {
  const profile = useProfile();
  const nowMs = useRuntime().services.clock.now();
  // Renders again on each new day.
  useFormat();
  return { profile, now: new Date(nowMs), today: localDate(nowMs, profile.company.timeZone) };
}

/** A challenge starts and finishes by its dates, also on a phone that has not synced since. */
export function asSeenBy({ profile, now }: Viewer, challenge: Challenge): Challenge {
  if (challenge.status !== 'upcoming' && challenge.status !== 'active') return challenge;
  const period = challengePeriod(challenge, profile.company.timeZone);
  return { ...challenge, status: challengeStatus({ state: 'published', ...period }, now) };
}
