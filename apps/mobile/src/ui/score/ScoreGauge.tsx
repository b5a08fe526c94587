import { BEST_SCORE } from '@fleet/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useColors } from '../theme';
import { scoreBand } from './scoreBand';

/** Ten dashes, one for each point. */
export function ScoreGauge({ score }: { score: number | null }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const band = scoreBand(score);
  const backgroundColor = band === 'neutral' ? undefined : colors[`${band}Mark`];
  return (
    <View style={styles.gauge}>
      {Array.from({ length: BEST_SCORE }, (_dash, index) => {
        const filledShare = Math.min(1, Math.max(0, (score ?? 0) - index));
        return (
          <View key={index} style={styles.dash}>
            <View style={{ width: `${filledShare * 100}%`, backgroundColor }} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  gauge: { flexDirection: 'row', gap: 3 },
  dash: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
}));
