import { holdsUpClaim } from '@fleet/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Pulled } from '../../../ui/Pulled';
import { FormScreen } from '../../../ui/screens/FormScreen';
import { useAction } from '../../../ui/useAction';
import { useFormat } from '../../../ui/useFormat';
import type { RouteProps } from '../../routes';
import { MileageBanners } from '../MileageBanners';
import { useMileage } from '../useMileage';
import { useMileageWords } from '../useMileageWords';
import { claimedDistances, typedClaim, typedClaimSchema, type TypedClaim } from './typedClaim';
import { useSubmitClaim } from './useSubmitClaim';
import { VehicleClaim } from './VehicleClaim';

export function SubmitMileageScreen({ route }: RouteProps<'SubmitMileage'>): ReactNode {
  const { month } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { total } = useMileageWords();
  const [isDone, setIsDone] = useState(false);
  const pulled = useMileage(month);
  const { trips = [], vehicles = [], claim, lostClaim, isRecording } = pulled.copy ?? {};

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedClaimSchema(vehicles, format.unit), undefined, { raw: true }),
    // A sync may bring another vehicle or claim while the form is open.
    values: typedClaim({ vehicles, claim: lostClaim ?? claim }, format.unit),
    resetOptions: { keepDirtyValues: true },
  });
  const typed = useWatch({ control, compute: (values: TypedClaim) => values });
  const lines = claimedDistances(vehicles, typed, format.unit);
  const submitClaim = useSubmitClaim({ month, trips, claim });
  const submit = useAction<[]>(handleSubmit(async () => setIsDone(await submitClaim(lines))));
  const isEmpty =
    !claim && lines.every(({ recordedKm, reason }) => recordedKm === 0 && reason === null);

  return (
    <FormScreen
      title={format.month(month)}
      hasChanges={Object.keys(formState.dirtyFields).length > 0}
      isDone={isDone}
      footer={
        <Button
          label={t('mileage.form.submitTotal', { distance: total(lines) })}
          isDisabled={isEmpty || isRecording || trips.some(holdsUpClaim)}
          isBusy={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <Pulled {...pulled}>{(mileage) => <MileageBanners mileage={mileage} />}</Pulled>
      {vehicles.map((line) => (
        <VehicleClaim key={line.vehicleId} line={line} typed={typed} control={control} />
      ))}
    </FormScreen>
  );
}
