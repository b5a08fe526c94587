import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSpokenScore } from '../../../ui/score/useSpokenScore';
import { radius, themedStyles } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import { useFigureText } from '../../progress/useFigureText';
import type { WeekScores } from '../weekScores';
import { BAR_OPACITY, BAR_RADIUS, TICK_HEIGHT } from './chartStyle';

interface Props {
  week: WeekScores;
  isPicked: boolean;
  onPress(): void;
}

/** The strip behind a week's points, with its bar. To a screen reader, these strips are the chart. */
export function WeekColumn({ week, isPicked, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const spokenScore = useSpokenScore();
  const figureText = useFigureText();
  const styles = useStyles();
  const { smoothShare = null } = week;
  const scores = t('stats.trend.spokenWeek', {
    dates: format.week(week.weekStart),
    safety: spokenScore(t('scores.safety'), week.safetyScore),
    distraction: spokenScore(t('scores.distraction'), week.distractionScore),
  });
  const smooth = `${t('progress.figure.smoothShare')} ${figureText('smoothShare', smoothShare)}.`;
  return (
    <Pressable
      role="button"
      aria-selected={isPicked}
      aria-label={smoothShare === null ? scores : `${scores} ${smooth}`}
      onPress={onPress}
      style={({ pressed }) => [styles.column, pressed && styles.pressed, isPicked && styles.picked]}
    >
      <View style={styles.scale}>
        <View
          style={[
            styles.bar,
            isPicked && styles.pickedBar,
            { height: `${(smoothShare ?? 0) * 100}%` },
          ]}
        />
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { flex: 1, borderRadius: radius.small },
  pressed: { backgroundColor: colors.fill },
  picked: { backgroundColor: colors.accentTint },
  scale: {
    flex: 1,
    marginVertical: TICK_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  bar: {
    width: '60%',
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.controlLine,
    opacity: BAR_OPACITY,
  },
  pickedBar: { backgroundColor: colors.accent },
}));
