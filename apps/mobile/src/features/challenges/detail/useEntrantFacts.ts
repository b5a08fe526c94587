import type { LeaderboardRow } from '@fleet/domain';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../replies';
import { isOverLimit } from '../isOverLimit';
import { useCloseFigures } from '../useCloseFigures';

interface Entrant {
  challenge: Challenge;
  row: LeaderboardRow;
  /** The ranked rows just above and below a ranked one. */
  rivals: LeaderboardRow[];
}

/** The lines under a name on the leaderboard, which explain its place. */
export function useEntrantFacts({ challenge, row, rivals }: Entrant): string[] {
  const { t } = useTranslation();
  const figures = useCloseFigures();
  const { metric, minDistanceKm, maxSetAsideShare } = challenge;
  const { score, distanceKm, setAsideShare = 0 } = row;

  function distance(): string {
    if (distanceKm < minDistanceKm) {
      return t('challenges.leaderboard.tooShort', {
        distance: figures.distance(distanceKm, [minDistanceKm]),
        needed: figures.distance(minDistanceKm, [distanceKm]),
      });
    }
    if (score === null) return t('challenges.leaderboard.noTrip');
    const tiedKm = rivals.filter((rival) => rival.score === score).map((tied) => tied.distanceKm);
    return figures.distance(distanceKm, tiedKm);
  }

  function exactScore(): string | null {
    if (score === null || metric === 'smooth') return null;
    const exact = figures.exactScore(score, scoresOf(rivals));
    return exact && t('challenges.leaderboard.exactScore', { score: exact });
  }

  function setAside(): string | null {
    if (setAsideShare === 0) return null;
    const share = figures.percent(setAsideShare, [maxSetAsideShare ?? 1]);
    const verdict = isOverLimit(row, challenge) ? 'overLimit' : 'setAside';
    return t(`challenges.leaderboard.${verdict}`, { share });
  }

  const result = [distance(), exactScore()].filter(Boolean).join(' · ');
  return [result, setAside()].filter((fact) => fact !== null);
}

export function scoresOf(rows: LeaderboardRow[]): number[] {
  return rows.flatMap(({ score }) => score ?? []);
}
