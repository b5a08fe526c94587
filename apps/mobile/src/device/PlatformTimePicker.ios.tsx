import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../ui/layout';
import type { TimePickerProps } from '../ui/screenServices';
import { Sheet } from '../ui/Sheet';
import { SheetButton } from '../ui/sheet/closers';
import { fromPickerTime, toPickerTime } from './pickerDates';

export function PlatformTimePicker({
  title,
  value,
  onPick,
  onDismiss,
}: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(toPickerTime(value));
  return (
    <Sheet title={title} onClose={onDismiss}>
      <Column align="center">
        <DateTimePicker
          mode="time"
          display="spinner"
          value={time}
          onValueChange={(_event, picked) => setTime(picked)}
        />
      </Column>
      <SheetButton label={t('common.done')} onPress={() => onPick(fromPickerTime(time))} />
    </Sheet>
  );
}
