import { useState, type ReactNode } from 'react';
import { Button } from '../../src/ui/Button';
import type { DatePickerProps } from '../../src/ui/screenServices';
import { Sheet } from '../../src/ui/Sheet';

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
      <Button label="Done" isDisabled={date === ''} onPress={() => onPick(date)} />
    </Sheet>
  );
}
