import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('dataExport.title')}
      detail={t('dataExport.summary')}
      leading={<IconDisc icon={Download} />}
      onPress={() => navigation.navigate('Export')}
    />
  );
}
