import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { ScoreFigure } from '../../ui/score/ScoreFigure';
import { ScoreTrend } from '../../ui/score/ScoreTrend';
import { SCORE_NAMES } from '../../ui/score/scoreNames';
import { space } from '../../ui/theme';
import { WeekPicker, type WeekChoice } from './WeekPicker';
import type { WeekScores } from './weekScores';

interface Props extends WeekChoice {
  week: WeekScores;
  weekBefore: WeekScores | undefined;
  /** Why a score is missing. */
  missingWord?: string;
}

/** The week picker, over the two scores of the week that it shows. */
export function WeekCard({ week, weekBefore, missingWord, ...choice }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard testID="picked-week">
      <WeekPicker weekStart={week.weekStart} {...choice} />
      <Row gap="xl" align="flex-start" wraps style={styles.scores}>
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
    </ListCard>
  );
}

const styles = StyleSheet.create({
  scores: { padding: space.lg },
});
