import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './layout';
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
  const styles = useStyles();
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} wraps>
        {options.map((option) => {
          const isChosen = option.value === value;
          const ink = isChosen ? 'onAccent' : 'text';
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                styles.chip,
                pressed && styles.pressed,
                isChosen && styles.chosen,
              ]}
            >
              {option.icon && <Icon icon={option.icon} color={ink} />}
              <Text variant="label" color={ink}>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </Field>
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
