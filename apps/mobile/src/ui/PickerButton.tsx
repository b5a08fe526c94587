import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  field: FieldProps;
  shownValue: string;
  icon: LucideIcon;
  onPress(): void;
}

/** The box of a field whose value comes from one of the system's pickers. */
export function PickerButton({ field, shownValue, icon, onPress }: Props): ReactNode {
  const styles = useFieldStyles();

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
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
  );
}
