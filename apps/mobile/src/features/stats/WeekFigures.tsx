import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout';
import { ScoreFigure } from '../../ui/score/ScoreFigure';
import { SCORE_NAMES } from '../../ui/score/scoreNames';
import { ScoreTrend } from '../../ui/score/ScoreTrend';
import type { WeekScores } from './weekScores';

export interface WeekFiguresProps {
  week: WeekScores;
  weekBefore: WeekScores | undefined;
  /** Why a score is missing. */
  missingWord?: string;
}

/** A week's two large scores, each with its change since the week before. */
export function WeekFigures({ week, weekBefore, missingWord }: WeekFiguresProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xl" align="flex-start" wraps>
      {SCORE_NAMES.map((name) => (
        <ScoreFigure
          key={name}
          label={t(`scores.${name}`)}
          score={week[`${name}Score`]}
          missingWord={missingWord}
        >
          <ScoreTrend
            score={week[`${name}Score`]}
            weekBefore={weekBefore?.[`${name}Score`] ?? null}
          />
        </ScoreFigure>
      ))}
    </Row>
  );
}
