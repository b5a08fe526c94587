import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { TOUCH_TARGET, typography, useColors } from './theme';

type Props = FieldProps & Omit<ComponentProps<typeof TextInput>, 'style' | 'onFocus'>;

export function TextField({ label, hint, error, onBlur, ...input }: Props): ReactNode {
  const colors = useColors();
  const field = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        // iOS keeps a field of several lines above the keyboard only if it does not scroll itself.
        scrollEnabled={false}
        placeholderTextColor={colors.textSoft}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          field.box,
          styles.input,
          { color: colors.text },
          input.multiline && styles.multiline,
          isFocused && field.active,
          error !== undefined && field.invalid,
        ]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize },
  multiline: { minHeight: 2 * TOUCH_TARGET, verticalAlign: 'top' },
});
