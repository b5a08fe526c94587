import { KM_PER_UNIT } from '@fleet/domain';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../replies';
import { useFormat } from '../../ui/useFormat';
import { isOverLimit } from './isOverLimit';
import { useCloseFigures } from './useCloseFigures';

export interface Standing {
  sentence: string;
  /** How much of the minimum distance is driven, while there is still time to drive the rest. */
  qualifyingShare?: number;
}

/** How the driver is doing in a challenge. Null if they are not in it, or it was cancelled. */
export function useStanding(challenge: Challenge): Standing | null {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = useCloseFigures();
  const { entry, status, minDistanceKm } = challenge;

  if (!entry || status === 'cancelled') return null;
  if (status === 'upcoming') {
    return {
      sentence: t('challenges.standing.waiting', { date: format.shortDate(challenge.startDate) }),
    };
  }
  if (entry.rank !== null) {
    const sentence = t(`challenges.standing.${challenge.resultsFinal ? 'placed' : 'ranked'}`, {
      place: t('challenges.standing.place', { count: entry.rank, ordinal: true }),
      participants: format.number(challenge.participants),
    });
    return { sentence };
  }
  if (entry.isPrivate) return { sentence: t('challenges.standing.private') };
  if (isOverLimit(entry, challenge)) {
    const [share, limit] = [entry.setAsideShare ?? 0, challenge.maxSetAsideShare ?? 1];
    const shares = { share: figures.percent(share, [limit]), limit: format.percent(limit) };
    return { sentence: t('challenges.standing.overLimit', shares) };
  }
  if (status === 'finished') return { sentence: t('challenges.standing.missed') };
  if (minDistanceKm === 0) return { sentence: t('challenges.standing.needsTrip') };

  // Rounded down, so that 99.97 km never reads as all of 100.
  const driven = Math.floor(entry.distanceKm / KM_PER_UNIT[format.unit]);
  return {
    sentence: t('challenges.standing.qualifying', {
      driven: format.number(driven),
      needed: figures.distance(minDistanceKm, [driven * KM_PER_UNIT[format.unit]]),
    }),
    qualifyingShare: entry.distanceKm / minDistanceKm,
  };
}
