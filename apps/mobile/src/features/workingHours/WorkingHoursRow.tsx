import type { WorkingHours } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow';
import { useFormat } from '../../ui/useFormat';

export function WorkingHoursRow({ hours }: { hours: WorkingHours | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  function summary({ days, startMinute, endMinute }: WorkingHours): string {
    return t('workingHours.summary', {
      days: days.map((day) => format.weekday(day, 'short')).join(', '),
      times: t('formats.range', {
        from: format.timeOfDay(startMinute),
        to: format.timeOfDay(endMinute),
      }),
    });
  }

  return (
    <ListRow
      title={t('workingHours.title')}
      detail={hours ? summary(hours) : t('workingHours.notSet')}
      onPress={() => navigation.navigate('WorkingHours')}
    />
  );
}
