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
import { DeleteVehicleButton } from './DeleteVehicleButton';
import { typedVehicle, typedVehicleSchema, VehicleFields } from './VehicleFields';

export function VehicleFormScreen({ route }: RouteProps<'VehicleForm'>): ReactNode {
  const vehicles = useLocalQuery(observeVehicles);
  if (!vehicles) return <LoadingScreen />;
  return <Form saved={vehicles.find(({ id }) => id === route.params.vehicleId)} />;
}

function Form({ saved }: { saved: Vehicle | undefined }): ReactNode {
  const { t } = useTranslation();
  const { edit } = useAccount();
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
      if (!opened) await edit({ type: 'saveVehicle', vehicleId, form });
      if (changes) await edit({ type: 'changeVehicle', vehicleId, changes });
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
