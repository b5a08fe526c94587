import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { radius, themedStyles } from './theme';

/** A ring, which is filled and ticked once chosen. */
export function RadioMark({ isChosen }: { isChosen: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isChosen && styles.chosen]}>
      {isChosen && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.controlLine,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
