import type { ReactNode } from 'react';
import { useAnnouncement } from './announcements';
import { Column } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles, TOUCH_TARGET } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
}

/** The label above a form's control, and the hint or error below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}. ${error}`);
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="detail" color="poor">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSoft">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: TOUCH_TARGET,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.controlLine,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.poor },
}));
