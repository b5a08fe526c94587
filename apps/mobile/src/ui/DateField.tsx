import type { IsoDate } from '@fleet/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { useScreenServices } from './screenServices';
import { useFormat } from './useFormat';

interface Props extends FieldProps {
  value: IsoDate;
  earliest?: IsoDate;
  onChange(date: IsoDate): void;
}

export function DateField({ earliest, ...field }: Props): ReactNode {
  const { DatePicker } = useScreenServices();
  const format = useFormat();
  return (
    <PickerField {...field} shownValue={format.date(field.value)} icon={Calendar}>
      {(picker) => <DatePicker {...picker} earliest={earliest} />}
    </PickerField>
  );
}
