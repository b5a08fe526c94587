import { useState, type ReactNode } from 'react';
import type { DatePickerProps } from '../../src/ui/screenServices';
import { Sheet } from '../../src/ui/Sheet';
import { SheetButton } from '../../src/ui/sheet/closers';

export function BrowserDatePicker({
  title,
  value,
  earliest,
  onPick,
  onDismiss,
}: DatePickerProps): ReactNode {
  const [date, setDate] = useState(value);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        type="date"
        aria-label={title}
        value={date}
        min={earliest}
        max="2199-12-31"
        onChange={(event) => setDate(event.target.value)}
      />
      <SheetButton label="Done" isDisabled={date === ''} onPress={() => onPick(date)} />
    </Sheet>
  );
}
