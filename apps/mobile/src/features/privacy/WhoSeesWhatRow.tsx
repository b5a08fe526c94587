import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

export function WhoSeesWhatRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('privacy.whoSeesWhat')}
      detail={t('privacy.summary')}
      leading={<IconDisc icon={Eye} />}
      onPress={() => navigation.navigate('WhoSeesWhat')}
    />
  );
}
