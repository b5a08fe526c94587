import { MINUTE_MS } from '@fleet/domain';
import { useState, type ReactNode } from 'react';
import type { TimePickerProps } from '../../src/ui/screenServices';
import { Sheet } from '../../src/ui/Sheet';
import { SheetButton } from '../../src/ui/sheet/closers';

export function BrowserTimePicker({ title, value, onPick, onDismiss }: TimePickerProps): ReactNode {
  const [minutes, setMinutes] = useState(value);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        type="time"
        aria-label={title}
        defaultValue={new Date(value * MINUTE_MS).toISOString().slice(11, 16)}
        onChange={(event) => setMinutes(event.target.valueAsNumber / MINUTE_MS)}
      />
      <SheetButton
        label="Done"
        isDisabled={Number.isNaN(minutes)}
        onPress={() => onPick(minutes)}
      />
    </Sheet>
  );
}
