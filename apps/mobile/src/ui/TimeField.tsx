import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { useScreenServices } from './screenServices';
import { useFormat } from './useFormat';

interface Props extends FieldProps {
  /** Minutes after midnight. */
  value: number;
  onChange(value: number): void;
}

export function TimeField({ value, onChange, ...field }: Props): ReactNode {
  const { TimePicker } = useScreenServices();
  const shownTime = useFormat().timeOfDay(value);
  const [isPicking, setIsPicking] = useState(false);

  function pick(picked: number): void {
    setIsPicking(false);
    onChange(picked);
  }

  return (
    <Field {...field}>
      <PickerButton
        field={field}
        shownValue={shownTime}
        icon={Clock}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TimePicker
          title={field.label}
          value={value}
          onPick={pick}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
