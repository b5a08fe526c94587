import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from './theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  fills?: boolean;
}

export function Column({ gap, align, fills, style, ...props }: ColumnProps): ReactNode {
  return (
    <View
      style={[{ gap: gap && space[gap], alignItems: align }, fills && styles.fills, style]}
      {...props}
    />
  );
}

interface RowProps extends ColumnProps {
  wraps?: boolean;
  /** Pushes the first and last child to the two ends. */
  spreads?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  spreads,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wraps && styles.wraps, spreads && styles.spreads, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
  spreads: { justifyContent: 'space-between' },
});
