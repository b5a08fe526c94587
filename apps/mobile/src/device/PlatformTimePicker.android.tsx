import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { TimePickerProps } from '../ui/screenServices';
import { fromPickerTime, toPickerTime } from './pickerDates';

export function PlatformTimePicker({ value, onPick, onDismiss }: TimePickerProps): ReactNode {
  const openClock = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerTime(value),
      is24Hour: uses24HourClock(),
      onValueChange: (_event, picked) => onPick(fromPickerTime(picked)),
      onDismiss,
    }),
  );
  useEffect(() => {
    openClock();
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);
  return null;
}
