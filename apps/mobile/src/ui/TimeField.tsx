import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { useScreenServices } from './screenServices';
import { useFormat } from './useFormat';

interface Props extends FieldProps {
  /** Minutes after midnight. */
  value: number;
  onChange(value: number): void;
}

export function TimeField(field: Props): ReactNode {
  const { TimePicker } = useScreenServices();
  const format = useFormat();
  return (
    <PickerField {...field} shownValue={format.timeOfDay(field.value)} icon={Clock}>
      {(picker) => <TimePicker {...picker} />}
    </PickerField>
  );
}
