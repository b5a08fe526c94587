import type { LucideIcon } from 'lucide-react-native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from './Icon';
import { ASTRAY, EDGE_WIDTH, SLIDE, SWIPE_SLOP } from './motion';
import { useScreenServices } from './screenServices';
import { Text } from './Text';
import { space, useColors } from './theme';
import { TONES, type Tone } from './tones';

/** A row that is let go at least this far from its place acts. */
const ACTS_FROM = 96;
const FURTHEST = 1.5 * ACTS_FROM;
const MAX_LABEL_SCALE = 1.2;

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  onSwipe(): void;
}

export type ScreenReaderActions = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface Props {
  /** Names what the row shows, since a list reuses a row for other items. */
  itemKey: string;
  /** Uncovered by a swipe to the right. */
  left?: SwipeAction;
  right?: SwipeAction;
  /** Give the actions to the element that a screen reader takes for the row. */
  children(screenReaderActions: ScreenReaderActions): ReactNode;
}

/** One swipe acts, and the row slides back. */
export function SwipeRow({ itemKey, left, right, children }: Props): ReactNode {
  const colors = useColors();
  const { haptics } = useScreenServices();
  // What lies under a row costs a third of its drawing, and few rows are ever swiped.
  const [wasSwiped, setWasSwiped] = useState(false);
  const dragged = useSharedValue(0);
  const draggedKey = useSharedValue(itemKey);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragged.get() }] }));
  useLayoutEffect(() => dragged.set(0), [dragged, itemKey]);

  const actions = [left, right].filter((action) => action !== undefined);
  const [leftmost, rightmost] = [right ? -FURTHEST : 0, left ? FURTHEST : 0];
  const tick = (): void => haptics.play('tick');
  const act = (distance: number): void => (distance > 0 ? left : right)?.onSwipe();

  const swipe = usePanGesture({
    testID: `swipe-${itemKey}`,
    enabled: actions.length > 0,
    hitSlop: { left: -EDGE_WIDTH },
    activeOffsetX: [-2 * SWIPE_SLOP, 2 * SWIPE_SLOP],
    failOffsetY: ASTRAY,
    onBegin: () => {
      'worklet';
      draggedKey.set(itemKey);
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(setWasSwiped, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      if (draggedKey.get() !== itemKey) return;
      const distance = clamp(translationX, leftmost, rightmost);
      if (wouldAct(distance) && !wouldAct(dragged.get())) scheduleOnRN(tick);
      dragged.set(distance);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && wouldAct(dragged.get())) scheduleOnRN(act, dragged.get());
      dragged.set(withTiming(0, SLIDE));
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.row}>
        {wasSwiped && left && <Uncovered action={left} side="left" dragged={dragged} />}
        {wasSwiped && right && <Uncovered action={right} side="right" dragged={dragged} />}
        <Animated.View style={[{ backgroundColor: colors.surface }, dragStyle]}>
          {children({
            accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
            onAccessibilityAction: ({ nativeEvent }) =>
              actions.find(({ label }) => label === nativeEvent.actionName)?.onSwipe(),
          })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function wouldAct(distance: number): boolean {
  'worklet';
  return Math.abs(distance) >= ACTS_FROM;
}

interface UncoveredProps {
  action: SwipeAction;
  side: 'left' | 'right';
  dragged: SharedValue<number>;
}

/** The action's name grows as it is uncovered, and is faint until letting go would act. */
function Uncovered({ action, side, dragged }: UncoveredProps): ReactNode {
  const colors = useColors();
  const { ink, tint } = TONES[action.tone ?? 'accent'];
  const direction = side === 'left' ? 1 : -1;
  const shown = useAnimatedStyle(() => ({ opacity: direction * dragged.get() > 0 ? 1 : 0 }));
  const grown = useAnimatedStyle(() => ({
    opacity: wouldAct(dragged.get()) ? 1 : 0.6,
    transform: [{ scale: interpolate(Math.abs(dragged.get()), [0, ACTS_FROM], [0.7, 1], 'clamp') }],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles[side], { backgroundColor: colors[tint] }, shown]}
    >
      <Animated.View style={[styles.name, grown]}>
        <Icon icon={action.icon} size={24} color={ink} />
        <Text variant="tab" color={ink} isCentered maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {action.label}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  name: {
    flex: 1,
    width: ACTS_FROM,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
