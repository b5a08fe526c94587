import { WEEKDAYS } from '@fleet/domain';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/ChoiceChips';
import { Field, type FieldProps } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { useFormat } from '../../ui/useFormat';

interface Props extends FieldProps {
  days: number[];
  onChange(days: number[]): void;
}

export function DaysField({ days, onChange, ...field }: Props): ReactNode {
  const format = useFormat();

  function toggle(day: number): void {
    const others = days.filter((other) => other !== day);
    onChange(days.includes(day) ? others : [...others, day].sort());
  }

  return (
    <Field {...field}>
      <Row wraps>
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={format.weekday(day, 'short')}
            spokenLabel={format.weekday(day, 'long')}
            isChosen={days.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
    </Field>
  );
}
