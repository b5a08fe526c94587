import { mondayOf, type IsoDate } from '@fleet/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useStatusAnnouncement } from '../../ui/announcements';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { useScreenServices } from '../../ui/screenServices';
import { Text } from '../../ui/Text';
import { PRESSED_STYLE, space } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { addWeeks, weeksBetween } from './weeks';

export interface WeekChoice {
  firstWeek: IsoDate;
  lastWeek: IsoDate;
  onPick(weekStart: IsoDate): void;
}

/** Steps a week at a time. Its middle opens the calendar, for a week that is far off. */
export function WeekPicker({
  weekStart,
  firstWeek,
  lastWeek,
  onPick,
}: WeekChoice & { weekStart: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useScreenServices();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function pickDay(date: IsoDate): void {
    setIsCalendarOpen(false);
    onPick(date > lastWeek ? lastWeek : mondayOf(date));
  }

  return (
    <Row gap="xs" style={styles.picker}>
      <IconButton
        icon={ChevronLeft}
        label={t('stats.week.earlier')}
        isDisabled={weekStart <= firstWeek}
        onPress={() => onPick(addWeeks(weekStart, -1))}
      />
      <WeekName weekStart={weekStart} onPress={() => setIsCalendarOpen(true)} />
      <IconButton
        icon={ChevronRight}
        label={t('stats.week.later')}
        isDisabled={weekStart >= lastWeek}
        onPress={() => onPick(addWeeks(weekStart, 1))}
      />
      {isCalendarOpen && (
        <DatePicker
          title={t('stats.week.choose')}
          value={weekStart}
          earliest={firstWeek}
          onPick={pickDay}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </Row>
  );
}

function WeekName({ weekStart, onPress }: { weekStart: IsoDate; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const weeksAgo = weeksBetween(weekStart, mondayOf(format.today));
  const name = weeksAgo > 0 ? t('stats.week.ago', { count: weeksAgo }) : t('stats.week.current');
  const dates = format.week(weekStart);
  const spoken = t('stats.week.spoken', { name, dates });
  useStatusAnnouncement(spoken);
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={onPress}
      style={({ pressed }) => [styles.name, pressed && PRESSED_STYLE]}
    >
      <Text variant="headline" isCentered>
        {name}
      </Text>
      <Text variant="caption" color="accent" isCentered>
        {dates}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: space.xs },
  name: { flex: 1, paddingVertical: space.sm },
});
