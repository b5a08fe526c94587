import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { clamp, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ASTRAY, isThrownAway, SLIDE, SWIPE_SLOP } from '../motion';
import type { Slide } from './useSlide';

/** Has a sheet's panel follow a finger downwards. One that is not thrown away springs back. */
export function useDragAway(
  { sunk, height }: Slide,
  onThrownAway: () => void,
  { testID, enabled = true }: Pick<PanGestureConfig, 'testID' | 'enabled'>,
): PanGesture {
  return usePanGesture({
    testID,
    enabled,
    // Later than a native control starts, so that the wheel of a time picker wins.
    activeOffsetY: 2 * SWIPE_SLOP,
    failOffsetY: -SWIPE_SLOP,
    failOffsetX: ASTRAY,
    onUpdate: ({ translationY }) => {
      'worklet';
      sunk.set(clamp(translationY / height.get(), 0, 1));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      if (!canceled && isThrownAway(translationY, velocityY, height.get()))
        scheduleOnRN(onThrownAway);
      else sunk.set(withTiming(0, SLIDE));
    },
  });
}
