import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';
import { scoreBand } from './scoreBand';

/** A score as a screen reader says it: "Safety 8.4 out of 10, Good". */
export function useSpokenScore(): (label: string, score: number | null) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (label, score) =>
    score === null
      ? t('scores.spokenMissing', { label })
      : t('scores.spoken', {
          label,
          score: format.score(score),
          word: t(`scores.band.${scoreBand(score)}`),
        });
}
