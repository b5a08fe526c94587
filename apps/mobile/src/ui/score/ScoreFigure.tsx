import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { TONES } from '../tones';
import { useFormat } from '../useFormat';
import { scoreBand } from './scoreBand';
import { ScoreGauge } from './ScoreGauge';
import { ScoreShape } from './ScoreShape';
import { useSpokenScore } from './useSpokenScore';

const MIN_WIDTH = 112;

interface Props {
  label: string;
  score: number | null;
  /** Stands in for the word when there is no score, such as "No trips yet". */
  missingWord?: string;
  /** What follows the word, such as a `ScoreTrend`. */
  children?: ReactNode;
}

/** A large score with its scale, gauge and word. Two in a wrapping row stack when text is large. */
export function ScoreFigure({ label, score, missingWord, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const spokenScore = useSpokenScore();
  const { fontScale } = useWindowDimensions();
  const band = scoreBand(score);
  const word = score === null && missingWord ? missingWord : t(`scores.band.${band}`);
  return (
    <Column gap="xs" style={{ flexGrow: 1, flexBasis: MIN_WIDTH * fontScale }}>
      <Column accessible aria-label={spokenScore(label, score)} gap="xs">
        <Column>
          <Text variant="label">{label}</Text>
          <Row gap="xs" align="baseline">
            <Text variant="figure" style={score === null && styles.dash}>
              {format.score(score)}
            </Text>
            <Text variant="detail" color="textSoft">
              {t('scores.scale')}
            </Text>
          </Row>
        </Column>
        <ScoreGauge score={score} />
        <Row gap="xs">
          <ScoreShape band={band} />
          <Text variant="label" color={TONES[band].ink}>
            {word}
          </Text>
        </Row>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  dash: { fontWeight: '200' },
});
