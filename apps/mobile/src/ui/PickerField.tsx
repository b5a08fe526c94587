import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './layout';
import type { PickerProps } from './screenServices';
import { Text } from './Text';

interface Props<Value> extends FieldProps {
  value: Value;
  shownValue: string;
  icon: LucideIcon;
  onChange(value: Value): void;
  children(picker: PickerProps<Value>): ReactNode;
}

/** A field whose value comes from one of the system's pickers. */
export function PickerField<Value>({
  value,
  shownValue,
  icon,
  onChange,
  children: drawPicker,
  ...field
}: Props<Value>): ReactNode {
  const styles = useFieldStyles();
  const [isPicking, setIsPicking] = useState(false);
  const close = (): void => setIsPicking(false);

  function open(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function pick(picked: Value): void {
    close();
    onChange(picked);
  }

  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}, ${shownValue}`}
        onPress={open}
        style={({ pressed }) => [
          styles.box,
          field.error !== undefined && styles.invalid,
          pressed && styles.active,
        ]}
      >
        <Row spreads>
          <Text>{shownValue}</Text>
          <Icon icon={icon} />
        </Row>
      </Pressable>
      {isPicking && drawPicker({ title: field.label, value, onPick: pick, onDismiss: close })}
    </Field>
  );
}
