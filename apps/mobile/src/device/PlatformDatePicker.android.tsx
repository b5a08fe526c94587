import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { DatePickerProps } from '../ui/screenServices';
import { fromPickerDate, toPickerDate } from './pickerDates';

/** Opened once: the library's own component would reset the dialog each time that the form renders. */
export function PlatformDatePicker({
  value,
  earliest,
  onPick,
  onDismiss,
}: DatePickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(value),
      minimumDate: earliest ? toPickerDate(earliest) : undefined,
      onValueChange: (_event, picked) => onPick(fromPickerDate(picked)),
      onDismiss,
    }),
  );
  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}
