import { challengePeriod, challengeStatus, localDate, type IsoDate } from '@fleet/domain';
import { observeChallenges } from '../../data/queries';
import type { Challenge } from '../../replies';
import { useRuntime } from '../../runtime/hooks';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { useProfile } from '../useProfile';

/** A challenge starts and finishes by its dates, also on a phone that has not synced since. */
export function useChallenges(): Challenge[] | undefined {
  const { now, timeZone } = useCompanyTime();
  return useLocalQuery(observeChallenges)?.map((challenge) => {
    if (challenge.status !== 'upcoming' && challenge.status !== 'active') return challenge;
    const period = challengePeriod(challenge, timeZone);
    return { ...challenge, status: challengeStatus({ state: 'published', ...period }, now) };
  });
}

/** A challenge's dates are in the company's zone. */
export function useCompanyTime(): { now: Date; today: IsoDate; timeZone: string } {
  const { timeZone } = useProfile().company;
  const nowMs = useRuntime().services.clock.now();
  // Renders again on each new day.
  useFormat();
  return { now: new Date(nowMs), today: localDate(nowMs, timeZone), timeZone };
}
