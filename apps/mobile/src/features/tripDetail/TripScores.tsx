import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripRow } from '../../data/rows';
import type { ScoringRules } from '../../replies';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { ScoreFigure } from '../../ui/score/ScoreFigure';
import { SCORE_NAMES } from '../../ui/score/scoreNames';
import { Text } from '../../ui/Text';
import { whyNoScore } from './whyNoScore';

export function TripScores({ trip, rules }: { trip: TripRow; rules: ScoringRules }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="xl" align="flex-start" wraps>
        {SCORE_NAMES.map((name) => {
          const score = trip[`${name}Score`];
          return (
            <ScoreFigure key={name} label={t(`scores.${name}`)} score={score}>
              {score === null && (
                <Text variant="caption" color="textSoft">
                  {whyNoScore(t, name, rules)}
                </Text>
              )}
            </ScoreFigure>
          );
        })}
      </Row>
      <Text variant="caption" color="textSoft">
        {t('scores.higherIsBetter')}
      </Text>
    </Card>
  );
}
