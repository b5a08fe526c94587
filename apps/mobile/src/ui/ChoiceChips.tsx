import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './layout';
import { useScreenServices } from './screenServices';
import { Text } from './Text';
import { radius, space, themedStyles, TOUCH_TARGET } from './theme';

interface Props<Value> extends FieldProps {
  options: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A form's choice of one among a few short options. */
export function ChoiceChips<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} wraps>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isChosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  spokenLabel?: string;
  icon?: LucideIcon;
  isChosen: boolean;
  onPress(): void;
}

export function Chip({ role, label, spokenLabel, icon, isChosen, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useScreenServices();
  const ink = isChosen ? 'onAccent' : 'text';

  function choose(): void {
    haptics.play('tick');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={spokenLabel}
      aria-checked={isChosen}
      onPress={choose}
      style={({ pressed }) => [styles.chip, pressed && styles.pressed, isChosen && styles.chosen]}
    >
      {icon && <Icon icon={icon} color={ink} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.controlLine,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.fill },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
