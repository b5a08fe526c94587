import { CORRECTION_REASON_LENGTH } from '@fleet/domain';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ListCard } from '../../../ui/Card';
import { ChoiceChips } from '../../../ui/ChoiceChips';
import { FactRow } from '../../../ui/FactRow';
import { FormTextField } from '../../../ui/form/FormTextField';
import { useFormat } from '../../../ui/useFormat';
import type { VehicleMileage } from '../useMileage';
import { useMileageWords } from '../useMileageWords';
import {
  correctionOf,
  DIRECTIONS,
  fieldOf,
  largestCorrection,
  type TypedClaim,
} from './typedClaim';

interface Props {
  line: VehicleMileage;
  typed: TypedClaim;
  control: Control<TypedClaim>;
}

/** One vehicle's recorded distance, with the fields that correct it. */
export function VehicleClaim({ line, typed, control }: Props): ReactNode {
  const { t } = useTranslation();
  const { unit } = useFormat();
  const words = useMileageWords();
  const field = fieldOf(line);
  const { direction } = correctionOf(line, typed);
  const directions = DIRECTIONS.map((value) => ({
    value,
    label: t(`mileage.form.directions.${value}`),
  }));
  return (
    <ListCard>
      <FactRow
        title={words.vehicleName(line)}
        detail={t('mileage.form.recorded')}
        value={words.total([line])}
      />
      <Card>
        <Controller
          control={control}
          name={`${field}.direction`}
          render={({ field: { onChange } }) => (
            <ChoiceChips
              label={t('mileage.form.correction')}
              options={directions}
              value={direction}
              onChange={onChange}
            />
          )}
        />
        {direction !== 'none' && (
          <>
            <FormTextField
              control={control}
              name={`${field}.distance`}
              label={t(`mileage.form.distance.${unit}`)}
              limits={{ max: largestCorrection(line, direction, unit) }}
              inputMode="decimal"
            />
            <FormTextField
              control={control}
              name={`${field}.reason`}
              label={t('mileage.form.reason')}
              hint={t('mileage.form.reasonHint')}
              limits={CORRECTION_REASON_LENGTH}
            />
          </>
        )}
      </Card>
    </ListCard>
  );
}
