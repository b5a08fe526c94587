import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Line, Rect, Svg } from 'react-native-svg';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SCORE_NAMES, type ScoreName } from '../../../ui/score/scoreNames';
import { space, useColors } from '../../../ui/theme';
import { BAR_OPACITY, BAR_RADIUS, LINE_WIDTH, SERIES } from './chartStyle';

export function Legend(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row aria-hidden gap="md" wraps style={styles.legend}>
      {SCORE_NAMES.map((name) => (
        <Row key={name}>
          <LineSample name={name} />
          <Text variant="captionStrong">{t(`scores.${name}`)}</Text>
        </Row>
      ))}
      <Row style={styles.longItem}>
        <Svg width={10} height={14}>
          <Rect
            width={10}
            height={14}
            rx={BAR_RADIUS}
            fill={colors.controlLine}
            opacity={BAR_OPACITY}
          />
        </Svg>
        <Text variant="captionStrong">{t('stats.trend.bars')}</Text>
      </Row>
    </Row>
  );
}

function LineSample({ name }: { name: ScoreName }): ReactNode {
  const { color, dashes, marker, markerRadius } = SERIES[name];
  const ink = useColors()[color];
  return (
    <Svg width={28} height={12} viewBox="-14 -6 28 12">
      <Line x1={-14} x2={14} stroke={ink} strokeWidth={LINE_WIDTH} strokeDasharray={dashes} />
      <Rect
        x={-markerRadius}
        y={-markerRadius}
        width={2 * markerRadius}
        height={2 * markerRadius}
        rx={marker === 'circle' ? markerRadius : 0}
        fill={ink}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: space.xs },
  longItem: { maxWidth: '100%' },
});
