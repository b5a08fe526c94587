import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

export function FleetRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('fleet.title')}
      detail={t('fleet.summary')}
      leading={<IconDisc icon={Users} />}
      onPress={() => navigation.navigate('Fleet')}
    />
  );
}
