import type { TFunction } from 'i18next';
import type { ScoringRules } from '../../replies';
import type { ScoreName } from '../../ui/score/scoreNames';

export function whyNoScore(
  t: TFunction,
  score: ScoreName | 'speeding' | 'unknown',
  rules: ScoringRules,
): string {
  if (score === 'unknown') return t('scores.band.neutral');
  if (score === 'speeding' && rules.speedingRule === 'off') return t('scoringRules.speedingOff');
  if (score === 'distraction' && rules.distractionRule === 'hands_only') {
    return t('scoringRules.handUnknown');
  }
  return t(`tripDetail.notMeasured.${score}`);
}
