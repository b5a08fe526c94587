import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripRow } from '../../data/rows';
import { useAccount } from '../../runtime/hooks';
import { Icon } from '../../ui/Icon';
import { vehicleIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { RadioList } from '../../ui/RadioList';
import { Sheet } from '../../ui/Sheet';
import { useAction } from '../../ui/useAction';
import { useKeptVehicles } from '../vehicles/useKeptVehicles';

export function TripVehicleRow({ trip }: { trip: TripRow }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const vehicles = useKeptVehicles();
  const [isChoosing, setIsChoosing] = useState(false);
  const assign = useAction(async (vehicleId: string) => {
    await account.edit({ type: 'assignVehicle', tripId: trip.id, vehicleId });
    setIsChoosing(false);
  });
  if (!vehicles) return null;

  const vehicle = vehicles.find(({ id }) => id === trip.vehicleId);
  const missingName = t(trip.vehicleId ? 'tripDetail.vehicle.deleted' : 'tripDetail.vehicle.none');
  const options = vehicles.map(({ id, name, plate, type }) => ({
    value: id,
    label: name,
    detail: plate ?? undefined,
    icon: vehicleIcon(type),
  }));
  return (
    <>
      <ListRow
        leading={<Icon icon={vehicleIcon(vehicle?.type)} color="accent" />}
        title={vehicle?.name ?? missingName}
        detail={t('tripDetail.vehicle.change')}
        onPress={() =>
          vehicles.length > 0 ? setIsChoosing(true) : navigation.navigate('VehicleForm', {})
        }
      />
      {isChoosing && (
        <Sheet title={t('tripDetail.vehicle.choose')} onClose={() => setIsChoosing(false)}>
          <RadioList options={options} value={trip.vehicleId} onChange={assign.run} />
        </Sheet>
      )}
    </>
  );
}
