import type { IsoDate } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import type { WeekScores } from '../weekScores';
import { SCORE_TICKS, TICK_HEIGHT } from './chartStyle';
import { Legend } from './Legend';
import { ScoreLines } from './ScoreLines';
import { WeekColumn } from './WeekColumn';

const SCORE_AXIS_WIDTH = 24;
/** Any larger, and the dates run into each other on a narrow phone. */
const MAX_LABEL_SCALE = 1.15;

interface Props {
  weeks: WeekScores[];
  pickedWeek: IsoDate;
  onPick(weekStart: IsoDate): void;
}

/** The axis labels are text and not part of the drawing, so they follow the phone's font. */
export function TrendChart({ weeks, pickedWeek, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const middleOfEachThree = weeks.filter((_week, index) => index % 3 === 1);
  return (
    <Card style={styles.card}>
      <Legend />
      <View style={styles.plot}>
        <View aria-hidden style={styles.scoreAxis}>
          <AxisLabels labels={SCORE_TICKS.map((score) => format.number(score))} />
        </View>
        <View role="list" aria-label={t('stats.trend.list')} style={styles.columns}>
          {weeks.map((week) => (
            <WeekColumn
              key={week.weekStart}
              week={week}
              isPicked={week.weekStart === pickedWeek}
              onPress={() => onPick(week.weekStart)}
            />
          ))}
        </View>
        <View aria-hidden style={styles.lines}>
          <ScoreLines weeks={weeks} />
        </View>
      </View>
      <View aria-hidden style={styles.dateAxis}>
        <AxisLabels labels={middleOfEachThree.map((week) => format.shortDate(week.weekStart))} />
      </View>
    </Card>
  );
}

function AxisLabels({ labels }: { labels: string[] }): ReactNode {
  return labels.map((label) => (
    <View key={label} style={styles.label}>
      <Text variant="caption" color="textSoft" isTabular maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  plot: { flexDirection: 'row', height: SCORE_TICKS.length * TICK_HEIGHT, marginTop: space.xs },
  scoreAxis: { width: SCORE_AXIS_WIDTH, alignItems: 'flex-end', paddingRight: space.xs },
  columns: { flex: 1, flexDirection: 'row' },
  lines: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: SCORE_AXIS_WIDTH,
    pointerEvents: 'none',
  },
  dateAxis: { flexDirection: 'row', marginLeft: SCORE_AXIS_WIDTH },
  label: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
