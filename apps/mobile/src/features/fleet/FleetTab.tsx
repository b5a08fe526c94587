import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime/hooks';
import { ListCard } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { TabScreen } from '../../ui/screens/TabScreen';
import { useFormat } from '../../ui/useFormat';
import { useProfile } from '../useProfile';
import { FleetFigures } from './FleetFigures';

/** The first tab of a manager who does not drive. It may stay open for days. */
export function FleetTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync, pullFleetAverages } = useAccount();
  const { managedTeams, isLimitedToTeams } = useProfile();
  const version = JSON.stringify([useFormat().today, managedTeams, isLimitedToTeams]);
  return (
    <TabScreen refresh={() => Promise.all([sync(), pullFleetAverages()])}>
      <FleetFigures version={version} />
      <ListCard>
        <ListRow
          title={t('fleet.driveToo.title')}
          detail={t('fleet.driveToo.summary')}
          leading={<IconDisc icon={Car} />}
          onPress={() => navigation.navigate('VehicleForm', {})}
        />
      </ListCard>
    </TabScreen>
  );
}
