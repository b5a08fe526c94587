import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface Props {
  isFolded: boolean;
  children: ReactNode;
}

/** Slides its children up and out of sight, and gives up their room. */
export function Folding({ isFolded, children }: Props): ReactNode {
  const [height, setHeight] = useState(0);
  const foldedShare = useSharedValue(0);
  useEffect(() => foldedShare.set(withTiming(isFolded ? 1 : 0)), [foldedShare, isFolded]);
  const slide = useAnimatedStyle(() => ({
    marginTop: -height * foldedShare.get(),
    opacity: 1 - foldedShare.get(),
  }));

  return (
    <View aria-hidden={isFolded} style={styles.window}>
      <Animated.View style={slide} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
});
