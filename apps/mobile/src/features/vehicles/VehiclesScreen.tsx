import { MAX_VEHICLES } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../../replies';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { vehicleIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/screens/LoadingScreen';
import { StackScreen } from '../../ui/screens/StackScreen';
import { EmptyState } from '../../ui/states';
import { useKeptVehicles } from './useKeptVehicles';
import { VehicleCard } from './VehicleCard';

export function VehiclesScreen(): ReactNode {
  const vehicles = useKeptVehicles();
  return vehicles ? <Vehicles vehicles={vehicles} /> : <LoadingScreen />;
}

function Vehicles({ vehicles }: { vehicles: Vehicle[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [beganWithNone] = useState(vehicles.length === 0);
  const hasFinishedSetUp = beganWithNone && vehicles.length > 0;
  const isAtLimit = vehicles.length >= MAX_VEHICLES;

  const footer = (
    <>
      <Button
        label={t('vehicles.add')}
        icon={Plus}
        variant={hasFinishedSetUp ? 'secondary' : 'primary'}
        isDisabled={isAtLimit}
        onPress={() => navigation.navigate('VehicleForm', {})}
      />
      {hasFinishedSetUp && <Button label={t('common.done')} onPress={navigation.goBack} />}
    </>
  );

  return (
    <StackScreen title={t('vehicles.title')} footer={footer}>
      {isAtLimit && <Banner icon={Info} message={t('vehicles.atLimit', { max: MAX_VEHICLES })} />}
      {vehicles.length === 0 ? (
        <EmptyState icon={vehicleIcon('van')} {...t('vehicles.empty', { returnObjects: true })} />
      ) : (
        <Column gap="md">
          {vehicles.map((vehicle) => (
            <VehicleCard key={vehicle.id} vehicle={vehicle} />
          ))}
        </Column>
      )}
    </StackScreen>
  );
}
