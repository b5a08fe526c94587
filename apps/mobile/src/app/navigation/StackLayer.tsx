import { usePreventRemoveContext } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  interpolate,
  SlideOutRight,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IsInFront } from '../../ui/announcements';
import { ASTRAY, EDGE_WIDTH, isThrownAway, SLIDE, SWIPE_SLOP } from '../../ui/motion';

const SLIDE_OUT = SlideOutRight.duration(SLIDE.duration).easing(SLIDE.easing);
/** A covered screen lies this share of its width to the left. */
const COVERED_SHIFT = 0.3;

interface Props {
  routeKey: string;
  index: number;
  /** The index of the screen in view. It is between two while one slides over the other. */
  position: SharedValue<number>;
  isTop: boolean;
  /** Slides to the top screen, which a notification may have changed during a swipe. */
  settle(): void;
  onBack(): void;
  children: ReactNode;
}

/** One screen of the stack. It slides in and out, and on iOS follows a swipe from the edge. */
export function StackLayer({
  routeKey,
  index,
  position,
  isTop,
  settle,
  onBack,
  children,
}: Props): ReactNode {
  const { width } = useWindowDimensions();
  const isBottom = index === 0;
  const asksFirst = usePreventRemoveContext().preventedRoutes[routeKey]?.preventRemove === true;
  const sliding = useAnimatedStyle(() => {
    const share = interpolate(index - position.get(), [-1, 0, 1], [-COVERED_SHIFT, 0, 1], 'clamp');
    return { transform: [{ translateX: share * width }] };
  });

  const edgeSwipe = usePanGesture({
    testID: isTop ? 'edge-swipe' : undefined,
    enabled: Platform.OS === 'ios' && isTop && !isBottom,
    hitSlop: { left: 0, width: EDGE_WIDTH },
    activeOffsetX: SWIPE_SLOP,
    failOffsetY: ASTRAY,
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(index - clamp(translationX / width, 0, 1));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const goesBack = !canceled && isThrownAway(translationX, velocityX, width);
      if (goesBack && !asksFirst) {
        position.set(withTiming(index - 1, SLIDE, () => scheduleOnRN(onBack)));
        return;
      }
      scheduleOnRN(settle);
      if (goesBack) scheduleOnRN(onBack);
    },
  });

  return (
    <Animated.View
      aria-hidden={!isTop}
      onAccessibilityEscape={isBottom ? undefined : onBack}
      exiting={isBottom ? undefined : SLIDE_OUT}
      style={[StyleSheet.absoluteFill, !isTop && styles.covered]}
    >
      <GestureDetector gesture={edgeSwipe}>
        <Animated.View testID="stack-layer" style={[styles.screen, sliding]}>
          <IsInFront value={isTop}>{children}</IsInFront>
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, boxShadow: '0 0 24px rgba(0, 0, 0, 0.25)' },
  covered: { pointerEvents: 'none' },
});
