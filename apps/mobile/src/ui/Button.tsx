import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { useIgnoreSecondTap } from './doubleTaps';
import { Icon } from './Icon';
import { Text } from './Text';
import { PRESSED_STYLE, radius, space, TOUCH_TARGET, useColors, type ColorName } from './theme';

const VARIANTS = {
  primary: { ink: 'onAccent', ground: 'accent' },
  secondary: { ink: 'accent', ground: 'accentTint' },
  destructive: { ink: 'poor', ground: 'poorTint' },
  plain: { ink: 'accent', ground: null },
} satisfies Record<string, { ink: ColorName; ground: ColorName | null }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  /** For a label that is unclear when heard alone, such as one "Allow" of three. */
  spokenLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  spokenLabel = label,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const ignoreSecondTap = useIgnoreSecondTap();
  const { ink, ground } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => {
        ignoreSecondTap();
        onPress();
      }}
      style={({ pressed }) => [
        styles.button,
        ground && { backgroundColor: colors[ground] },
        pressed && PRESSED_STYLE,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      <Text variant="headline" color={ink} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  /** Spoken, not shown. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.iconButton,
        pressed && PRESSED_STYLE,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} size={24} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
