import { shiftsOf, type Shift, type WorkingHours } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow';
import { useFormat } from '../../ui/useFormat';

export function WorkingHoursRow({ hours }: { hours: WorkingHours | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  function summary({ days, startMinute, endMinute }: Shift): string {
    return t('workingHours.summary', {
      days: days.map((day) => format.weekday(day, 'short')).join(', '),
      times: t('formats.range', {
        from: format.timeOfDay(startMinute),
        to: format.timeOfDay(endMinute),
      }),
    });
  }

  const lines = hours ? shiftsOf(hours).map(summary) : [t('workingHours.notSet')];
  if (hours?.recordsAnyTime) lines.push(t('workingHours.recordsAnyTime'));
  return (
    <ListRow
      title={t('workingHours.title')}
      detail={lines.join('\n')}
      onPress={() => navigation.navigate('WorkingHours')}
    />
  );
}
