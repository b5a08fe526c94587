import { MOST_LISTED_DISPUTES } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeDisputes } from '../../data/queries';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useLocalQuery } from '../../ui/useLocalQuery';

/** A manager's way to the Disputes screen. */
export function DisputesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = useLocalQuery(observeDisputes)?.length ?? 0;
  const waiting = total < MOST_LISTED_DISPUTES ? 'waiting' : 'manyWaiting';
  return (
    <ListRow
      leading={<IconDisc icon={Scale} />}
      title={t('disputes.list.title')}
      detail={
        total === 0 ? t('disputes.list.noneWaiting') : t(`disputes.list.${waiting}`, { total })
      }
      onPress={() => navigation.navigate('Disputes')}
    />
  );
}
