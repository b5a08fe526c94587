import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** The same in words, such as "3 of 5 trips". */
  label: string;
  isCentered?: boolean;
}

export function Progress({ share, label, isCentered }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.progress}>
      <Bar share={share} />
      <Text variant="detail" color="textSoft" isCentered={isCentered}>
        {label}
      </Text>
    </View>
  );
}

export function Bar({ share }: Pick<Props, 'share'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.done, { width: `${Math.min(1, share) * 100}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: { alignSelf: 'stretch', gap: space.sm },
  track: {
    height: 6,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  done: { flex: 1, borderRadius: radius.round, backgroundColor: colors.accent },
}));
