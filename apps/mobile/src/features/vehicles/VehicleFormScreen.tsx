import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { observeVehicles } from '../../data/queries';
import type { Vehicle } from '../../replies';
import { useAccount, useRuntime } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { changedFields } from '../../ui/form/changedFields';
import { FormScreen } from '../../ui/screens/FormScreen';
import { LoadingScreen } from '../../ui/screens/LoadingScreen';
import { useAction } from '../../ui/useAction';
import { useLocalQuery } from '../../ui/useLocalQuery';
import type { RouteProps } from '../routes';
import { assignVehicle } from './assignVehicle';
import { DeleteVehicleButton } from './DeleteVehicleButton';
import { typedVehicle, typedVehicleSchema, VehicleFields } from './VehicleFields';

export function VehicleFormScreen({ route: { params } }: RouteProps<'VehicleForm'>): ReactNode {
  const vehicles = useLocalQuery(observeVehicles);
  if (!vehicles) return <LoadingScreen />;
  return (
    <Form saved={vehicles.find(({ id }) => id === params.vehicleId)} forTripId={params.forTripId} />
  );
}

interface Props {
  saved: Vehicle | undefined;
  /** The trip that gets this vehicle. */
  forTripId: string | undefined;
}

function Form({ saved, forTripId }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { recorder } = useRuntime().services;
  const [opened] = useState(saved);
  const [vehicleId] = useState(() => saved?.id ?? recorder.randomUuid());
  const [isDone, setIsDone] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedVehicleSchema),
    defaultValues: typedVehicle(saved),
  });
  const save = useAction<[]>(
    handleSubmit(async (form) => {
      const changes = opened && changedFields(opened, form);
      if (!opened) await account.edit({ type: 'saveVehicle', vehicleId, form });
      if (changes) await account.edit({ type: 'changeVehicle', vehicleId, changes });
      if (forTripId) await assignVehicle(account, forTripId, vehicleId);
      setIsDone(true);
    }),
  );

  return (
    <FormScreen
      title={t(saved ? 'vehicles.form.editTitle' : 'vehicles.form.newTitle')}
      hasChanges={formState.isDirty}
      isDone={isDone}
      footer={<Button label={t('common.save')} isBusy={save.isRunning} onPress={save.run} />}
    >
      <VehicleFields control={control} />
      {saved && <DeleteVehicleButton vehicle={saved} onDeleted={() => setIsDone(true)} />}
    </FormScreen>
  );
}
