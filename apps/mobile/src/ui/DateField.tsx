import type { IsoDate } from '@fleet/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { useScreenServices } from './screenServices';
import { useFormat } from './useFormat';

interface Props extends FieldProps {
  value: IsoDate;
  earliest?: IsoDate;
  onChange(date: IsoDate): void;
}

export function DateField({ value, earliest, onChange, ...field }: Props): ReactNode {
  const { DatePicker } = useScreenServices();
  const shownDate = useFormat().date(value);
  const [isPicking, setIsPicking] = useState(false);

  function pick(date: IsoDate): void {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <Field {...field}>
      <PickerButton
        field={field}
        shownValue={shownDate}
        icon={Calendar}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          title={field.label}
          value={value}
          earliest={earliest}
          onPick={pick}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
