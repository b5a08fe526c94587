import type { IsoDate } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useFormat } from '../../ui/useFormat';

export function RecapRow({ weekStart }: { weekStart: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        leading={<IconDisc icon={CalendarCheck} size={32} />}
        title={t('progress.recap.title')}
        detail={useFormat().week(weekStart)}
        onPress={() => navigation.navigate('Recap', { weekStart })}
      />
    </ListCard>
  );
}
