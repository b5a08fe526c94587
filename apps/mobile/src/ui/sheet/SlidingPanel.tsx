import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../theme';
import type { Slide } from './useSlide';

interface Props {
  slide: Slide;
  onDismiss(): void;
  children: ReactNode;
}

/** A sheet's panel and the shade behind it, which lifts as the panel sinks. */
export function SlidingPanel({ slide: { sunk, height }, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const fading = useAnimatedStyle(() => ({ opacity: 1 - sunk.get() }));
  const sinking = useAnimatedStyle(() => ({
    transform: [{ translateY: sunk.get() * height.get() }],
  }));
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fading]} />
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={{ flexGrow: 1, minHeight: top + space.xl }}
      />
      <Animated.View
        testID="sheet"
        onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, sinking]}
      >
        {children}
      </Animated.View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.line,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
}));
