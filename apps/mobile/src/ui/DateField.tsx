import type { IsoDate } from '@fleet/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { useFormat } from '../strings/useFormat';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './layout';
import { useScreenServices } from './screenServices';
import { Text } from './Text';

interface Props extends FieldProps {
  value: IsoDate;
  earliest?: IsoDate;
  onChange(date: IsoDate): void;
}

export function DateField({ value, earliest, onChange, ...field }: Props): ReactNode {
  const { DatePicker } = useScreenServices();
  const styles = useFieldStyles();
  const shownDate = useFormat().date(value);
  const [isPicking, setIsPicking] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function pick(date: IsoDate): void {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}, ${shownDate}`}
        onPress={open}
        style={({ pressed }) => [
          styles.box,
          field.error !== undefined && styles.invalid,
          pressed && styles.active,
        ]}
      >
        <Row spreads>
          <Text>{shownDate}</Text>
          <Icon icon={Calendar} />
        </Row>
      </Pressable>
      {isPicking && (
        <DatePicker
          title={field.label}
          value={value}
          earliest={earliest}
          onPick={pick}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
