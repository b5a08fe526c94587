import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { PRESSED_STYLE, radius, themedStyles, TOUCH_TARGET } from '../../../ui/theme';

const DISC_SIZE = 36;

interface Props {
  icon: LucideIcon;
  /** Spoken, not shown. */
  label: string;
  corner: Pick<ViewStyle, 'top' | 'left' | 'right'>;
  onPress(): void;
}

/** Floats over a corner of a map. */
export function MapButton({ icon, label, corner, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, corner, pressed && PRESSED_STYLE]}
    >
      <View style={styles.disc}>
        <Icon icon={icon} color="text" />
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { position: 'absolute', padding: (TOUCH_TARGET - DISC_SIZE) / 2 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
