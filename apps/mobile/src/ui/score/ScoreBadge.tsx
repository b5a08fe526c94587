import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout';
import { Text } from '../Text';
import { radius, space, useColors } from '../theme';
import { TONES } from '../tones';
import { useFormat } from '../useFormat';
import { scoreBand } from './scoreBand';
import { ScoreShape } from './ScoreShape';
import { useSpokenScore } from './useSpokenScore';

interface Props {
  /** Spoken, not shown. */
  label: string;
  score: number | null;
}

/** A small score for rows and tables. */
export function ScoreBadge({ label, score }: Props): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const spokenScore = useSpokenScore();
  const band = scoreBand(score);
  const { ink, tint } = TONES[band];
  return (
    <Row
      accessible
      aria-label={spokenScore(label, score)}
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[tint] }]}
    >
      <ScoreShape band={band} />
      <Text variant="label" color={ink} isTabular>
        {format.score(score)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 60,
    minHeight: 24,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
  },
});
