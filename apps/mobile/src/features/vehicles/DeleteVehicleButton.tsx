import { defaultVehicle } from '@fleet/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '../../replies';
import { useAccount } from '../../runtime/hooks';
import { ConfirmedButton } from '../../ui/ConfirmedButton';
import { useKeptVehicles } from './useKeptVehicles';

interface Props {
  vehicle: Vehicle;
  onDeleted(): void;
}

export function DeleteVehicleButton({ vehicle, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const { edit } = useAccount();
  const others = useKeptVehicles()?.filter(({ id }) => id !== vehicle.id);
  if (!others) return null;

  const nextDefault = defaultVehicle(others);
  const consequences: string[] = [t('vehicles.deletion.trips')];
  if (!nextDefault) consequences.push(t('vehicles.deletion.last'));
  if (nextDefault && vehicle.isDefault) {
    consequences.push(t('vehicles.deletion.nextDefault', { name: nextDefault.name }));
  }

  return (
    <ConfirmedButton
      label={t('vehicles.deletion.button')}
      icon={Trash}
      question={{
        title: t('vehicles.deletion.title', { name: vehicle.name }),
        message: consequences.join(' '),
        confirmLabel: t('common.delete'),
      }}
      onConfirm={() => edit({ type: 'deleteVehicle', vehicleId: vehicle.id }).then(onDeleted)}
    />
  );
}
