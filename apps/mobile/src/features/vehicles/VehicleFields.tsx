import { FUELS, PLATE_LENGTH, VEHICLE_NAME_LENGTH, VEHICLE_TYPES } from '@fleet/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { vehicleFormSchema, type VehicleForm } from '../../replies';
import { blankAsNull } from '../../ui/form/blankAsNull';
import { FormChoice } from '../../ui/form/FormChoice';
import { FormTextField } from '../../ui/form/FormTextField';
import { vehicleIcon } from '../../ui/icons';

const NEW_VEHICLE: VehicleForm = { name: '', type: 'car', fuel: 'petrol', plate: null };

export const typedVehicleSchema = vehicleFormSchema.extend({
  plate: blankAsNull.pipe(vehicleFormSchema.shape.plate),
});
type TypedVehicle = z.input<typeof typedVehicleSchema>;

export function typedVehicle({ name, type, fuel, plate }: VehicleForm = NEW_VEHICLE): TypedVehicle {
  return { name, type, fuel, plate: plate ?? '' };
}

interface Props {
  control: Control<TypedVehicle, unknown, VehicleForm>;
}

export function VehicleFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const types = VEHICLE_TYPES.map((value) => ({
    value,
    label: t(`vehicles.type.${value}`),
    icon: vehicleIcon(value),
  }));
  const fuels = FUELS.map((value) => ({ value, label: t(`vehicles.fuel.${value}`) }));
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('vehicles.form.name')}
        hint={t('vehicles.form.nameHint')}
        limits={VEHICLE_NAME_LENGTH}
      />
      <FormChoice
        control={control}
        name="type"
        label={t('vehicles.form.type')}
        hint={t('vehicles.form.typeHint')}
        options={types}
      />
      <FormChoice control={control} name="fuel" label={t('vehicles.form.fuel')} options={fuels} />
      <FormTextField
        control={control}
        name="plate"
        label={t('vehicles.form.plate')}
        hint={t('vehicles.form.plateHint')}
        limits={PLATE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
