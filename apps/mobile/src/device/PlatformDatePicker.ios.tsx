import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../ui/layout';
import type { DatePickerProps } from '../ui/screenServices';
import { Sheet } from '../ui/Sheet';
import { SheetButton } from '../ui/sheet/closers';
import { useColors } from '../ui/theme';
import { fromPickerDate, toPickerDate } from './pickerDates';

export function PlatformDatePicker({
  title,
  value,
  earliest,
  onPick,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // The calendar moves a date that is too early to the earliest one, and does not report it.
  const [date, setDate] = useState(earliest && value < earliest ? earliest : value);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <Column align="center">
        <DateTimePicker
          mode="date"
          display="inline"
          accentColor={colors.accent}
          value={toPickerDate(date)}
          minimumDate={earliest ? toPickerDate(earliest) : undefined}
          onValueChange={(_event, picked) => setDate(fromPickerDate(picked))}
        />
      </Column>
      <SheetButton label={t('common.done')} onPress={() => onPick(date)} />
    </Sheet>
  );
}
