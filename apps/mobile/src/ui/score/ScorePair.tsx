import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout';
import { Text } from '../Text';
import { space } from '../theme';
import { ScoreBadge } from './ScoreBadge';
import { SCORE_NAMES } from './scoreNames';

interface Props {
  scores: { safetyScore: number | null; distractionScore: number | null };
  names: 'beside' | 'below';
}

/** Both scores as small badges, each with its name. */
export function ScorePair({ scores, names }: Props): ReactNode {
  const { t } = useTranslation();
  const isBeside = names === 'beside';
  return (
    <Row gap="sm" wraps style={styles.pair}>
      {SCORE_NAMES.map((name) => (
        <View key={name} style={[styles.score, styles[names]]}>
          <Text aria-hidden variant={isBeside ? 'caption' : 'tab'} color="textSoft">
            {t(`scores.${name}`)}
          </Text>
          <ScoreBadge label={t(`scores.${name}`)} score={scores[`${name}Score`]} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { maxWidth: '100%', rowGap: space.xs },
  score: { alignItems: 'center', gap: space.xs },
  beside: { flexDirection: 'row' },
  below: { flexDirection: 'column-reverse' },
});
