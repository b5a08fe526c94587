import { MAX_VEHICLES } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripRow } from '../../data/rows';
import { useAccount } from '../../runtime/hooks';
import { Icon } from '../../ui/Icon';
import { vehicleIcon } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { SheetButton, SheetChoice } from '../../ui/sheet/closers';
import { useAction } from '../../ui/useAction';
import { assignVehicle } from '../vehicles/assignVehicle';
import { useKeptVehicles } from '../vehicles/useKeptVehicles';

export function TripVehicleRow({ trip }: { trip: TripRow }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const vehicles = useKeptVehicles();
  const [isChoosing, setIsChoosing] = useState(false);
  const assign = useAction((vehicleId: string) => assignVehicle(account, trip.id, vehicleId));
  const addVehicle = (): void => navigation.navigate('VehicleForm', { forTripId: trip.id });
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
        onPress={() => (vehicles.length > 0 ? setIsChoosing(true) : addVehicle())}
      />
      {isChoosing && (
        <Sheet title={t('tripDetail.vehicle.choose')} onClose={() => setIsChoosing(false)}>
          <SheetChoice options={options} value={trip.vehicleId} onChange={assign.run} />
          {vehicles.length < MAX_VEHICLES && (
            <SheetButton
              variant="secondary"
              icon={Plus}
              label={t('vehicles.add')}
              onPress={addVehicle}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
