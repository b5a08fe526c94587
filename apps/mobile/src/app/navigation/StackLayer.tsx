import { usePreventRemoveContext } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  SlideInRight,
  SlideOutRight,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ASTRAY, EDGE_WIDTH, SWIPE_SLOP } from '../../ui/motion';

const SLIDE_IN = SlideInRight.duration(280).easing(Easing.bezier(0.2, 0.8, 0.2, 1));
const SLIDE_OUT = SlideOutRight.duration(200);

/** A released screen counts as being where its speed would take it in this time. */
const COAST_SEC = 0.2;

interface Props {
  routeKey: string;
  isTop: boolean;
  isBottom: boolean;
  onBack(): void;
  children: ReactNode;
}

/** One screen of the stack. It slides in and out, and on iOS follows a swipe from the edge. */
export function StackLayer({ routeKey, isTop, isBottom, onBack, children }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const asksFirst = usePreventRemoveContext().preventedRoutes[routeKey]?.preventRemove === true;
  const dragged = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragged.get() }] }));

  const edgeSwipe = usePanGesture({
    testID: isTop ? 'edge-swipe' : undefined,
    enabled: Platform.OS === 'ios' && isTop && !isBottom,
    hitSlop: { left: 0, width: EDGE_WIDTH },
    activeOffsetX: SWIPE_SLOP,
    failOffsetY: ASTRAY,
    onUpdate: ({ translationX }) => {
      'worklet';
      dragged.set(Math.max(0, translationX));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const goesBack = !canceled && translationX + velocityX * COAST_SEC > width / 2;
      if (!goesBack || asksFirst) dragged.set(withTiming(0));
      if (goesBack) scheduleOnRN(onBack);
    },
  });

  return (
    <Animated.View
      aria-hidden={!isTop}
      onAccessibilityEscape={isBottom ? undefined : onBack}
      entering={isBottom ? undefined : SLIDE_IN}
      exiting={isBottom ? undefined : SLIDE_OUT}
      style={[StyleSheet.absoluteFill, !isTop && styles.covered]}
    >
      <GestureDetector gesture={edgeSwipe}>
        <Animated.View style={[styles.screen, dragStyle]}>{children}</Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, boxShadow: '0 0 24px rgba(0, 0, 0, 0.25)' },
  covered: { pointerEvents: 'none' },
});
