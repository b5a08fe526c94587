import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useSpokenScore } from '../../../ui/score/useSpokenScore';
import { radius, themedStyles } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import { sundayOf } from '../weeks';
import type { WeekScores } from '../weekScores';

interface Props {
  week: WeekScores;
  isPicked: boolean;
  onPress(): void;
}

/** The strip behind a week's points. To a screen reader, these strips are the chart. */
export function WeekColumn({ week, isPicked, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const spokenScore = useSpokenScore();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-selected={isPicked}
      aria-label={t('stats.trend.spokenWeek', {
        dates: format.dateRange(week.weekStart, sundayOf(week.weekStart)),
        safety: spokenScore(t('scores.safety'), week.safetyScore),
        distraction: spokenScore(t('scores.distraction'), week.distractionScore),
      })}
      onPress={onPress}
      style={({ pressed }) => [styles.column, pressed && styles.pressed, isPicked && styles.picked]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  column: { flex: 1, borderRadius: radius.small },
  pressed: { backgroundColor: colors.fill },
  picked: { backgroundColor: colors.accentTint },
}));
